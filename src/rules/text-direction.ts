export type Direction = 'ltr' | 'rtl';

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const START_OF_ISOLATE = '\u2068';
const END_OF_ISOLATE = '\u2069';

/**
 * Lets text that runs the other way keep its own order, and leave the order around it alone.
 * Without this, Arabic shows the groups of a phone number in reverse.
 */
export function isolateFrom(surroundings: Direction, text: string): string {
  const direction = RIGHT_TO_LEFT_LETTER.test(text) ? 'rtl' : 'ltr';
  return direction === surroundings ? text : START_OF_ISOLATE + text + END_OF_ISOLATE;
}
