export interface DeviceNumber {
  /** As it was typed into the address book. */
  text: string;
  kind: 'mobile' | 'home' | 'work' | 'other';
  isPreferred: boolean;
}

/** A person in the phone's own address book. */
export interface DeviceContact {
  id: string;
  /** May be empty or too long for a tile. */
  name: string;
  numbers: DeviceNumber[];
  thumbnailUri: string | null;
}
