import { dropInvisibles, JOINER, toAsciiDigits } from './characters';

/** In lower case. English, Spanish and Italian share some. */
const EXTENSION_WORDS = [
  ['x', 'ext', 'extn', 'extension'],
  ['extensión', 'anexo', 'int', 'interno'],
  ['durchwahl', 'durchw', 'dw', 'nebenstelle', 'nst', 'apparat', 'app', 'klappe'],
  ['poste'],
  ['ramal'],
  ['内線', '内線番号', '内'],
  ['转', '分机', '分机号', '转分机', '轉', '分機'],
  ['내선', '내선번호', '내선 번호', '교환'],
  ['एक्सटेंशन', 'एक्सटेन्शन', 'विस्तार'],
  ['تحويلة', 'تحويله', 'داخلي', 'فرعي'],
  ['дод', 'додатковий', 'доб', 'вн', 'внутр', 'внутрішній'],
].flat();

/** A number, then a word or # with the extension's digits. Japanese and Korean add a counter. */
const NUMBER_WITH_EXTENSION = new RegExp(
  `^([^*#]*\\d\\)?)[\\s,;./(-]*(?:${EXTENSION_WORDS.join('|')}|#)[\\s.:=#)-]*(\\d+#?)[番번]?\\)?$`,
);

const JOINERS = new RegExp(JOINER.source, 'g');
const FULL_AND_HALF_WIDTH_FORMS = /[\ufe50-\ufe6b\uff01-\uff9f]/g;

/** With the dots and long-vowel marks that other keyboards put between digits. */
export const DASHES = /[\u00b7\u058a\u05be\u066b\u2010-\u2015\u2022\u2043\u2212\u30fb\u30fc]/g;

/**
 * Respells a typed or pasted number in ASCII, with its extension as a pause. Whatever is not known
 * to be harmless stays in the text, to be refused.
 */
export function plainNumberText(typed: string): string {
  const text = withPlainCharacters(typed);
  const number = text.startsWith('tel:') ? numberInLink(text) : text;
  return number.replace(NUMBER_WITH_EXTENSION, '$1,$2');
}

export function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}

// Only widths are folded: NFKC of the whole text would turn a footnote's ¹ into one more digit.
function withPlainCharacters(text: string): string {
  return toAsciiDigits(dropInvisibles(text))
    .replace(JOINERS, '')
    .replace(FULL_AND_HALF_WIDTH_FORMS, (character) => character.normalize('NFKC'))
    .replace(DASHES, '-')
    .replace(/\[/g, '(')
    .replace(/\]/g, ')')
    .replace(/،/g, ',')
    .replace(/؛/g, ';')
    .replace(/[\t\v\f\r\x85\u2028\u2029]/g, '\n')
    .normalize('NFC')
    .toLowerCase()
    .trim();
}

/** RFC 3966 lets a link give the start of its number last, as `;phone-context=+1-202`. */
function numberInLink(link: string): string {
  const address = withPlainCharacters(percentDecoded(link.replace(/^tel:\/*/, '')));
  const context = address.match(/;phone-context=(\+[\d.-]+)/);
  if (!context) return address;

  const [parameter, prefix] = context;
  const number = address.replace(parameter, '');
  return number.startsWith('+') ? number : prefix + number;
}

function percentDecoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // The stray % stays, so the number is refused.
    return text;
  }
}
