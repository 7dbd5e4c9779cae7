import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { Storage } from '../storage';

const TEXT_ENTRY = 'text';
const SECOND_ENTRY = 'keep-appending';

/** Each key has a file of its own, so that damage to the busy log cannot reach the setup. */
export class RealStorage implements Storage {
  private readonly openFiles = new Map<string, MMKV>();

  read(key: string): string | null {
    return this.fileOf(key).getString(TEXT_ENTRY) ?? null;
  }

  write(key: string, text: string): void {
    const file = this.fileOf(key);
    // MMKV overwrites a file's only entry in place. Beside a second entry it appends instead, and
    // the old text outlives a write that a flat battery cuts short.
    if (!file.contains(SECOND_ENTRY)) {
      file.set(SECOND_ENTRY, true);
    }
    file.set(TEXT_ENTRY, text);
  }

  remove(key: string): void {
    this.fileOf(key).remove(TEXT_ENTRY);
  }

  private fileOf(key: string): MMKV {
    let file = this.openFiles.get(key);
    if (file === undefined) {
      // By default MMKV discards a damaged file.
      file = createMMKV({ id: key, recoveryStrategy: 'recover-on-error' });
      this.openFiles.set(key, file);
    }
    return file;
  }
}
