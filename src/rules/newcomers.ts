import type { NewContact } from './changes';
import type { DeviceContact, DeviceNumber } from './device-contact';
import { readName, shortenName } from './name';
import { readPhoneNumber, type NumberCause } from './phone-number';
import type { Setup } from './setup';
import { freeSlots } from './slots';

/** A person chosen in the address book, and which of their numbers to call. */
export interface PickedPerson {
  person: DeviceContact;
  number: DeviceNumber;
}

export type Remark =
  | { kind: 'bad_number'; name: string; cause: NumberCause }
  | { kind: 'no_free_slot' | 'no_photo' | 'shortened'; name: string };

/** A person whom the address book does not name goes by their number. */
export function tileNameOf({ person, number }: PickedPerson): {
  name: string;
  wasShortened: boolean;
} {
  const read = readName(person.name);
  if (read.ok) return { name: read.value, wasShortened: false };
  const name = shortenName(person.name) || shortenName(number.text);
  return { name, wasShortened: read.cause === 'too_long' };
}

/** Gives the picks the free slots in order. A bad number leaves out only its own person. */
export function planNewcomers(
  picks: PickedPerson[],
  setup: Setup,
): { newcomers: NewContact[]; remarks: Remark[] } {
  const slots = freeSlots(setup.contacts);
  const newcomers: NewContact[] = [];
  const remarks: Remark[] = [];

  for (const pick of picks) {
    const { name, wasShortened } = tileNameOf(pick);
    const number = readPhoneNumber(pick.number.text, setup.settings.defaultRegion);
    if (!number.ok) {
      remarks.push({ kind: 'bad_number', name, cause: number.cause });
    } else if (newcomers.length === slots.length) {
      remarks.push({ kind: 'no_free_slot', name });
    } else {
      if (wasShortened) remarks.push({ kind: 'shortened', name });
      newcomers.push({
        slotIndex: slots[newcomers.length],
        name,
        phoneE164: number.value,
        photoUri: null,
        deviceContactId: pick.person.id,
      });
    }
  }
  return { newcomers, remarks };
}

export function isAlreadyAdded(person: DeviceContact, { contacts, settings }: Setup): boolean {
  if (contacts.some((contact) => contact.deviceContactId === person.id)) return true;
  return person.numbers.some(({ text }) => {
    const number = readPhoneNumber(text, settings.defaultRegion);
    return number.ok && contacts.some((contact) => contact.phoneE164 === number.value);
  });
}
