import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { MAX_BACKUP_BYTES, readBackupFile, writeBackupFile } from '../../src/rules/backup-file';
import { accept, refuse } from '../../src/rules/result';
import { anyPayload, payloadWith } from './sample-payloads';

const backup = {
  payload: payloadWith(['Mum', 'Dad'], { secondSlot: 1 }),
  defaultRegion: 'FR',
  language: 'pt-BR',
  photos: new Map([[1, new Uint8Array(strToU8('a photo of Dad'))]]),
};
const file = writeBackupFile(backup);
const contents = unzipSync(file);

function flippedAt(position) {
  const copy = file.slice();
  copy[position] ^= 1;
  return copy;
}

function positionOf(text) {
  return String.fromCharCode(...file).indexOf(text);
}

function inFolder(folder) {
  const entries = Object.entries(contents).map(([name, bytes]) => [folder + name, bytes]);
  return Object.fromEntries(entries);
}

afterEach(() => jest.restoreAllMocks());

test('a backup holds nothing but the setup, the locale and the photos', () => {
  const written = writeBackupFile({ ...backup, passwordHash: 'secret', events: ['secret'] });

  expect(unzipSync(written)).toEqual(contents);
});

test('a backup is saved on a phone whose clock fell back to 1970', () => {
  jest.spyOn(Date, 'now').mockReturnValue(0);

  expect(() => writeBackupFile(backup)).not.toThrow();
});

describe('a backup opens', () => {
  test('the same as it was saved, for any names and photos', () => {
    const anyPhotos = fc.array(fc.uint8Array({ maxLength: 200 }), { maxLength: 50, size: 'max' });

    fc.assert(
      fc.property(anyPayload(50), anyPhotos, (payload, pictures) => {
        const pictured = payload.contacts.slice(0, pictures.length);
        const photos = new Map(pictured.map((contact, index) => [contact.s, pictures[index]]));
        const saved = { payload, defaultRegion: 'JP', language: null, photos };

        expect(readBackupFile(writeBackupFile(saved))).toEqual(accept(saved));
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  test('after a Mac zipped it again', () => {
    const zipped = zipSync({
      'Sauvegarde été/': new Uint8Array(),
      'Sauvegarde été/.DS_Store': strToU8('litter'),
      '__MACOSX/Sauvegarde été/._simple-phone-backup.json': strToU8('litter'),
      ...inFolder('Sauvegarde été/'),
    });

    expect(readBackupFile(zipped)).toEqual(accept(backup));
  });

  test('after Windows zipped it again', () => {
    expect(readBackupFile(zipSync(inFolder('Backup\\')))).toEqual(accept(backup));
  });

  test('without files that were slipped into it', () => {
    const stray = strToU8('stray');
    const zipped = zipSync({
      ...contents,
      '../../x.jpg': stray,
      'simple-phone-photo-0.jpg': stray,
    });

    expect(readBackupFile(zipped)).toEqual(accept(backup));
  });
});

describe('a backup is damaged', () => {
  test.each([
    ['a photo', 'photo of Dad'],
    ['a phone number', '12345678'],
    ['the region', 'FR"'],
  ])('by a flipped bit in %s', (_, text) => {
    expect(readBackupFile(flippedAt(positionOf(text)))).toEqual(refuse('damaged'));
  });

  test('or unchanged, wherever a bit is flipped', () => {
    for (const position of file.keys()) {
      const result = readBackupFile(flippedAt(position));

      expect([refuse('damaged'), accept(backup)]).toContainEqual(result);
    }
  });

  test('wherever it is cut off after the zip signature', () => {
    for (let length = 4; length < file.length; length += 1) {
      expect(readBackupFile(file.subarray(0, length))).toEqual(refuse('damaged'));
    }
  });

  test('when a photo is missing', () => {
    const withoutPhoto = unzipSync(file, { filter: ({ name }) => !name.endsWith('.jpg') });

    expect(readBackupFile(zipSync(withoutPhoto))).toEqual(refuse('damaged'));
  });

  test('when its setup breaks a rule', () => {
    const faulty = writeBackupFile({ ...backup, payload: payloadWith(['Mum'], { sosSlot: 5 }) });

    expect(readBackupFile(faulty)).toEqual(refuse('damaged'));
  });

  test('when one zip holds two backups', () => {
    const zipped = zipSync({ ...inFolder('Gran/'), ...inFolder('Tom/') });

    expect(readBackupFile(zipped)).toEqual(refuse('damaged'));
  });
});

describe('a file is foreign', () => {
  const document = zipSync({ 'word/document.xml': new Uint8Array(500) }, { level: 0 });

  test.each([
    ['when it is empty', new Uint8Array()],
    ['when it is text', strToU8('Open simple-phone-backup.json')],
    ['when it is another kind of zip', document],
    ['when it is another kind of zip, cut off', document.subarray(0, 300)],
  ])('%s', (_, bytes) => {
    expect(readBackupFile(bytes)).toEqual(refuse('foreign'));
  });
});

describe('a file is too large', () => {
  test('past the limit', () => {
    expect(readBackupFile(new Uint8Array(MAX_BACKUP_BYTES + 1))).toEqual(refuse('too_large'));
  });

  test('when it would unpack past the limit', () => {
    const huge = { 'simple-phone-photo-1.jpg': new Uint8Array(MAX_BACKUP_BYTES) };
    const zipped = zipSync({ ...contents, ...huge }, { level: 1 });

    expect(readBackupFile(zipped)).toEqual(refuse('too_large'));
  });
});

test('a backup of a later format is newer, whatever else it holds', () => {
  const zipped = zipSync({ 'simple-phone-backup.json': strToU8('{"format":2}') });

  expect(readBackupFile(zipped)).toEqual(refuse('newer'));
});
