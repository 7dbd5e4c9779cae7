import { readPayloadJson, writePayloadJson } from './payload-json';
import { accept, refuse, type Result } from './result';
import { SLOTS_PER_PAGE, type TransferPayload } from './setup';

const MAX_CODE_LENGTH = 2000;

/** The bytes that the largest QR code holds at each level of error correction. */
const QR_CAPACITY = { M: 2331, L: 2953 };

export interface SetupCode {
  text: string;
  errorCorrection: 'L' | 'M';
}

export function readSetupCode(text: string): Result<TransferPayload, 'invalid' | 'too_long'> {
  const code = text.trim();
  if (code.length > MAX_CODE_LENGTH) return refuse('too_long');

  const payload = readPayloadJson(code);
  return payload ? accept(payload) : refuse('invalid');
}

/** Null when the setup does not fit in one QR code. */
export function writeSetupCode(payload: TransferPayload): SetupCode | null {
  const text = writePayloadJson(payload);
  if (text.length > MAX_CODE_LENGTH) return null;

  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount <= QR_CAPACITY.M) return { text, errorCorrection: 'M' };
  if (byteCount <= QR_CAPACITY.L) return { text, errorCorrection: 'L' };
  return null;
}

export function firstTwoPages(payload: TransferPayload): TransferPayload {
  const { sosSlot, secondSlot, ...rest } = payload;
  const shortened: TransferPayload = {
    ...rest,
    pageCount: Math.min(payload.pageCount, 2),
    sosSlot: isOnFirstTwoPages(sosSlot) ? sosSlot : null,
    contacts: payload.contacts.filter((contact) => isOnFirstTwoPages(contact.s)),
  };
  return isOnFirstTwoPages(secondSlot) ? { ...shortened, secondSlot } : shortened;
}

function isOnFirstTwoPages(slot: number | null | undefined): boolean {
  return typeof slot === 'number' && slot < 2 * SLOTS_PER_PAGE;
}
