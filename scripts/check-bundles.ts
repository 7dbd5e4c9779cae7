// Exports the Android and iOS bundles, and checks that no fake or preview code would ship.

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { repository, temporaryFolder } from './native/folders';
import { runTool } from './native/run-tool';

/** The files in a platform's bundle, by their paths from the repository's root: `/index.ts`. */
function bundledFiles(platform: string): string[] {
  const output = temporaryFolder();
  const options = ['--platform', platform, '--source-maps', '--no-bytecode'];
  runTool(repository, 'expo', ['export', ...options, '--output-dir', output]);

  return readdirSync(output, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.js.map'))
    .flatMap((path) => JSON.parse(readFileSync(join(output, path), 'utf8')).sources);
}

for (const platform of ['android', 'ios']) {
  const files = bundledFiles(platform);

  test(`the ${platform} bundle holds the real device`, () => {
    assert.ok(files.includes('/src/device/real/real-device.ts'));
  });

  test(`the ${platform} bundle holds nothing from test/ or dev/`, () => {
    const strays = files.filter((path) => path.startsWith('/test/') || path.startsWith('/dev/'));
    assert.deepEqual(strays, []);
  });
}
