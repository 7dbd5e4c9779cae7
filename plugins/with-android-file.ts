import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Adds a file that the template lacks. The path starts at `android/`. */
export const withAndroidFile: ConfigPlugin<{ path: string; text: string }> = (config, file) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const fullPath = join(mod.modRequest.platformProjectRoot, file.path);
      await mkdir(dirname(fullPath), { recursive: true });
      await writeFile(fullPath, file.text);
      return mod;
    },
  ]);
