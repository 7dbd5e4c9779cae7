import { toAsciiDigits } from './characters';
import { regions } from './regions';

const CALLING_CODES = new Set(regions().map((region) => region.callingCode));
const MAX_CALLING_CODE_LENGTH = 3;
const INTERNATIONAL_PREFIX = /^(?:\+|00)/;

/** Dialed before the area code: 0 in most countries, 1 in North America and 8 around Russia. */
const TRUNK_PREFIX = /^(?:0+(?=[1-9])|[18](?=\d{3}))/;

/**
 * The text in which a number is searched for: a space and its digits as written, then
 * `<calling code>national number`. So +44 20 7946 has `<44>207946`, and 020 7946 has `<>207946`.
 */
export function searchTextOfNumber(written: string): string {
  const dialed = dialedKeys(written);
  const { callingCode, national } = splitAtCallingCode(dialed);
  return ` ${dialed} <${callingCode}>${national}`;
}

/** A number matches the typed digits when its search text includes any of these. */
export function searchTermsOfNumber(typed: string): string[] {
  const dialed = dialedKeys(typed);
  const { callingCode, national } = splitAtCallingCode(dialed);
  if (callingCode === '') return national === dialed ? [dialed] : [dialed, `>${national}`];
  if (national === '') return [dialed, `<${callingCode}>`];

  // The last term finds a national number whose own first digit looks like a trunk prefix.
  return [callingCode + national, `<${callingCode}>${national}`, `<>${national}`, ` ${national}`];
}

function dialedKeys(text: string): string {
  return toAsciiDigits(text).replace(/[^\d+]/g, '');
}

// Parsing with libphonenumber would be exact, but takes seconds for a large address book.
function splitAtCallingCode(dialed: string): { callingCode: string; national: string } {
  const digits = dialed.replace(INTERNATIONAL_PREFIX, '');
  const callingCode = digits === dialed ? '' : callingCodeOf(digits);
  if (callingCode === '') return { callingCode, national: dialed.replace(TRUNK_PREFIX, '') };
  return { callingCode, national: digits.slice(callingCode.length).replace(/^0/, '') };
}

function callingCodeOf(digits: string): string {
  for (let length = 1; length <= MAX_CALLING_CODE_LENGTH; length += 1) {
    const start = digits.slice(0, length);
    if (CALLING_CODES.has(start)) return start;
  }
  return '';
}
