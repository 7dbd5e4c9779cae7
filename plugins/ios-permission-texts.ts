import type { ExpoConfig } from 'expo/config';

import type { Texts } from '../src/i18n/languages';

export function iosPermissionTexts({ iosPermissions }: Texts): Record<string, string> {
  return {
    NSCameraUsageDescription: iosPermissions.camera,
    NSContactsUsageDescription: iosPermissions.contacts,
    NSMicrophoneUsageDescription: iosPermissions.microphone,
    NSPhotoLibraryUsageDescription: iosPermissions.photos,
    NSSpeechRecognitionUsageDescription: iosPermissions.speech,
  };
}

export function iosLocales(languages: Record<string, { load(): Texts }>): ExpoConfig['locales'] {
  const locales: ExpoConfig['locales'] = {};
  for (const [tag, language] of Object.entries(languages)) {
    locales[tag] = { ios: escapeQuotes(iosPermissionTexts(language.load())) };
  }
  return locales;
}

/** Expo puts each text between quotes as it is, so a quote in a translation would break the build. */
function escapeQuotes(texts: Record<string, string>): Record<string, string> {
  const escaped = Object.entries(texts).map(([key, text]) => [key, text.replaceAll('"', '\\"')]);
  return Object.fromEntries(escaped);
}
