import type { PhotoFiles, PhotoPicker, PhotoSource } from '../../src/device/photos';
import type { FakeLifecycle } from './fake-lifecycle';

export class FakePhotoPicker implements PhotoPicker {
  isCancelled = false;
  pending: string | null = null;

  constructor(private readonly lifecycle: FakeLifecycle) {}

  /** Like Android, it reports the picker as leaving the app. */
  async pick(source: PhotoSource): Promise<string | null> {
    this.lifecycle.leave();
    this.lifecycle.comeBack();
    return this.isCancelled ? null : `picture from the ${source}`;
  }

  async pendingPhoto(): Promise<string | null> {
    return this.pending;
  }
}

/** An imported file holds the address that it came from, so a test can tell pictures apart. */
export class FakePhotoFiles implements PhotoFiles {
  readonly files = new Map<string, Uint8Array>();
  readonly unreadableSources = new Set<string>();
  isFull = false;
  private filesWritten = 0;

  async importSquare(sourceUri: string): Promise<string> {
    if (this.unreadableSources.has(sourceUri)) throw new Error('Not a picture');
    return this.write(new TextEncoder().encode(sourceUri));
  }

  async write(bytes: Uint8Array): Promise<string> {
    if (this.isFull) throw new Error('The disk is full');
    this.filesWritten += 1;
    const fileName = `photo-${this.filesWritten}.jpg`;
    this.files.set(fileName, bytes);
    return fileName;
  }

  async read(fileName: string): Promise<Uint8Array | null> {
    return this.files.get(fileName) ?? null;
  }

  uriOf(fileName: string): string {
    return `file:///photos/${fileName}`;
  }

  list(): string[] {
    return [...this.files.keys()];
  }

  remove(fileName: string): void {
    this.files.delete(fileName);
  }
}
