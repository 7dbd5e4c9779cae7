import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const ANDROID_9 = '28';

/** The libraries ask for storage up to Android 12, but only the camera picker up to 9 needs it. */
const withStorageUpToAndroid9: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const permission of mod.modResults.manifest['uses-permission'] ?? []) {
      if (permission.$['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(permission.$, {
          'android:maxSdkVersion': ANDROID_9,
          'tools:replace': 'android:maxSdkVersion',
        });
      }
    }
    return mod;
  });

export default withStorageUpToAndroid9;
