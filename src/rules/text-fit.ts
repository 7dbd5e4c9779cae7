// Layouts that never scroll must know the size of their text before drawing it, so that nothing
// jumps. These widths are in em: Atkinson Hyperlegible Next Bold's, and generous for other scripts.
const NARROW_CHARACTERS = " ijl.,:;'’!";
const SLIM_CHARACTERS = 'frtI()-';
const WIDE_CHARACTERS = 'mwMW@жмфшщыю';
const CAPITAL_LETTER = /[A-ZÀ-Þ]/;
const WIDTHLESS_MARK = /[\u0300-\u036f\u064b-\u065f\u0941-\u094d\u200b-\u200f\u2066-\u2069\ufe0f]/;
const END_OF_LATIN = '\u0250';
const END_OF_DEVANAGARI = '\u0980';
const FULL_WIDTH_LETTER = /[\u2e80-\ud7ff\uf900-\uffef]/;

export const LINE_HEIGHT = 1.25;

export interface Box {
  width: number;
  height: number;
}

function characterWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return 0.32;
  if (SLIM_CHARACTERS.includes(character)) return 0.39;
  if (WIDE_CHARACTERS.includes(character)) return 0.89;
  if (character < END_OF_LATIN) return CAPITAL_LETTER.test(character) ? 0.72 : 0.58;
  if (WIDTHLESS_MARK.test(character)) return 0;
  if (character < END_OF_DEVANAGARI) return 0.68;
  return FULL_WIDTH_LETTER.test(character) ? 1.02 : 1.25;
}

export function lineWidthInEm(text: string): number {
  let width = 0;
  for (const character of text) width += characterWidth(character);
  return width;
}

/** Chinese and Japanese wrap anywhere, so they have no long words. */
export function widestWordInEm(text: string): number {
  return FULL_WIDTH_LETTER.test(text) ? 1 : Math.max(...text.split(' ').map(lineWidthInEm));
}

/** Wraps at spaces, and inside a word that is wider than the line. */
export function linesNeeded(text: string, fontSize: number, width: number): number {
  const lineWidth = width / fontSize;
  let lines = 1;
  let used = 0;

  function makeRoomFor(needed: number): void {
    if (used === 0 || used + needed <= lineWidth) return;
    lines += 1;
    used = 0;
  }

  for (const word of text.split(' ')) {
    makeRoomFor(lineWidthInEm(word));
    for (const character of word) {
      const needed = characterWidth(character);
      makeRoomFor(needed);
      used += needed;
    }
    used += characterWidth(' ');
  }
  return lines;
}

export function heightNeeded(text: string, fontSize: number, width: number): number {
  return linesNeeded(text, fontSize, width) * fontSize * LINE_HEIGHT;
}

/** The largest size at which the text fits the box with its words whole, or else the smallest. */
export function fittingSize(text: string, box: Box, smallest: number, largest: number): number {
  const largestWithWholeWords = Math.min(largest, Math.floor(box.width / widestWordInEm(text)));
  for (let size = largestWithWholeWords; size > smallest; size -= 2) {
    if (heightNeeded(text, size, box.width) <= box.height) return size;
  }
  return smallest;
}
