import * as fc from 'fast-check';
import QRCode from 'qrcode';

import { accept, refuse } from '../../src/rules/result';
import { firstTwoPages, readSetupCode, writeSetupCode } from '../../src/rules/setup-code';
import cases from '../cases/setup-codes.json';
import { anyPayload, longJapaneseNames, ordinaryNames, payloadWith } from './sample-payloads';

function readChanged(changes) {
  return readSetupCode(JSON.stringify(payloadWith(['Mum', 'Dad'], changes)));
}

function draw({ text, errorCorrection }) {
  return QRCode.create(text, { errorCorrectionLevel: errorCorrection });
}

describe('a code is accepted', () => {
  test.each(cases.filter((sample) => !sample.refused))('$why', ({ text, contacts, lockMode }) => {
    const { value } = readSetupCode(text);

    expect(value.contacts).toHaveLength(contacts);
    expect(value.lockMode).toBe(lockMode);
  });

  test('without its unknown keys', () => {
    const mum = { s: 0, n: 'Mum', p: '112' };

    const result = readChanged({ passwordHash: 'x', contacts: [{ ...mum, photoUri: '../x' }] });

    expect(result).toEqual(accept(payloadWith([], { contacts: [mum] })));
  });

  test('with its names tidied', () => {
    const { value } = readChanged({ contacts: [{ s: 0, n: '\u202e Uncle\n Tom ', p: '112' }] });

    expect(value.contacts[0].n).toBe('Uncle Tom');
  });

  test('with a second person', () => {
    expect(readChanged({ secondSlot: 1 }).value.secondSlot).toBe(1);
  });
});

describe('a code is refused', () => {
  test.each(cases.filter((sample) => sample.refused))('$why', ({ text }) => {
    expect(readSetupCode(text).ok).toBe(false);
  });

  test.each([
    ['second person in an empty slot', { secondSlot: 5 }],
    ['second person who is the SOS contact', { secondSlot: 0 }],
    ['missing key', { voiceConfirm: undefined }],
    ['switch written as text', { voiceConfirm: 'true' }],
    ['unknown lock mode', { lockMode: 'Smart' }],
    ['negative slot', { sosSlot: null, contacts: [{ s: -1, n: 'Mum', p: '112' }] }],
    ['slot with a fraction', { sosSlot: null, contacts: [{ s: 0.5, n: 'Mum', p: '112' }] }],
    ['number that is not text', { contacts: [{ s: 0, n: 'Mum', p: 112 }] }],
    ['contact without a number', { contacts: [{ s: 0, n: 'Mum' }] }],
    ['null among the contacts', { contacts: [{ s: 0, n: 'Mum', p: '112' }, null] }],
  ])('%s', (_, changes) => {
    expect(readChanged(changes)).toEqual(refuse('invalid'));
  });

  test('as too long past 2,000 characters', () => {
    expect(readChanged({ note: 'x'.repeat(2000) })).toEqual(refuse('too_long'));
  });
});

describe('writing a code', () => {
  test('uses error correction M when it fits', () => {
    expect(writeSetupCode(payloadWith(ordinaryNames(7))).errorCorrection).toBe('M');
  });

  test('uses error correction L for twenty long Japanese names', () => {
    expect(writeSetupCode(payloadWith(longJapaneseNames(20))).errorCorrection).toBe('L');
  });

  test('gives none past 2,000 characters', () => {
    expect(writeSetupCode(payloadWith(ordinaryNames(50)))).toBeNull();
  });

  test('gives none when the characters fit but their bytes do not', () => {
    expect(writeSetupCode(payloadWith(longJapaneseNames(24)))).toBeNull();
  });

  test.each([18, 19, 23])('gives one that can be drawn for %i long Japanese names', (count) => {
    const code = writeSetupCode(payloadWith(longJapaneseNames(count)));

    expect(() => draw(code)).not.toThrow();
  });

  test('leaves out half of an emoji, which cannot be drawn', () => {
    expect(writeSetupCode(payloadWith(['Mum\ud83d'])).text).toContain('"Mum"');
  });

  test('gives one that reads back the same for names in any script', () => {
    fc.assert(
      fc.property(anyPayload(10), (payload) => {
        expect(readSetupCode(writeSetupCode(payload).text)).toEqual(accept(payload));
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('the first two pages', () => {
  const names = ordinaryNames(30);

  test('keep everyone on them, with their roles', () => {
    const roles = { sosSlot: 19, secondSlot: 0 };

    expect(firstTwoPages(payloadWith(names, roles))).toEqual(
      payloadWith(names.slice(0, 20), roles),
    );
  });

  test('have no SOS contact when that person is on page 3', () => {
    expect(firstTwoPages(payloadWith(names, { sosSlot: 20 })).sosSlot).toBeNull();
  });

  test('have no second person when that person is on page 3', () => {
    expect(firstTwoPages(payloadWith(names, { secondSlot: 20 }))).not.toHaveProperty('secondSlot');
  });

  test('add no page to a setup of one', () => {
    expect(firstTwoPages(payloadWith(['Mum'])).pageCount).toBe(1);
  });
});
