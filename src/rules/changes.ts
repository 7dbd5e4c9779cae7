import { accept, refuse, type Result } from './result';
import type {
  Contact,
  ContactDetails,
  Preferences,
  Settings,
  Setup,
  StoredPassword,
} from './setup';
import { contactWithId, freeSlots, lastFilledSlot, pageOf } from './slots';

export interface NewContact extends ContactDetails {
  slotIndex: number;
}

export type Change =
  | { type: 'addContacts'; contacts: NewContact[] }
  | { type: 'editContact'; id: string; details: ContactDetails }
  | { type: 'moveContact'; id: string; slotIndex: number }
  | { type: 'deleteContact'; id: string }
  | { type: 'setPageCount'; pageCount: number }
  | { type: 'setPreferences'; preferences: Partial<Preferences> }
  | { type: 'setPassword'; password: StoredPassword };

export type ChangeCause = 'no_free_slot' | 'unknown_contact' | 'page_in_use';

/** The time of a change, and a source of ids for what it creates. */
export interface Stamp {
  now: string;
  newId: () => string;
}

type Changed = Result<Setup, ChangeCause>;

export function applyChange(setup: Setup, change: Change, stamp: Stamp): Changed {
  switch (change.type) {
    case 'addContacts':
      return addContacts(setup, change.contacts, stamp);
    case 'editContact':
      return editContact(setup, change.id, change.details, stamp);
    case 'moveContact':
      return moveContact(setup, change.id, change.slotIndex, stamp);
    case 'deleteContact':
      return accept(deleteContact(setup, change.id));
    case 'setPageCount':
      return setPageCount(setup, change.pageCount);
    case 'setPreferences':
      return accept(setPreferences(setup, change.preferences));
    case 'setPassword':
      return accept(withSettings(setup, change.password));
  }
}

export function withSettings(setup: Setup, changed: Partial<Settings>): Setup {
  return { ...setup, settings: { ...setup.settings, ...changed } };
}

export function createContact(contact: NewContact, { now, newId }: Stamp): Contact {
  return { ...contact, id: newId(), createdAt: now, updatedAt: now, lockedAt: null };
}

function addContacts(setup: Setup, added: NewContact[], stamp: Stamp): Changed {
  const free = new Set(freeSlots(setup.contacts));
  for (const { slotIndex } of added) {
    if (!free.has(slotIndex)) return refuse('no_free_slot');
    free.delete(slotIndex);
  }

  const contacts = [...setup.contacts, ...added.map((contact) => createContact(contact, stamp))];
  const pageCount = Math.max(setup.settings.pageCount, pageOf(lastFilledSlot(contacts)));
  return accept(withSettings({ ...setup, contacts }, { pageCount }));
}

function editContact(setup: Setup, id: string, details: ContactDetails, { now }: Stamp): Changed {
  if (!contactWithId(setup.contacts, id)) return refuse('unknown_contact');

  const contacts = setup.contacts.map((contact) =>
    contact.id === id ? { ...contact, ...details, updatedAt: now } : contact,
  );
  return accept({ ...setup, contacts });
}

/** Whoever is in the slot takes the mover's old place. */
function moveContact(setup: Setup, id: string, slotIndex: number, { now }: Stamp): Changed {
  const mover = contactWithId(setup.contacts, id);
  if (!mover) return refuse('unknown_contact');
  if (pageOf(slotIndex) > setup.settings.pageCount) return refuse('no_free_slot');

  const contacts = setup.contacts.map((contact) => {
    if (contact === mover) return { ...contact, slotIndex, updatedAt: now };
    if (contact.slotIndex !== slotIndex) return contact;
    return { ...contact, slotIndex: mover.slotIndex, updatedAt: now };
  });
  return accept({ ...setup, contacts });
}

function deleteContact(setup: Setup, id: string): Setup {
  const { sosContactId, secondContactId } = setup.settings;
  return {
    contacts: setup.contacts.filter((contact) => contact.id !== id),
    settings: {
      ...setup.settings,
      sosContactId: sosContactId === id ? null : sosContactId,
      secondContactId: secondContactId === id ? null : secondContactId,
    },
  };
}

function setPageCount(setup: Setup, pageCount: number): Changed {
  if (pageCount < pageOf(lastFilledSlot(setup.contacts))) return refuse('page_in_use');
  return accept(withSettings(setup, { pageCount }));
}

function setPreferences(setup: Setup, preferences: Partial<Preferences>): Setup {
  const changed = withSettings(setup, preferences);
  const { sosContactId, secondContactId } = changed.settings;
  if (secondContactId !== sosContactId) return changed;
  return withSettings(changed, { secondContactId: null });
}
