import { AppState } from 'react-native';

import type { AndroidPhone } from '../../../modules/simple-phone';
import type { HomeScreen } from '../system-settings';
import { bestEffort } from '../best-effort';
import { openAndroidSettings } from './system-settings';

export class AndroidHomeScreen implements HomeScreen {
  constructor(private readonly phone: AndroidPhone) {}

  isChosen(): boolean {
    return this.phone.isHomeScreen();
  }

  async offer(): Promise<void> {
    this.phone.setHomeActivityEnabled(true);
    openAndroidSettings(this.phone, 'home_screen');

    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        subscription.remove();
        bestEffort(() => this.withdrawUnlessChosen());
      }
    });
  }

  async withdraw(): Promise<void> {
    this.phone.setHomeActivityEnabled(false);
  }

  /** An offer left open can make the Home button ask the caller which home screen to use. */
  private withdrawUnlessChosen(): void {
    if (!this.isChosen()) {
      this.phone.setHomeActivityEnabled(false);
    }
  }
}
