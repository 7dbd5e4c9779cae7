import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFile } from './with-android-file';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** `blockedPermissions` would also take the internet from debug builds, which need it for Metro. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withAndroidFile(config, { path: 'app/src/release/AndroidManifest.xml', text: RELEASE_MANIFEST });

export default withOfflineRelease;
