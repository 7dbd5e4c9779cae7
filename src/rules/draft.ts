import { canChangeSlot } from './lock';
import { readPhoneNumber, type NumberCause } from './phone-number';
import { accept, type Result } from './result';
import type { Setup } from './setup';
import { contactInSlot, contactWithId } from './slots';
import {
  hasFields,
  isFlag,
  isText,
  isWholeNumber,
  orNull,
  readDocument,
  writeDocument,
} from './stored-document';
import { formatPhoneNumber } from './stored-number';

const VERSION = 1;

export interface DraftFields {
  name: string;
  number: string;
  photoUri: string | null;
  deviceContactId: string | null;
}

/** What the Contact Editor holds before Save, exactly as it was typed. */
export interface Draft extends DraftFields {
  slotIndex: number;
  /** Null for a new contact. */
  contactId: string | null;
  /** A caretaker's draft is shown only after the password. */
  isCaretakers: boolean;
  /** The same digits are somebody else's number in another country. */
  region: string;
}

export function startDraft(setup: Setup, slotIndex: number, isUnlocked: boolean): Draft {
  const { lockMode, defaultRegion } = setup.settings;
  const contact = contactInSlot(setup.contacts, slotIndex);
  return {
    slotIndex,
    contactId: contact?.id ?? null,
    isCaretakers: isUnlocked || !canChangeSlot(lockMode, contact ? 'filled' : 'empty'),
    region: defaultRegion,
    name: contact?.name ?? '',
    number: contact ? formatPhoneNumber(contact.phoneE164, defaultRegion) : '',
    photoUri: contact?.photoUri ?? null,
    deviceContactId: contact?.deviceContactId ?? null,
  };
}

export function isSameEdit(first: Draft, second: Draft): boolean {
  return (
    first.slotIndex === second.slotIndex &&
    first.contactId === second.contactId &&
    first.isCaretakers === second.isCaretakers &&
    first.region === second.region
  );
}

export function hasChanges(draft: Draft, setup: Setup): boolean {
  const start = startDraft(setup, draft.slotIndex, draft.isCaretakers);
  return (
    draft.name !== start.name || draft.number !== start.number || draft.photoUri !== start.photoUri
  );
}

/** An untouched number stays as it is: it may have come from a phone that knows newer ranges. */
export function readDraftNumber(draft: Draft, setup: Setup): Result<string, NumberCause> {
  const { defaultRegion } = setup.settings;
  const saved = contactWithId(setup.contacts, draft.contactId)?.phoneE164;
  if (saved && draft.number === formatPhoneNumber(saved, defaultRegion)) return accept(saved);
  return readPhoneNumber(draft.number, defaultRegion);
}

const isDraft = hasFields<Draft>({
  slotIndex: isWholeNumber(0),
  contactId: orNull(isText),
  isCaretakers: isFlag,
  region: isText,
  name: isText,
  number: isText,
  photoUri: orNull(isText),
  deviceContactId: orNull(isText),
});

export function readStoredDraft(text: string): Draft | null {
  const draft = readDocument(text, VERSION, isDraft);
  return draft.ok ? draft.value : null;
}

export function writeStoredDraft(draft: Draft): string {
  return writeDocument(VERSION, draft);
}
