import { createContact, type Stamp } from './changes';
import { NO_LOCKOUT } from './lockout';
import type { Setup, StoredPassword, TransferPayload } from './setup';
import { inSlotOrder, secondContactOf, sosContactOf } from './slots';

/** What a phone starts with when nothing is copied to it. */
export const EMPTY_PAYLOAD: TransferPayload = {
  v: 1,
  lockMode: 'full',
  pageCount: 1,
  voiceConfirm: true,
  sosSlot: null,
  contacts: [],
};

/** A payload, and what the receiving phone adds to make it a whole setup. */
export interface SetupPlan {
  payload: TransferPayload;
  password: StoredPassword;
  defaultRegion: string;
  language: string | null;
  photoFileBySlot: Map<number, string>;
}

export function payloadOf(setup: Setup): TransferPayload {
  const { lockMode, pageCount, voiceConfirm } = setup.settings;
  const sosSlot = sosContactOf(setup)?.slotIndex ?? null;
  const contacts = inSlotOrder(setup.contacts).map((contact) => ({
    s: contact.slotIndex,
    n: contact.name,
    p: contact.phoneE164,
  }));

  const payload: TransferPayload = { v: 1, lockMode, pageCount, voiceConfirm, sosSlot, contacts };
  const secondContact = secondContactOf(setup);
  return secondContact ? { ...payload, secondSlot: secondContact.slotIndex } : payload;
}

export function setupFrom(plan: SetupPlan, stamp: Stamp): Setup {
  const { payload, password, defaultRegion, language, photoFileBySlot } = plan;
  const contacts = payload.contacts.map(({ s: slotIndex, n: name, p: phoneE164 }) => {
    const photoUri = photoFileBySlot.get(slotIndex) ?? null;
    return createContact({ slotIndex, name, phoneE164, photoUri, deviceContactId: null }, stamp);
  });

  function idInSlot(slotIndex: number | null | undefined): string | null {
    return contacts.find((contact) => contact.slotIndex === slotIndex)?.id ?? null;
  }

  return {
    contacts,
    settings: {
      ...password,
      ...NO_LOCKOUT,
      lockMode: payload.lockMode,
      pageCount: payload.pageCount,
      voiceConfirm: payload.voiceConfirm,
      sosContactId: idInSlot(payload.sosSlot),
      secondContactId: idInSlot(payload.secondSlot),
      defaultRegion,
      language,
    },
  };
}
