export type Direction = 'ltr' | 'rtl';

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_LETTER_ISOLATE = '\u2068';
const END_OF_ISOLATE = '\u2069';

/** Stops a name that runs the other way from reordering the sentence around it. */
export function isolateInSentence(value: string, sentence: Direction): string {
  if (sentence === 'ltr' && !RIGHT_TO_LEFT_LETTER.test(value)) return value;
  return FIRST_LETTER_ISOLATE + value + END_OF_ISOLATE;
}

/** Right-to-left text would otherwise show the groups of a phone number in reverse. */
export function keepLeftToRight(number: string, sentence: Direction): string {
  if (sentence === 'ltr') return number;
  return LEFT_TO_RIGHT_ISOLATE + number + END_OF_ISOLATE;
}
