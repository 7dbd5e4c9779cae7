import type { Result } from './result';
import { LOCK_MODES, MAX_PAGES, type Contact, type Settings, type Setup } from './setup';
import { lastFilledSlot, pageOf } from './slots';
import {
  hasFields,
  isFlag,
  isListOf,
  isOneOf,
  isText,
  isTime,
  isWholeNumber,
  orNull,
  readDocument,
  writeDocument,
  type StoredCause,
} from './stored-document';

const VERSION = 1;

const isContact = hasFields<Contact>({
  id: isText,
  slotIndex: isWholeNumber(0),
  name: isText,
  phoneE164: isText,
  photoUri: orNull(isText),
  deviceContactId: orNull(isText),
  createdAt: isText,
  updatedAt: isText,
  lockedAt: orNull(isText),
});

const isSettings = hasFields<Settings>({
  passwordHash: isText,
  salt: isText,
  hashRounds: isWholeNumber(1),
  lockMode: isOneOf(LOCK_MODES),
  sosContactId: orNull(isText),
  secondContactId: orNull(isText),
  voiceConfirm: isFlag,
  pageCount: isWholeNumber(1, MAX_PAGES),
  failedUnlocks: isWholeNumber(0),
  unlockBlockedUntil: orNull(isTime),
  unlockBlockedSeconds: isWholeNumber(0),
  defaultRegion: isText,
  language: orNull(isText),
});

const hasSetupFields = hasFields<Setup>({ settings: isSettings, contacts: isListOf(isContact) });

function isSoundSetup(content: unknown): content is Setup {
  if (!hasSetupFields(content)) return false;
  const { contacts, settings } = content;
  const slots = new Set(contacts.map((contact) => contact.slotIndex));
  return slots.size === contacts.length && pageOf(lastFilledSlot(contacts)) <= settings.pageCount;
}

export function readStoredSetup(text: string): Result<Setup, StoredCause> {
  return readDocument(text, VERSION, isSoundSetup);
}

export function writeStoredSetup(setup: Setup): string {
  return writeDocument(VERSION, setup);
}
