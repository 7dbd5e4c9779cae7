import type { AddressBook } from '../../src/device/address-book';
import type { DeviceContact } from '../../src/rules/device-contact';

export class FakeAddressBook implements AddressBook {
  people: DeviceContact[] = [];

  async list(): Promise<DeviceContact[]> {
    return this.people;
  }

  async photoOf(deviceContactId: string): Promise<string | null> {
    return this.people.find((person) => person.id === deviceContactId)?.thumbnailUri ?? null;
  }
}
