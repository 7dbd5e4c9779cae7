import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

import { digitsOf } from './number-text';

/** Nearly any run of digits is some town's number here, so the leading 0 is always needed. */
const REGIONS_NEEDING_ZERO = ['AT', 'DE'];

/** Lengths vary enough here for one town's local number to be valid as another's whole number. */
// prettier-ignore
const REGIONS_WITH_AMBIGUOUS_LOCAL_NUMBERS = [
  'AX', 'BD', 'BG', 'CD', 'CN', 'CU', 'EG', 'FI', 'HR', 'ID', 'IE', 'KE', 'KR',
  'MM', 'MY', 'NZ', 'PH', 'PY', 'RS', 'SE', 'SI', 'TW', 'XK', 'YE', 'ZA',
];
const MAX_LOCAL_DIGITS = 8;

const DIGITS_AND_SEPARATORS = /^[\s(]*\+?[\d\s()./-]+$/;

/** As in "030 23125 123 (2)", which names a second line or a footnote. */
const BRACKET_AT_THE_END = /\d.*\([^)]*\)?\D*$/s;

/** As in "+44 (0)20", where the 0 is only for callers at home. */
const BRACKETED_ZERO = /(\d\D*)\(0\)/;

/** The valid number that plain text without pauses stands for, if that is beyond doubt. */
export function parseFullNumber(text: string, region: string): PhoneNumber | undefined {
  if (!DIGITS_AND_SEPARATORS.test(text) || BRACKET_AT_THE_END.test(text)) return undefined;
  if (!BRACKETED_ZERO.test(text)) return parseValidNumber(text, region);

  // Italy's numbers keep their 0, so both readings can be valid there.
  const withZero = parseValidNumber(text, region);
  const withoutZero = parseValidNumber(text.replace(BRACKETED_ZERO, '$1'), region);
  if (withZero && withoutZero && withZero.number !== withoutZero.number) return undefined;
  return withZero ?? withoutZero;
}

function parseValidNumber(text: string, region: string): PhoneNumber | undefined {
  const dialed = text.replace(/[^\d+]/g, '');
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  const number = parsePhoneNumberFromString(dialed, { defaultCountry, extract: false });
  if (!number?.isValid() || mayLackAreaCode(dialed, number, region)) return undefined;
  return number;
}

function mayLackAreaCode(dialed: string, number: PhoneNumber, region: string): boolean {
  if (/^[0+]/.test(dialed)) return false;
  if (REGIONS_NEEDING_ZERO.includes(region)) return true;
  return (
    REGIONS_WITH_AMBIGUOUS_LOCAL_NUMBERS.includes(region) &&
    dialed.length <= MAX_LOCAL_DIGITS &&
    dialed !== digitsOf(number.formatNational())
  );
}
