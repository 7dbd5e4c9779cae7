import type { DeviceContact } from '../rules/device-contact';

export interface AddressBook {
  /** Everyone whom the app may see, in the phone's own order of names. */
  list(): Promise<DeviceContact[]>;
  /** The address of a person's full-size picture. It does not last, so copy the picture. */
  photoOf(deviceContactId: string): Promise<string | null>;
}
