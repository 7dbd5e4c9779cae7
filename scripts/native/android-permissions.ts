import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { androidLibraryFolders } from './autolinking';

/** The permissions left once the manifests are merged, with the app's own having the last word. */
export async function androidPermissions(
  project: string,
  build: 'debug' | 'release',
): Promise<string[]> {
  const folders = [...androidLibraryFolders(project), join(project, 'android/app')];
  const manifestPaths = folders.flatMap((folder) => [
    join(folder, 'src/main/AndroidManifest.xml'),
    join(folder, `src/${build}/AndroidManifest.xml`),
  ]);

  const permissions = new Set<string>();
  for (const path of manifestPaths.filter(existsSync)) {
    for (const { $: attributes } of await permissionEntries(path)) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(name);
      } else {
        permissions.add(name);
      }
    }
  }
  return [...permissions].sort();
}

async function permissionEntries(
  manifestPath: string,
): Promise<AndroidConfig.Manifest.ManifestUsesPermission[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
}
