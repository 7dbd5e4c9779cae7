import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBackupFile } from '../../src/rules/backup-file';
import { accept } from '../../src/rules/result';
import { readSetupCode } from '../../src/rules/setup-code';
import { NO_PARTS, readScannedCode } from '../../src/rules/small-codes';

// Families keep old backups and old phones, so these fixtures are never written again.
function fixture(name) {
  return readFileSync(join(__dirname, '../fixtures/format-1', name));
}

const payload = {
  v: 1,
  lockMode: 'smart',
  pageCount: 2,
  voiceConfirm: false,
  sosSlot: 0,
  secondSlot: 1,
  contacts: [
    { s: 0, n: 'Mum', p: '+12025550110' },
    { s: 1, n: 'Dad 💼', p: '+12025550111,12' },
    { s: 2, n: 'おばあちゃん', p: '+819012345678' },
    { s: 5, n: 'दादी माँ', p: '+918123456789' },
    { s: 9, n: 'جدتي', p: '+201001234567' },
    { s: 10, n: 'Élodie', p: '+33199001234' },
    { s: 19, n: 'Emergency', p: '911' },
  ],
};

test('a setup code of format 1 still opens', () => {
  expect(readSetupCode(fixture('setup-code.txt').toString())).toEqual(accept(payload));
});

test('small codes of format 1 still open', () => {
  const [first, second] = fixture('small-codes.txt').toString().split('\n');

  const { progress } = readScannedCode(NO_PARTS, first);

  expect(readScannedCode(progress, second)).toEqual({ kind: 'setup', payload });
});

test('a backup file of format 1 still opens', () => {
  const photos = new Map([
    [0, Uint8Array.of(0xff, 0xd8, 0, 0xff, 0xd9)],
    [10, Uint8Array.of(0xff, 0xd8, 10, 0xff, 0xd9)],
  ]);

  const result = readBackupFile(new Uint8Array(fixture('backup.zip')));

  expect(result).toEqual(accept({ payload, defaultRegion: 'US', language: 'ja', photos }));
});
