import * as fc from 'fast-check';
import examples from 'libphonenumber-js/examples.mobile.json';
import { getExampleNumber } from 'libphonenumber-js/max';

import { readPhoneNumber } from '../../src/rules/phone-number';
import { regions } from '../../src/rules/regions';
import { accept } from '../../src/rules/result';
import { formatPhoneNumber, isStoredNumber, numberToDial } from '../../src/rules/stored-number';

describe('the stored form', () => {
  test.each([
    ['a full number', '+12025550123'],
    ['a range that this phone does not know', '+19995550123'],
    ['an emergency number of any region', '10111'],
    ['a short number with pauses', '121,1234#'],
  ])('includes %s', (_, text) => {
    expect(isStoredNumber(text)).toBe(true);
  });

  test.each([
    ['an empty text', ''],
    ['a national number', '2025550123'],
    ['a zero after the country code', '+4402079460123'],
    ['an unknown country code', '+9992025550123'],
    ['digits of another script', '+١٢٠٢٥٥٥٠١٢٣'],
    ['two digits that call for help nowhere', '42'],
    ['a pause with nothing after it', '+12025550123,'],
    ['a written extension', '+12025550123x12'],
    ['a line break at the end', '112\n'],
  ])('excludes %s', (_, text) => {
    expect(isStoredNumber(text)).toBe(false);
  });
});

describe('a number is shown', () => {
  test.each([
    ['in national form at home', '+442079460123', 'GB', '020 7946 0123'],
    ['in international form abroad', '+442079460123', 'US', '+44 20 7946 0123'],
    ['with its pauses', '+12025550112,,4321#', 'US', '(202) 555-0112,,4321#'],
    ['as it is when it is short', '#7119', 'JP', '#7119'],
    ['in international form when it would pass for a short one', '+6837746', 'NU', '+683 7746'],
    ['in international form when it would not read back', '+49168498', 'DE', '+49 168498'],
  ])('%s', (_, stored, region, shown) => {
    expect(formatPhoneNumber(stored, region)).toBe(shown);
  });
});

describe('a shown number reads back unchanged', () => {
  const codes = regions().map((region) => region.code);

  function exampleOf(code) {
    return getExampleNumber(code, examples).number;
  }

  function expectToReadBack(stored, region) {
    expect(readPhoneNumber(formatPhoneNumber(stored, region), region)).toEqual(accept(stored));
  }

  test('at home, in every region', () => {
    for (const code of codes) expectToReadBack(exampleOf(code), code);
  });

  test('from every region, wherever the phone is and whatever the pauses', () => {
    const anyPauses = fc.constantFrom('', ',12', ',,4321#', ';17', ',1,2;*3');

    fc.assert(
      fc.property(fc.constantFrom(...codes), anyPauses, (home, pauses) => {
        for (const code of codes) expectToReadBack(exampleOf(code) + pauses, home);
      }),
      { seed: 1, numRuns: 10 },
    );
  });
});

describe('a number is dialed', () => {
  test.each([
    ['as stored when it is ordinary', '+442079460123,305', 'GB', '+442079460123,305'],
    ['as stored when it is short', '112', 'DE', '112'],
    ['in national form when it is toll-free at home', '+448001111', 'GB', '08001111'],
    ['in national form when it is shared-cost at home', '+61131114', 'AU', '131114'],
    ['in national form in a country that shares the code', '+18005550199', 'CA', '8005550199'],
    ['with its pauses in national form', '+18005550199,,12#', 'US', '8005550199,,12#'],
    ['as stored when it is toll-free abroad', '+448001111', 'FR', '+448001111'],
  ])('%s', (_, stored, region, dialed) => {
    expect(numberToDial(stored, region)).toBe(dialed);
  });
});

test.each([formatPhoneNumber, numberToDial])('%p never throws', (present) => {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^\+[\d,;#]{0,20}$/));
  const anyRegion = fc.constantFrom('US', 'DE', 'ZZ', '', 'constructor');

  fc.assert(
    fc.property(anyText, anyRegion, (text, region) => {
      expect(() => present(text, region)).not.toThrow();
    }),
    { seed: 1, numRuns: 300 },
  );
});
