import { hasLetter } from './characters';
import { parseFullNumber } from './full-number';
import { plainNumberText } from './number-text';
import { accept, refuse, type Result } from './result';
import { isShortNumber } from './short-number';
import { isStoredNumber } from './stored-number';
import { listsTwoNumbers, pauseStartsSecondNumber } from './two-numbers';

export type NumberCause = 'empty' | 'letters' | 'two_numbers' | 'service_code' | 'invalid';

/** Checked first, so that a huge paste costs nothing. */
const MAX_TYPED_LENGTH = 200;

/** Gives the stored form. Text that could mean more than one number is refused, never guessed. */
export function readPhoneNumber(typed: string, region: string): Result<string, NumberCause> {
  const trimmed = typed.trim();
  if (trimmed.length > MAX_TYPED_LENGTH) return refuse('invalid');

  const text = plainNumberText(trimmed);
  if (text === '') return refuse('empty');
  if (hasLetter(text)) return refuse('letters');

  const [number] = text.split(/[,;]/);
  const pauses = text.slice(number.length).replace(/[\s,;.-]+$/, '');
  const isShort = isShortNumber(withoutSeparators(number), region);
  if (!isShort && /[*#]/.test(number)) return refuse('service_code');
  if (isShort && commasGroupDigits(number + pauses, region)) return refuse('invalid');
  if (listsTwoNumbers(number, region)) return refuse('two_numbers');
  if (pauseStartsSecondNumber(number, pauses, region)) return refuse('two_numbers');

  const dialed = isShort ? withoutSeparators(number) : parseFullNumber(number, region)?.number;
  if (dialed === undefined) return refuse('invalid');

  const stored = dialed + withoutSeparators(pauses);
  return isStoredNumber(stored) ? accept(stored) : refuse('invalid');
}

function withoutSeparators(text: string): string {
  return text.replace(/[\s.-]/g, '');
}

/** A spreadsheet writes a Madrid number as 911,234,567, which is not 911 and two pauses. */
function commasGroupDigits(text: string, region: string): boolean {
  if (!text.includes(',')) return false;
  if (/^\d+(,\s?\d{2,4}){2,}$/.test(text)) return true;
  return parseFullNumber(text.replace(/(\d),\s?(?=\d)/g, '$1'), region) !== undefined;
}
