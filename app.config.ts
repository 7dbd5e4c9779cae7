import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { iosLocales, iosPermissionTexts } from './plugins/ios-permission-texts';
import { languages } from './src/i18n/languages';

const APP_ID = 'app.simplephone.family';

const LIGHT_PAGE = '#FBF6EE';
const DARK_PAGE = '#14110F';

const FONTS = './node_modules/@expo-google-fonts/atkinson-hyperlegible-next';
const REGULAR_FONT = `${FONTS}/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf`;
const BOLD_FONT = `${FONTS}/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf`;

const config: ExpoConfig = {
  name: 'Simple Phone',
  slug: 'simple-kids-seniors-phone',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  // The router needs a scheme to start, although every link leads to Home.
  scheme: 'simplephone',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app/icon.png',
  locales: iosLocales(languages),

  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-foreground.png',
      monochromeImage: './assets/app/adaptive-monochrome.png',
      backgroundColor: LIGHT_PAGE,
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },

  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      ...iosPermissionTexts(languages.en.load()),
      LSApplicationQueriesSchemes: ['tel'],
    },
  },

  plugins: [
    ['expo-router', { root: './src/app', sitemap: false }],
    // The app mirrors its own layout, by the language that the caretaker chose.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-font',
      {
        android: {
          fonts: [
            {
              fontFamily: 'Atkinson Hyperlegible Next',
              fontDefinitions: [
                { path: REGULAR_FONT, weight: 400 },
                { path: BOLD_FONT, weight: 700 },
              ],
            },
          ],
        },
        ios: { fonts: [REGULAR_FONT, BOLD_FONT] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/app/splash.png',
        imageWidth: 180,
        backgroundColor: LIGHT_PAGE,
        dark: { image: './assets/app/splash.png', backgroundColor: DARK_PAGE },
      },
    ],
    'expo-contacts',
    'expo-speech-recognition',
    './plugins/with-live-display-changes.ts',
    './plugins/with-no-device-transfer.ts',
    './plugins/with-offline-release.ts',
    './plugins/with-optional-hardware.ts',
    './plugins/with-storage-up-to-android-9.ts',
  ],
};

export default config;
