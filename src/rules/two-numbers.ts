import { parseFullNumber } from './full-number';
import { digitsOf } from './number-text';
import { isShortNumber } from './short-number';

/** A slash or a line break can also stand inside one number, after its area code. */
const LIST_MARKS = /[/\\|&~〜、\n]/g;

/** No extension is this long. */
const LOCAL_NUMBER_DIGITS = 7;

/** As in "121,1234", which opens a voicemail. */
const PIN = /^\d{4}$/;

const NATIONAL_NUMBER = /^0\d{7,}$/;

/** Whether text without pauses names a second number, whole or by its last digits. */
export function listsTwoNumbers(text: string, region: string): boolean {
  // France's "15 18" would otherwise pass for one short number.
  const pairs = text.match(/^(\d\d)\D+(\d\d)$/)?.slice(1);
  if (pairs?.every((pair) => isShort(pair, region))) return true;

  const isOneNumber = isFull(text, region);
  const hasMarkAfterNumber = splitsAt(LIST_MARKS, text).some(([first, second]) => {
    if (isFull(first, region)) return true;
    return !isOneNumber && isShort(first, region) && isNumber(second, region);
  });
  if (hasMarkAfterNumber) return true;

  // Where lengths vary, two numbers run together can be valid as one. The second's 0 tells.
  return splitsAt(/\s/g, text).some(([first, second]) => {
    if (isOneNumber && !NATIONAL_NUMBER.test(digitsOf(second))) return false;
    return isFull(first, region) && isFull(second, region);
  });
}

/** Whether what follows a single comma or semicolon is another number, not keys to press. */
export function pauseStartsSecondNumber(first: string, pauses: string, region: string): boolean {
  const [, second] = pauses.split(/[,;]/);
  if (!first || !second || /[*#]/.test(second)) return false;
  if (isShort(first, region)) return !PIN.test(second) && isNumber(second, region);

  const shortestNumber = Math.min(LOCAL_NUMBER_DIGITS, digitsOf(first).length);
  if (digitsOf(second).length < shortestNumber) return false;

  const isWrittenInGroups = /\d\D+\d/.test(second);
  return isWrittenInGroups || isFull(second, region);
}

/** Each way to cut the text in two at a mark, with digits on both sides. */
function splitsAt(marks: RegExp, text: string): string[][] {
  return [...text.matchAll(marks)]
    .map(({ index }) => [text.slice(0, index), text.slice(index + 1)])
    .filter((sides) => sides.every((side) => /\d/.test(side)));
}

function isNumber(text: string, region: string): boolean {
  return isShort(text, region) || isFull(text, region);
}

function isShort(text: string, region: string): boolean {
  return isShortNumber(text.trim(), region);
}

function isFull(text: string, region: string): boolean {
  return parseFullNumber(text, region) !== undefined;
}
