import { Contact, ContactField, ContactsSortOrder, type ExistingPhone } from 'expo-contacts';
import { Platform } from 'react-native';

import type { DeviceContact, DeviceNumber } from '../../rules/device-contact';
import type { AddressBook } from '../address-book';

export class RealAddressBook implements AddressBook {
  /** expo-contacts does not tell which of a person's numbers is preferred. */
  constructor(private readonly readPreferredNumberIds: () => Promise<string[]>) {}

  async list(): Promise<DeviceContact[]> {
    const [people, preferredIds] = await Promise.all([
      // Not in pages: on Android each page walks the whole address book again.
      Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES, ContactField.THUMBNAIL], {
        sortOrder: orderOfNames(),
      }),
      this.readPreferredNumberIds().catch(() => []),
    ]);
    const preferred = new Set(preferredIds);

    return people.map((person) => ({
      id: person.id,
      name: person.fullName ?? '',
      numbers: toNumbers(person.phones ?? [], preferred),
      thumbnailUri: person.thumbnail ?? null,
    }));
  }

  async photoOf(deviceContactId: string): Promise<string | null> {
    return new Contact(deviceContactId).getImage();
  }
}

/** On Android, `UserDefault` leaves the list unsorted. */
function orderOfNames(): ContactsSortOrder {
  return Platform.OS === 'android' ? ContactsSortOrder.GivenName : ContactsSortOrder.UserDefault;
}

function toNumbers(phones: ExistingPhone[], preferredIds: Set<string>): DeviceNumber[] {
  return phones
    .map((phone) => ({
      text: phone.number ?? '',
      kind: kindOf(phone.label),
      isPreferred: preferredIds.has(phone.id),
    }))
    .filter((number) => number.text !== '');
}

function kindOf(label: string | undefined): DeviceNumber['kind'] {
  switch (label) {
    case 'mobile':
    case 'iPhone':
      return 'mobile';
    case 'home':
      return 'home';
    case 'work':
    case 'workMobile':
      return 'work';
    default:
      return 'other';
  }
}
