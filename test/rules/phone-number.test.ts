import * as fc from 'fast-check';

import emergencyNumbers from '../../src/rules/emergency-numbers.json';
import { readPhoneNumber } from '../../src/rules/phone-number';
import { regions } from '../../src/rules/regions';
import { accept, refuse } from '../../src/rules/result';
import cases from '../cases/numbers.json';

describe('a number is accepted', () => {
  test.each(cases.filter((sample) => sample.stored))('$why', ({ typed, region, stored }) => {
    expect(readPhoneNumber(typed, region)).toEqual(accept(stored));
  });

  test.each([
    ['percent-encoded link', 'tel:%2B1%20202%20555%200123', 'GB', '+12025550123'],
    ['link with encoded pauses', 'tel:2025550123%2C%2C12%23', 'US', '+12025550123,,12#'],
    ['link with an extension', 'tel:+1-202-555-0123;ext=12', 'GB', '+12025550123,12'],
    ['link with its prefix last', 'tel:555-0123;phone-context=+1-202', 'GB', '+12025550123'],
    ['link in capitals with slashes', 'TEL://2025550123', 'US', '+12025550123'],
    ['Hungarian mobile with two slashes', '06/20/123-4567', 'HU', '+36201234567'],
    ['number wrapped onto a second line', '020 7946\n0123', 'GB', '+442079460123'],
    ['middle dots from a business card', '202·555·0123', 'US', '+12025550123'],
    ['whole number in brackets', '(202 555 0123)', 'US', '+12025550123'],
    ['bracketed zero in a country that has none', '+34 (0)612 34 56 78', 'GB', '+34612345678'],
    ['bracketed zero that Italy keeps', '+39 (0)2 1234 5678', 'GB', '+390212345678'],
    ['Swedish mobile without its zero', '70 123 45 67', 'SE', '+46701234567'],
    ['Korean company number that has no zero', '1588-1234', 'KR', '+8215881234'],
    ['Andorran number whose halves look short', '712 345', 'AD', '+376712345'],
    ['four digits that are also a full number', '4538', 'LU', '4538'],
    ['voicemail with its PIN', '121,1234', 'GB', '121,1234'],
    ['meeting code in groups', '202-555-0123, 123 456 789#', 'US', '+12025550123,123456789#'],
    ['international number in an unknown region', '+1 202 555 0123', 'ZZ', '+12025550123'],
  ])('%s', (_, typed, region, stored) => {
    expect(readPhoneNumber(typed, region)).toEqual(accept(stored));
  });

  test.each(['arabext', 'beng', 'tamldec', 'thai', 'mymr', 'khmr', 'adlm', 'mathmono'])(
    'digits of the numbering system %s',
    (numberingSystem) => {
      const typed = (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false });

      expect(readPhoneNumber(typed, 'IN')).toEqual(accept('+919876543210'));
    },
  );

  test.each([
    'extension 12',
    '(ext. 12)',
    '#12',
    'Extensión 12',
    'Durchwahl 12',
    '- DW 12',
    'poste 12',
    'int. 12',
    'ramal: 12',
    '（内線１２）',
    '(内線) 12番',
    '转12',
    '分机 12',
    '내선 12번',
    'एक्सटेंशन १२',
    '، تحويلة ١٢',
    'дод. 12',
  ])('extension written as "%s"', (extension) => {
    expect(readPhoneNumber(`202-555-0123 ${extension}`, 'US')).toEqual(accept('+12025550123,12'));
  });

  test('emergency numbers and helplines stay as they are in every region', () => {
    for (const { code } of regions()) {
      for (const number of ['112', '911', '1098', '116111', ...(emergencyNumbers[code] ?? [])]) {
        expect(readPhoneNumber(number, code)).toEqual(accept(number));
      }
    }
  });
});

describe('a number is refused', () => {
  test.each(cases.filter((sample) => sample.refused))('$why', ({ typed, region, refused }) => {
    expect(readPhoneNumber(typed, region)).toEqual(refuse(refused));
  });

  test.each([
    ['number spelt as a word', '1-800-FLOWERS', 'US', 'letters'],
    ['label in Japanese', '090-1234-5678 携帯', 'JP', 'letters'],
    ['extension without its digits', '202-555-0123 ext.', 'US', 'letters'],
    ['two emergency numbers with a slash', '15/18', 'FR', 'two_numbers'],
    ['two emergency numbers with a space', '15 18', 'FR', 'two_numbers'],
    ['two emergency numbers with a dash', '15 - 18', 'FR', 'two_numbers'],
    ['two emergency numbers with a comma', '110, 112', 'DE', 'two_numbers'],
    ['two helplines with a comma and a space', '1098, 1091', 'IN', 'two_numbers'],
    ['two numbers with only a space', '202-555-0123 202-555-0124', 'US', 'two_numbers'],
    ['two German numbers that are valid as one', '030 23125 030 23126', 'DE', 'two_numbers'],
    ['two spreadsheet cells', '030 23125 123\t124', 'DE', 'two_numbers'],
    ['range of lines', '02-2123-4567~8', 'KR', 'two_numbers'],
    ['second number without its area code', '202-555-0123, 555-0124', 'US', 'two_numbers'],
    ['two numbers without any spaces', '2025550123,2025550124', 'US', 'two_numbers'],
    ['two numbers with a Japanese comma', '03-1234-5678、090-1234-5678', 'JP', 'two_numbers'],
    ['two numbers with an Arabic comma', '01001234567، 01001234568', 'EG', 'two_numbers'],
    ['code that hides the caller', '#31#2025550123', 'US', 'service_code'],
    ['star code before a number', '*67 202 555 0123', 'US', 'service_code'],
    ['service code in a link', 'tel:*%2306%23', 'GB', 'service_code'],
    ['footnote mark is not a digit', '030 23125 123¹', 'DE', 'invalid'],
    ['circled digit is not a digit', '030 23125 123 ②', 'DE', 'invalid'],
    ['thousands commas do not make an emergency number', '911,234,567', 'US', 'invalid'],
    ['comma after an area code is not a pause', '202,5550123', 'US', 'invalid'],
    ['Vienna number without its area code', '512 34 567', 'AT', 'invalid'],
    ['Stockholm number without its area code', '402 345 67', 'SE', 'invalid'],
    ['Taipei number without its area code', '2741 0270', 'TW', 'invalid'],
    ['long German number without its zero', '2312 512 345', 'DE', 'invalid'],
    ['bracketed zero with two valid readings', '+39 (0)331 234 5678', 'IT', 'invalid'],
    ['emergency number after a plus', '+112', 'DE', 'invalid'],
    ['link with a broken escape', 'tel:202555012%3', 'US', 'invalid'],
    ['pause before the number', ',2025550123', 'US', 'invalid'],
    ['endless keys after a pause', `2025550123,,${'1'.repeat(100)}`, 'US', 'invalid'],
    ['huge paste', '1 '.repeat(1_000_000), 'US', 'invalid'],
  ])('%s', (_, typed, region, cause) => {
    expect(readPhoneNumber(typed, region)).toEqual(refuse(cause));
  });
});

test('no text makes the reader throw', () => {
  const pieces = fc.constantFrom('tel:', '%', '+', '0', '112', '2025550123', ...' ,;/()#*x\ud83d');
  const unit = fc.oneof(pieces, fc.string({ unit: 'binary', maxLength: 1 }));

  fc.assert(
    fc.property(fc.string({ unit }), (typed) => {
      expect(() => readPhoneNumber(typed, 'US')).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});
