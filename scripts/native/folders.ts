import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const repository = join(__dirname, '../..');

/** An empty folder that is removed when the script ends. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'simple-phone-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  return folder;
}
