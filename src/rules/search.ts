import { dropInvisibles, JOINER } from './characters';

/** Accents, Hebrew points and Arabic vowel marks. Indic vowel signs are not optional. */
const OPTIONAL_MARK = /[\u0300-\u036f]|[\u05b0-\u05bd\u05c1\u05c2]|[\u064b-\u065f\u0670]|\u0640/;
const APOSTROPHE = /['’ʼ]/;
const IGNORED = new RegExp(`${OPTIONAL_MARK.source}|${APOSTROPHE.source}|${JOINER.source}`, 'g');

/** Letters that Unicode does not take apart, and what people type for them. */
const PLAIN_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

/** Gives one spelling for all the ways in which a person might type a name. */
export function foldForSearch(text: string): string {
  // An address book has thousands of names, and these need none of the slower steps.
  if (/^[\w .-]*$/.test(text)) return text.toLowerCase();

  // The last step puts Korean syllables and voiced kana together again.
  return dropInvisibles(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_SPELLINGS[letter])
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .normalize('NFC');
}
