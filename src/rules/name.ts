import { collectGraphemes } from 'unicode-segmenter/grapheme';

import { dropInvisibles, hasDigit, hasEmoji, hasLetter, JOINER } from './characters';
import { accept, refuse, type Result } from './result';

/** In characters as a reader counts them: an accented letter or a joined emoji is one. */
const MAX_NAME_LENGTH = 30;

/** The longest emoji takes 15 code units. Anything longer is a pile of marks. */
const MAX_CHARACTER_UNITS = 16;

/** Checked first, so that a huge paste costs nothing. */
const MAX_TYPED_UNITS = 1000;

const JOINERS_STARTING_A_WORD = new RegExp(`(^| )(?:${JOINER.source})+`, 'g');

export type NameCause = 'empty' | 'too_long';

export function readName(typed: string): Result<string, NameCause> {
  const trimmed = typed.trim();
  if (trimmed.length > MAX_TYPED_UNITS) return refuse('too_long');

  const name = tidy(trimmed);
  if (name === '') return refuse('empty');

  const characters = collectGraphemes(name);
  if (characters.length > MAX_NAME_LENGTH || characters.some(isPile)) return refuse('too_long');
  return accept(name);
}

/** Gives a name that `readName` accepts, or an empty text. */
export function shortenName(text: string): string {
  const name = tidy(text.trim().slice(0, MAX_TYPED_UNITS));
  const characters = collectGraphemes(name).slice(0, MAX_NAME_LENGTH);
  const shortened = characters.map(withoutPile).join('');

  // A cut can leave a space at the end, or let two characters run together.
  return shortened === name ? name : shortenName(shortened);
}

/** Empty for a name of punctuation alone. */
export function initialsOf(name: string): string {
  const initials = name
    .split(/\s+/)
    .map((word) => collectGraphemes(word).find(canBeInitial))
    .filter((initial) => initial !== undefined)
    .map(capitalise);

  if (initials.length <= 1) return initials.join('');
  return initials[0] + initials[initials.length - 1];
}

function tidy(text: string): string {
  return dropInvisibles(text)
    .replace(/[\s\x85]/g, ' ')
    .replace(JOINERS_STARTING_A_WORD, '$1')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');
}

function isPile(character: string): boolean {
  return character.length > MAX_CHARACTER_UNITS;
}

function withoutPile(character: string): string {
  const [base] = character;
  return isPile(character) ? base : character;
}

function canBeInitial(character: string): boolean {
  return hasLetter(character) || hasDigit(character) || hasEmoji(character);
}

/** A letter whose capital is two letters, such as ß, stays as it is. */
function capitalise(character: string): string {
  const capital = character.toUpperCase();
  return capital.length === character.length ? capital : character;
}
