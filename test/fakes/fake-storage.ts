import type { Storage } from '../../src/device/storage';

export class FakeStorage implements Storage {
  readonly texts = new Map<string, string>();
  isFull = false;

  read(key: string): string | null {
    return this.texts.get(key) ?? null;
  }

  write(key: string, text: string): void {
    if (this.isFull) throw new Error('The disk is full');
    this.texts.set(key, text);
  }

  remove(key: string): void {
    this.texts.delete(key);
  }
}
