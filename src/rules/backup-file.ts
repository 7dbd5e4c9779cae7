import { strFromU8, strToU8, zipSync } from 'fflate';
import Joi from 'joi';

import { checksumOf } from './checksum';
import { MAX_PAYLOAD_BYTES, readPayloadJson, writePayloadJson } from './payload-json';
import { readJson } from './read-json';
import { accept, refuse, type Result } from './result';
import type { TransferPayload } from './setup';
import { unzipFiles } from './unzip';

export const MAX_BACKUP_MEGABYTES = 25;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export interface Backup {
  payload: TransferPayload;
  defaultRegion: string;
  language: string | null;
  /** By slot. */
  photos: Map<number, Uint8Array>;
}

export type BackupCause = 'too_large' | 'foreign' | 'damaged' | 'newer';

type Files = Map<string, Uint8Array>;

const FORMAT = 1;

/** Every name starts with this, so the first bytes of a cut-off backup still say whose it is. */
const NAME_PREFIX = 'simple-phone-';
const MANIFEST_NAME = `${NAME_PREFIX}backup.json`;
const SETUP_NAME = `${NAME_PREFIX}setup.json`;
const LOCALE_NAME = `${NAME_PREFIX}locale.json`;

/** A zip holds no date before 1980, and the clock of a phone out of a drawer can say 1970. */
const ENTRY_DATE = new Date(2000, 0, 1);

const ZIP_SIGNATURE = 'PK\x03\x04';
const ZIP_HEADER_BYTES = 30;

/** Enough to get past the folder entries that a desktop puts first. */
const OPENING_BYTES = 4096;

const formatSchema = Joi.object<{ format: number }>({ format: Joi.number().integer() });

const manifestSchema = Joi.object<{ format: number; checksums: Record<string, string> }>({
  format: Joi.valid(FORMAT),
  checksums: Joi.object().pattern(Joi.string(), Joi.string()),
});

const localeSchema = Joi.object<Pick<Backup, 'defaultRegion' | 'language'>>({
  defaultRegion: Joi.string().pattern(/^[A-Z]{2}$/),
  language: Joi.string()
    .pattern(/^[A-Za-z0-9-]{2,35}$/)
    .allow(null),
});

export function writeBackupFile({ payload, defaultRegion, language, photos }: Backup): Uint8Array {
  const files: Record<string, Uint8Array> = {
    [SETUP_NAME]: strToU8(writePayloadJson(payload)),
    [LOCALE_NAME]: strToU8(JSON.stringify({ defaultRegion, language })),
  };
  for (const [slot, photo] of photos) files[photoNameOf(slot)] = photo;

  // A zip has checksums of its own, but fflate neither checks them nor gives them out.
  const checksums: Record<string, string> = {};
  for (const [name, bytes] of Object.entries(files)) checksums[name] = checksumOf(bytes);
  const manifest = strToU8(JSON.stringify({ format: FORMAT, checksums }));

  // JPEGs do not shrink, so compressing would only cost time.
  return zipSync({ [MANIFEST_NAME]: manifest, ...files }, { level: 0, mtime: ENTRY_DATE });
}

export function readBackupFile(bytes: Uint8Array): Result<Backup, BackupCause> {
  if (bytes.length > MAX_BACKUP_BYTES) return refuse('too_large');

  const unzipped = unzipFiles(bytes, NAME_PREFIX, MAX_BACKUP_BYTES);
  if (!unzipped.ok && unzipped.cause === 'too_large') return refuse('too_large');
  if (!unzipped.ok || !unzipped.value.has(MANIFEST_NAME)) {
    return refuse(startsLikeBackup(bytes) ? 'damaged' : 'foreign');
  }
  if (isNewer(unzipped.value)) return refuse('newer');

  const files = checkedFiles(unzipped.value);
  const backup = files && backupIn(files);
  return backup ? accept(backup) : refuse('damaged');
}

function startsLikeBackup(bytes: Uint8Array): boolean {
  const opening = String.fromCharCode(...bytes.subarray(0, OPENING_BYTES));
  const endsBeforeFirstName = opening.length < ZIP_HEADER_BYTES + NAME_PREFIX.length;
  return (
    opening.startsWith(ZIP_SIGNATURE) && (endsBeforeFirstName || opening.includes(NAME_PREFIX))
  );
}

function isNewer(files: Files): boolean {
  const manifest = readJson(textOf(files, MANIFEST_NAME), formatSchema);
  return manifest !== undefined && manifest.format > FORMAT;
}

/** The files that the manifest lists, or undefined if one of them is missing or changed. */
function checkedFiles(files: Files): Files | undefined {
  const manifest = readJson(textOf(files, MANIFEST_NAME), manifestSchema);
  if (!manifest) return undefined;

  const checked: Files = new Map();
  for (const [name, checksum] of Object.entries(manifest.checksums)) {
    const bytes = files.get(name);
    if (!bytes || checksumOf(bytes) !== checksum) return undefined;
    checked.set(name, bytes);
  }
  return checked;
}

function backupIn(files: Files): Backup | undefined {
  const payload = readPayloadJson(textOf(files, SETUP_NAME));
  const locale = readJson(textOf(files, LOCALE_NAME), localeSchema);
  if (!payload || !locale) return undefined;

  const photos = new Map<number, Uint8Array>();
  for (const { s: slot } of payload.contacts) {
    const photo = files.get(photoNameOf(slot));
    if (photo) photos.set(slot, photo);
  }
  return { payload, ...locale, photos };
}

/** Empty for a file that is missing, or too long to be worth parsing. */
function textOf(files: Files, name: string): string {
  const bytes = files.get(name);
  return bytes && bytes.length <= MAX_PAYLOAD_BYTES ? strFromU8(bytes) : '';
}

function photoNameOf(slot: number): string {
  return `${NAME_PREFIX}photo-${slot}.jpg`;
}
