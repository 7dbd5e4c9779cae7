import { Linking } from 'react-native';

import type { AndroidPhone } from '../../../modules/simple-phone';
import type { SettingsPage, SystemSettings } from '../system-settings';

const ANDROID_ACTIONS = {
  all: 'android.settings.SETTINGS',
  flight_mode: 'android.settings.AIRPLANE_MODE_SETTINGS',
  home_screen: 'android.settings.HOME_SETTINGS',
  sim: 'android.settings.WIRELESS_SETTINGS',
  sound: 'android.settings.SOUND_SETTINGS',
  speech: 'com.android.settings.TTS_SETTINGS',
};

export function openAndroidSettings(phone: AndroidPhone, page: keyof typeof ANDROID_ACTIONS): void {
  try {
    phone.openSettings(ANDROID_ACTIONS[page]);
  } catch {
    // A phone's maker may leave out any page.
    phone.openSettings(ANDROID_ACTIONS.all);
  }
}

export class AndroidSettings implements SystemSettings {
  constructor(private readonly phone: AndroidPhone) {}

  async open(page: SettingsPage): Promise<void> {
    if (page === 'app') {
      await Linking.openSettings();
    } else {
      openAndroidSettings(this.phone, page);
    }
  }
}

export const iosSettings: SystemSettings = {
  open: () => Linking.openSettings(),
};
