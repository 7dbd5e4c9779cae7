import type { AddressBook } from './address-book';
import type { BackupFiles } from './backup-files';
import type { Battery } from './battery';
import type { Dialer } from './dialer';
import type { Dictation } from './dictation';
import type { Display, Haptics, ScreenReader, Voice } from './feedback';
import type { Lifecycle } from './lifecycle';
import type { Locale } from './locale';
import type { Permissions } from './permissions';
import type { PhoneState } from './phone-state';
import type { PhotoFiles, PhotoPicker } from './photos';
import type { Scanner } from './scanner';
import type { Storage } from './storage';
import type { HomeScreen, SystemSettings } from './system-settings';

/** Everything that the app needs from a phone. Any call may throw, and any promise may hang. */
export interface Device {
  system: 'android' | 'ios';
  addressBook: AddressBook;
  backupFiles: BackupFiles;
  battery: Battery;
  dialer: Dialer;
  dictation: Dictation;
  display: Display;
  haptics: Haptics;
  /** Null where the system lets no app be the home screen. */
  homeScreen: HomeScreen | null;
  lifecycle: Lifecycle;
  locale: Locale;
  permissions: Permissions;
  phoneState: PhoneState;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  /** From the system's secure generator, because it also salts the password. */
  randomUuid: () => string;
  Scanner: Scanner;
  screenReader: ScreenReader;
  storage: Storage;
  systemSettings: SystemSettings;
  voice: Voice;
}
