import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

import { parseFullNumber } from './full-number';
import { digitsOf } from './number-text';
import { isShortNumber, isShortNumberAnywhere } from './short-number';

const MAX_STORED_LENGTH = 80;

/** Nothing, or a pause (,) or wait (;) and then keys to press. */
const PAUSES = /^(?:[,;][\d*#,;]*[\d*#])?$/;

/** A possible length is enough, because the phone that stored it may know newer number ranges. */
export function isStoredNumber(text: string): boolean {
  if (text.length > MAX_STORED_LENGTH) return false;

  const { dialed, pauses } = splitAtPause(text);
  if (!PAUSES.test(pauses)) return false;
  return isShortNumberAnywhere(dialed) || (parseE164(dialed)?.isPossible() ?? false);
}

/** National at home and international abroad. `readPhoneNumber` reads it back unchanged. */
export function formatPhoneNumber(stored: string, region: string): string {
  const { dialed, pauses } = splitAtPause(stored);
  const number = parseE164(dialed);
  if (!number) return stored;
  return (nationalForm(number, region) ?? number.formatInternational()) + pauses;
}

/** Toll-free and shared-cost numbers often fail when they are dialed with a country code. */
export function numberToDial(stored: string, region: string): string {
  const { dialed, pauses } = splitAtPause(stored);
  const number = parseE164(dialed);
  if (!number || !isDomesticService(number)) return stored;

  const national = nationalForm(number, region);
  return national ? digitsOf(national) + pauses : stored;
}

/** What `numberToDial` gives, with spaces between the groups of digits. */
export function formatAsDialed(stored: string, region: string): string {
  if (numberToDial(stored, region) !== stored) return formatPhoneNumber(stored, region);
  const { dialed, pauses } = splitAtPause(stored);
  return (parseE164(dialed)?.formatInternational() ?? dialed) + pauses;
}

function splitAtPause(stored: string): { dialed: string; pauses: string } {
  const [dialed] = stored.split(/[,;]/, 1);
  return { dialed, pauses: stored.slice(dialed.length) };
}

function parseE164(text: string): PhoneNumber | undefined {
  const number = parsePhoneNumberFromString(text, { extract: false });
  return number?.number === text ? number : undefined;
}

function isDomesticService(number: PhoneNumber): boolean {
  const type = number.getType();
  return type === 'TOLL_FREE' || type === 'SHARED_COST';
}

/** Undefined abroad, and where the national form would be taken for another number. */
function nationalForm(number: PhoneNumber, region: string): string | undefined {
  if (!isSupportedCountry(region)) return undefined;
  if (getCountryCallingCode(region) !== number.countryCallingCode) return undefined;

  const national = number.formatNational();
  if (isShortNumber(digitsOf(national), region)) return undefined;
  return parseFullNumber(national, region)?.number === number.number ? national : undefined;
}
