import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { isSameLanguage } from '../../rules/language';

const ANDROID_13 = 33;

export function canRecognizeOnDevice(): boolean {
  // Older versions take "on the device" as a wish, and may still use a server.
  if (Platform.OS === 'android' && Platform.Version < ANDROID_13) {
    return false;
  }
  return recognizer.supportsOnDeviceRecognition();
}

/** The locale in which the phone is known to recognize a language without a server. */
export async function onDeviceLocale(language: string): Promise<string | null> {
  const { installedLocales } = await recognizer.getSupportedLocales({});
  const candidates = installedLocales.filter((locale) => isSameLanguage(locale, language));

  const [{ languageCode, languageRegionCode, regionCode }] = getLocales();
  const phoneLocale = `${languageCode}-${languageRegionCode ?? regionCode}`;
  if (candidates.includes(phoneLocale)) {
    return phoneLocale;
  }
  // iOS lists its servers' locales too, and vouches only for the phone's own.
  if (Platform.OS === 'ios') {
    return null;
  }
  return candidates[0] ?? null;
}
