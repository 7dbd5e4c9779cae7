import type { Device } from '../../src/device/device';
import { FakeAddressBook } from './fake-address-book';
import { FakeBackupFiles } from './fake-backup-files';
import { FakeBattery } from './fake-battery';
import { FakeCamera, scannerOn } from './fake-camera';
import { FakeDialer } from './fake-dialer';
import { FakeDictation } from './fake-dictation';
import { FakeDisplay, FakeHaptics, FakeScreenReader, FakeVoice } from './fake-feedback';
import { FakeLifecycle } from './fake-lifecycle';
import { FakePermissions } from './fake-permissions';
import { FakePhoneState } from './fake-phone-state';
import { FakePhotoFiles, FakePhotoPicker } from './fake-photos';
import { FakeStorage } from './fake-storage';
import { FakeHomeScreen, FakeLocale, FakeSystemSettings } from './fake-system';

/** An Android phone in the US, on which the app has just been installed. */
export class FakePhone implements Device {
  system: Device['system'] = 'android';
  readonly permissions = new FakePermissions();
  readonly lifecycle = new FakeLifecycle();
  readonly camera = new FakeCamera();
  readonly addressBook = new FakeAddressBook();
  readonly backupFiles = new FakeBackupFiles();
  readonly battery = new FakeBattery();
  readonly dialer = new FakeDialer(this.permissions);
  readonly dictation = new FakeDictation();
  readonly display = new FakeDisplay();
  readonly haptics = new FakeHaptics();
  homeScreen: FakeHomeScreen | null = new FakeHomeScreen();
  readonly locale = new FakeLocale();
  readonly phoneState = new FakePhoneState(this.permissions);
  readonly photoFiles = new FakePhotoFiles();
  readonly photoPicker = new FakePhotoPicker(this.lifecycle);
  readonly randomUuid = (): string => crypto.randomUUID();
  readonly Scanner = scannerOn(this.camera);
  readonly screenReader = new FakeScreenReader();
  readonly storage = new FakeStorage();
  readonly systemSettings = new FakeSystemSettings();
  readonly voice = new FakeVoice();
}
