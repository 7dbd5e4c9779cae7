import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { StoredPassword } from './setup';

export const MIN_PASSWORD_LENGTH = 4;
export const MAX_PASSWORD_LENGTH = 8;

// Hashing holds up every press, SOS included, and no count protects four digits from someone who
// can read the app's files. The lockout is the defence.
const HASH_ROUNDS = 500;

export function hashPassword(password: string, salt: string): StoredPassword {
  return { passwordHash: hash(password, salt, HASH_ROUNDS), salt, hashRounds: HASH_ROUNDS };
}

export function isRightPassword(password: string, stored: StoredPassword): boolean {
  return hash(password, stored.salt, stored.hashRounds) === stored.passwordHash;
}

function hash(password: string, salt: string, rounds: number): string {
  return bytesToHex(pbkdf2(sha256, password, salt, { c: rounds, dkLen: 32 }));
}
