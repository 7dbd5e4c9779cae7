import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Otherwise a new font or display size recreates the activity, and that shuts the voice down. */
const withLiveDisplayChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const changes = new Set(activity.$['android:configChanges']?.split('|'));
    changes.add('fontScale').add('density');
    activity.$['android:configChanges'] = [...changes].join('|');
    return mod;
  });

export default withLiveDisplayChanges;
