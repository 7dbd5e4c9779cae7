import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { repository } from './folders';

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs one of the project's command-line tools with no network, and gives what it printed. */
export function runTool(project: string, tool: string, args: string[]): string {
  return execFileSync(join(repository, 'node_modules/.bin', tool), args, {
    cwd: project,
    env: { ...process.env, ...OFFLINE },
    encoding: 'utf8',
  });
}
