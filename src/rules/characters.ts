// Babel expands each Unicode property into a large class, so each is written only once, here.
const LETTER = /\p{Letter}/u;
const DIGIT = /\p{Decimal_Number}/u;
const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u;

/** Controls, direction marks, fillers and halves of a cut emoji. White space is not among them. */
const INVISIBLES =
  /[\0-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\xad\u061c\u115f\u1160\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ud800-\udfff\ufeff\uffa0\ufff9-\ufffc]/gu;

/** Also invisible, but they shape the letter or emoji before them. */
export const JOINER = /\u034f|\u200c|\u200d|[\ufe00-\ufe0f]|\udb40[\udc00-\uddef]/;

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

export function hasDigit(text: string): boolean {
  return DIGIT.test(text);
}

export function hasEmoji(text: string): boolean {
  return EMOJI.test(text);
}

export function dropInvisibles(text: string): string {
  return text.replace(INVISIBLES, '');
}

export function toAsciiDigits(text: string): string {
  return text.replace(/[^\0-\x7f]/gu, (character) =>
    hasDigit(character) ? String(valueOfDigit(character)) : character,
  );
}

/** Unicode keeps each script's digits in a row from 0 to 9, and some rows follow each other. */
function valueOfDigit(digit: string): number {
  const codePoint = digit.codePointAt(0)!;
  let firstZero = codePoint;
  while (hasDigit(String.fromCodePoint(firstZero - 1))) firstZero -= 1;
  return (codePoint - firstZero) % 10;
}
