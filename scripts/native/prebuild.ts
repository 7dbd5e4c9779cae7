import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { repository, temporaryFolder } from './folders';
import { runTool } from './run-tool';

const INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'src'];

/** Generates the native projects in a copy, because `expo prebuild` also rewrites package.json. */
export function prebuildCopy(): string {
  const copy = temporaryFolder();
  for (const input of INPUTS) {
    cpSync(join(repository, input), join(copy, input), { recursive: true });
  }
  symlinkSync(join(repository, 'node_modules'), join(copy, 'node_modules'));

  runTool(copy, 'expo', ['prebuild', '--no-install']);
  return copy;
}
