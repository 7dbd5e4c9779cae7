import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import { requireAndroidPhone } from '../../../modules/simple-phone';
import type { Device } from '../device';
import { RealAddressBook } from './address-book';
import { AndroidDialer } from './android-dialer';
import { backupFiles } from './backup-files';
import { battery } from './battery';
import { RealDictation } from './dictation';
import { display } from './display';
import { haptics } from './haptics';
import { AndroidHomeScreen } from './home-screen';
import { IosDialer } from './ios-dialer';
import { lifecycle } from './lifecycle';
import { RealLocale } from './locale';
import { permissions } from './permissions';
import { AndroidPhoneState, IosPhoneState } from './phone-state';
import { photoFiles } from './photo-files';
import { photoPicker } from './photo-picker';
import { CameraScanner } from './scanner';
import { RealScreenReader } from './screen-reader';
import { RealStorage } from './storage';
import { AndroidSettings, iosSettings } from './system-settings';
import { RealVoice } from './voice';

const commonServices = {
  backupFiles,
  battery,
  dictation: new RealDictation(),
  display,
  haptics,
  lifecycle,
  permissions,
  photoFiles,
  photoPicker,
  randomUuid: (): string => randomUUID(),
  Scanner: CameraScanner,
  screenReader: new RealScreenReader(),
  storage: new RealStorage(),
  voice: new RealVoice(),
};

function androidDevice(): Device {
  const phone = requireAndroidPhone();
  return {
    ...commonServices,
    system: 'android',
    addressBook: new RealAddressBook(() => phone.preferredNumberIds()),
    dialer: new AndroidDialer(phone, Linking),
    homeScreen: new AndroidHomeScreen(phone),
    locale: new RealLocale(() => phone.simCountry()),
    phoneState: new AndroidPhoneState(phone),
    systemSettings: new AndroidSettings(phone),
  };
}

/** iOS tells an app neither a person's preferred number nor the SIM's country. */
function iosDevice(): Device {
  return {
    ...commonServices,
    system: 'ios',
    addressBook: new RealAddressBook(async () => []),
    dialer: new IosDialer(Linking),
    homeScreen: null,
    locale: new RealLocale(() => null),
    phoneState: new IosPhoneState(Linking),
    systemSettings: iosSettings,
  };
}

export const realDevice: Device = Platform.OS === 'android' ? androidDevice() : iosDevice();
