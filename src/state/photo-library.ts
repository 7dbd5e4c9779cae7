import type { PhotoFiles } from '../device/photos';
import { bestEffort, withDeadline } from '../device/best-effort';
import type { SetupStore } from './setup-store';

/** Keeps a photo file for exactly as long as a contact or the editor's draft uses it. */
export class PhotoLibrary {
  constructor(
    private readonly files: PhotoFiles,
    private readonly setupStore: SetupStore,
  ) {}

  async add(sourceUri: string): Promise<string> {
    return withDeadline(this.files.importSquare(sourceUri));
  }

  uriOf(fileName: string | null): string | null {
    if (fileName === null) return null;
    return bestEffort(() => this.files.uriOf(fileName)) ?? null;
  }

  /** Deletes those of the files that no saved contact uses. */
  discardUnused(fileNames: (string | null)[]): void {
    const used = new Set(this.setupStore.setup?.contacts.map((contact) => contact.photoUri));
    for (const fileName of fileNames) {
      if (fileName !== null && !used.has(fileName)) bestEffort(() => this.files.remove(fileName));
    }
  }

  /** Deletes what a killed app left behind, unless it may belong to a setup that cannot be read. */
  discardLeftovers(draftPhoto: string | null): void {
    bestEffort(() => {
      if (!this.setupStore.setup || this.setupStore.hasSetupSetAside()) return;
      this.discardUnused(this.files.list().filter((fileName) => fileName !== draftPhoto));
    });
  }
}
