import { MAX_PAGES, SLOTS_PER_PAGE, type Contact, type Setup } from './setup';

const MAX_CONTACTS = MAX_PAGES * SLOTS_PER_PAGE;

export function range(start: number, length: number): number[] {
  return Array.from({ length }, (_, offset) => start + offset);
}

/** Pages count from 1, as people say them. Slot indexes count from 0. */
export function pageOf(slotIndex: number): number {
  return Math.floor(slotIndex / SLOTS_PER_PAGE) + 1;
}

export function slotsOfPage(page: number): number[] {
  return range((page - 1) * SLOTS_PER_PAGE, SLOTS_PER_PAGE);
}

export function contactInSlot(contacts: Contact[], slotIndex: number): Contact | undefined {
  return contacts.find((contact) => contact.slotIndex === slotIndex);
}

export function contactWithId(contacts: Contact[], id: string | null): Contact | undefined {
  return contacts.find((contact) => contact.id === id);
}

export function sosContactOf({ contacts, settings }: Setup): Contact | undefined {
  return contactWithId(contacts, settings.sosContactId);
}

export function secondContactOf({ contacts, settings }: Setup): Contact | undefined {
  return contactWithId(contacts, settings.secondContactId);
}

/** Includes the slots of pages that could still be added. */
export function freeSlots(contacts: Contact[]): number[] {
  const filled = new Set(contacts.map((contact) => contact.slotIndex));
  return range(0, MAX_CONTACTS).filter((slotIndex) => !filled.has(slotIndex));
}

export function lastFilledSlot(contacts: Contact[]): number {
  return Math.max(0, ...contacts.map((contact) => contact.slotIndex));
}

export function inSlotOrder(contacts: Contact[]): Contact[] {
  return [...contacts].sort((first, second) => first.slotIndex - second.slotIndex);
}
