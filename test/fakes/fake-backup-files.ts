import type { BackupFiles, PickedFile } from '../../src/device/backup-files';

export class FakeBackupFiles implements BackupFiles {
  readonly saved: { fileName: string; bytes: Uint8Array }[] = [];
  /** What the person will choose in the file picker. */
  chosen: Uint8Array | null = null;

  async share(fileName: string, bytes: Uint8Array): Promise<void> {
    this.saved.push({ fileName, bytes });
  }

  async saveToFolder(fileName: string, bytes: Uint8Array): Promise<'saved' | 'cancelled'> {
    this.saved.push({ fileName, bytes });
    return 'saved';
  }

  async pick(): Promise<PickedFile | null> {
    const bytes = this.chosen;
    return bytes && { size: bytes.length, read: async () => bytes };
  }
}
