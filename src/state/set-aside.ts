import type { Storage } from '../device/storage';

function asideKey(key: string, copy: number): string {
  return `${key}.set-aside.${copy}`;
}

/** Moves an unreadable document to a key of its own. If that throws, the document stays put. */
export function setAside(storage: Storage, key: string): void {
  const text = storage.read(key) ?? '';
  let copy = 1;
  while (storage.read(asideKey(key, copy)) !== null) copy += 1;
  storage.write(asideKey(key, copy), text);
  storage.remove(key);
}

export function hasSetAside(storage: Storage, key: string): boolean {
  return storage.read(asideKey(key, 1)) !== null;
}
