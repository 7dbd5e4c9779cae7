import Joi from 'joi';

import { dropInvisibles } from './characters';
import { readName } from './name';
import { readJson } from './read-json';
import { LOCK_MODES, MAX_PAGES, SLOTS_PER_PAGE, type TransferPayload } from './setup';
import { isStoredNumber } from './stored-number';

/** Fifty of the longest names and numbers take about 77,000. */
export const MAX_PAYLOAD_BYTES = 100_000;

const slotSchema = Joi.number().integer().min(0);

const nameSchema = Joi.string().custom((text: string, helpers) => {
  const name = readName(text);
  return name.ok ? name.value : helpers.error('any.invalid');
});

const numberSchema = Joi.string().custom((text: string, helpers) =>
  isStoredNumber(text) ? text : helpers.error('any.invalid'),
);

const contactSchema = Joi.object({ s: slotSchema, n: nameSchema, p: numberSchema });

const payloadSchema = Joi.object<TransferPayload>({
  v: Joi.valid(1),
  lockMode: Joi.valid(...LOCK_MODES),
  pageCount: Joi.number().integer().min(1).max(MAX_PAGES),
  voiceConfirm: Joi.boolean(),
  sosSlot: slotSchema.allow(null),
  secondSlot: slotSchema.invalid(Joi.ref('sosSlot')).optional(),
  contacts: Joi.array().items(contactSchema).unique('s'),
}).custom((payload: TransferPayload, helpers) =>
  slotsAgree(payload) ? payload : helpers.error('any.invalid'),
);

/** Codes and backup files all carry this text. One fault refuses the whole of it. */
export function readPayloadJson(text: string): TransferPayload | undefined {
  return readJson(text, payloadSchema);
}

export function writePayloadJson(payload: TransferPayload): string {
  // Half an emoji has no UTF-8 form, and makes the QR library throw.
  const contacts = payload.contacts.map(({ s, n, p }) => ({ s, n: dropInvisibles(n), p }));
  return JSON.stringify({ ...payload, contacts });
}

function slotsAgree({ pageCount, sosSlot, secondSlot, contacts }: TransferPayload): boolean {
  const filledSlots = contacts.map((contact) => contact.s);
  return (
    filledSlots.every((slot) => slot < pageCount * SLOTS_PER_PAGE) &&
    (sosSlot === null || filledSlots.includes(sosSlot)) &&
    (secondSlot === undefined || filledSlots.includes(secondSlot))
  );
}
