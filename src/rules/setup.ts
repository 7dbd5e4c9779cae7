export const LOCK_MODES = ['full', 'smart', 'off'] as const;
export type LockMode = (typeof LOCK_MODES)[number];

export const SLOTS_PER_PAGE = 10;
export const MAX_PAGES = 5;

/** What a person types or picks for a contact. */
export interface ContactDetails {
  name: string;
  /** E.164, or a short number as it is. Pauses and an extension may follow. */
  phoneE164: string;
  /** A file name in the app's photo folder. */
  photoUri: string | null;
  deviceContactId: string | null;
}

export interface Contact extends ContactDetails {
  id: string;
  slotIndex: number;
  createdAt: string;
  updatedAt: string;
  lockedAt: string | null;
}

export interface StoredPassword {
  passwordHash: string;
  salt: string;
  hashRounds: number;
}

export interface Lockout {
  failedUnlocks: number;
  unlockBlockedUntil: string | null;
  /** Counted down beside the end time, so that setting the clock back adds nothing. */
  unlockBlockedSeconds: number;
}

export interface Preferences {
  lockMode: LockMode;
  sosContactId: string | null;
  /** Offered by "Still need help?". Never the SOS contact. */
  secondContactId: string | null;
  voiceConfirm: boolean;
  defaultRegion: string;
  /** Null follows the phone. */
  language: string | null;
}

export interface Settings extends Preferences, StoredPassword, Lockout {
  pageCount: number;
}

export interface Setup {
  settings: Settings;
  contacts: Contact[];
}

/** The part of a setup that travels to another phone, under the keys of the setup code. */
export interface TransferPayload {
  v: 1;
  lockMode: LockMode;
  pageCount: number;
  voiceConfirm: boolean;
  sosSlot: number | null;
  /** The second person's slot. Left out when there is none. */
  secondSlot?: number;
  /** Slot, name and phone number. */
  contacts: { s: number; n: string; p: string }[];
}
