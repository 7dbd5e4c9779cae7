import type { Locale } from '../../src/device/locale';
import type { HomeScreen, SettingsPage, SystemSettings } from '../../src/device/system-settings';

export class FakeLocale implements Locale {
  tags = ['en-US'];
  sim: string | null = 'US';
  phoneRegion: string | null = 'US';
  is24HourClock = false;

  languageTags(): string[] {
    return this.tags;
  }

  simCountry(): string | null {
    return this.sim;
  }

  region(): string | null {
    return this.phoneRegion;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }
}

export class FakeSystemSettings implements SystemSettings {
  readonly opened: SettingsPage[] = [];

  async open(page: SettingsPage): Promise<void> {
    this.opened.push(page);
  }
}

export class FakeHomeScreen implements HomeScreen {
  private isThisApp = false;

  isChosen(): boolean {
    return this.isThisApp;
  }

  async offer(): Promise<void> {
    this.isThisApp = true;
  }

  async withdraw(): Promise<void> {
    this.isThisApp = false;
  }
}
