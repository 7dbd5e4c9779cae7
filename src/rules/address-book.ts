import { toAsciiDigits } from './characters';
import type { DeviceContact, DeviceNumber } from './device-contact';
import { searchTermsOfNumber, searchTextOfNumber } from './number-search';
import { DASHES } from './number-text';
import { readPhoneNumber } from './phone-number';
import { foldForSearch } from './search';

interface SearchEntry {
  contact: DeviceContact;
  name: string;
  numbers: string;
}

/** The search finds people who have every typed word, in any order, and keeps their order. */
export function createContactSearch(contacts: DeviceContact[]): (query: string) => DeviceContact[] {
  const entries = contacts.map(searchEntryOf);

  return (query) => {
    const words = wordsOf(query);
    if (words.length === 0) return contacts;

    const nameWords = words.filter((word) => !isDigitGroup(word));
    const digitGroups = words.filter(isDigitGroup);
    const matches = withDigits(withWords(entries, nameWords), digitGroups);
    return matches.map((entry) => entry.contact);
  };
}

/** The preferred number, else a mobile one, else any. Among equals, the first that is valid. */
export function bestNumberOf(contact: DeviceContact, region: string): DeviceNumber | undefined {
  const preferred = contact.numbers.filter((number) => number.isPreferred);
  const mobile = contact.numbers.filter((number) => number.kind === 'mobile');
  const equals = [preferred, mobile].find((numbers) => numbers.length > 0) ?? contact.numbers;
  if (equals.length === 1) return equals[0];
  return equals.find((number) => readPhoneNumber(number.text, region).ok) ?? equals[0];
}

function searchEntryOf(contact: DeviceContact): SearchEntry {
  return {
    contact,
    name: foldForSearch(contact.name),
    numbers: contact.numbers.map((number) => searchTextOfNumber(number.text)).join(''),
  };
}

function wordsOf(query: string): string[] {
  const words = foldForSearch(query).split(/[\s(),./-]+/);
  return words.filter((word) => word !== '');
}

function isDigitGroup(word: string): boolean {
  return /^[\d+]*$/.test(toAsciiDigits(word).replace(DASHES, ''));
}

function withWords(entries: SearchEntry[], words: string[]): SearchEntry[] {
  let matches = entries;
  for (const word of words) {
    matches = matches.filter((entry) => entry.name.includes(word));
  }
  return matches;
}

/** The groups are one number, or words of a name such as "Room 12". */
function withDigits(entries: SearchEntry[], groups: string[]): SearchEntry[] {
  if (groups.length === 0) return entries;

  const terms = searchTermsOfNumber(groups.join(''));
  return entries.filter(
    ({ name, numbers }) =>
      terms.some((term) => numbers.includes(term)) || groups.every((group) => name.includes(group)),
  );
}
