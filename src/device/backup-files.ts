export interface PickedFile {
  /** In bytes, known before the file is read. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface BackupFiles {
  /** Opens the system's share sheet, which does not tell whether the file went anywhere. */
  share(fileName: string, bytes: Uint8Array): Promise<void>;
  saveToFolder(fileName: string, bytes: Uint8Array): Promise<'saved' | 'cancelled'>;
  /** Takes a file of any name and type. Null when none was chosen. */
  pick(): Promise<PickedFile | null>;
}
