import * as fc from 'fast-check';
import QRCode from 'qrcode';

import { writeSetupCode } from '../../src/rules/setup-code';
import { NO_PARTS, readScannedCode, writeSmallCodes } from '../../src/rules/small-codes';
import { anyPayload, longJapaneseNames, ordinaryNames, payloadWith } from './sample-payloads';

const ordinary = payloadWith(ordinaryNames(50));
const japanese = payloadWith(longJapaneseNames(50));

function partsOf(payload) {
  return writeSmallCodes(payload).map((code) => code.text);
}

/** Gives what the last text read as. */
function scan(texts) {
  let progress = NO_PARTS;
  let result;
  for (const text of texts) {
    result = readScannedCode(progress, text);
    if (result.kind === 'part') progress = result.progress;
  }
  return result;
}

function misread(part) {
  return part.slice(0, 40) + (part[40] === 'A' ? 'B' : 'A') + part.slice(41);
}

describe('writing small codes', () => {
  test('fifty ordinary contacts take a round of six seconds or less', () => {
    expect(partsOf(ordinary).length * 350).toBeLessThanOrEqual(6000);
  });

  test('every part is QR version 11 or less', () => {
    for (const { text, errorCorrection } of [ordinary, japanese].flatMap(writeSmallCodes)) {
      const { version } = QRCode.create(text, { errorCorrectionLevel: errorCorrection });

      expect(version).toBeLessThanOrEqual(11);
    }
  });
});

describe('scanning', () => {
  const parts = partsOf(ordinary);
  const [first, second, ...rest] = parts;
  const otherParts = partsOf({ ...ordinary, sosSlot: 1 });
  const arrived = { kind: 'setup', payload: ordinary };

  test('takes a whole setup code, even among parts', () => {
    const payload = payloadWith(['Mum']);

    expect(scan([first, writeSetupCode(payload).text])).toEqual({ kind: 'setup', payload });
  });

  test('counts a repeated part once', () => {
    expect(scan([first, second, first])).toMatchObject({ have: 2, total: parts.length });
  });

  test('takes parts in any order', () => {
    expect(scan([...rest, second, first])).toEqual(arrived);
  });

  test('brings fifty 30-character Japanese names whole', () => {
    expect(scan(partsOf(japanese))).toEqual({ kind: 'setup', payload: japanese });
  });

  test('brings fifty of the longest names whole', () => {
    const payload = payloadWith(Array(50).fill(`山${'\u20d7'.repeat(15)}`.repeat(30)));

    expect(scan(partsOf(payload))).toEqual({ kind: 'setup', payload });
  });

  test('never combines parts of different setups', () => {
    expect(scan([second, ...rest, otherParts[0]])).toMatchObject({ kind: 'part', have: 1 });
  });

  test('keeps what it has when a stray part comes by', () => {
    expect(scan([first, second, otherParts[0], ...rest])).toEqual(arrived);
  });

  test('refuses parts that do not match their checksum', () => {
    const relabelled = parts.map((part) => part.replace(/:\w{8}:/, ':00000000:'));

    expect(scan(relabelled)).toEqual({ kind: 'invalid' });
  });

  test('mends a misread part in the next round', () => {
    expect(scan([misread(first), second, ...rest, ...parts])).toEqual(arrived);
  });

  test('refuses parts that join into a faulty setup', () => {
    expect(scan(partsOf({ ...ordinary, pageCount: 1 }))).toEqual({ kind: 'invalid' });
  });

  test('refuses parts that unpack past the limit', () => {
    expect(scan(partsOf({ ...ordinary, note: 'x'.repeat(100_000) }))).toEqual({ kind: 'invalid' });
  });

  test.each([
    ['a web address', 'https://example.com/menu'],
    ['a part of a newer format', 'SP2:0123ABCD:1/2:AAAA'],
    ['part zero', 'SP1:0123ABCD:0/2:AAAA'],
    ['a part past the total', 'SP1:0123ABCD:3/2:AAAA'],
    ['a total past the limit', 'SP1:0123ABCD:1/1000:AAAA'],
    ['an oversized part', `SP1:0123ABCD:1/2:${'A'.repeat(341)}`],
  ])('refuses %s', (_, text) => {
    expect(scan([text])).toEqual({ kind: 'invalid' });
  });

  test('gives back what was written for names in any script', () => {
    fc.assert(
      fc.property(anyPayload(50), (payload) => {
        expect(scan(partsOf(payload).reverse())).toEqual({ kind: 'setup', payload });
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});
