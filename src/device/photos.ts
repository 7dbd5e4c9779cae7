export type PhotoSource = 'camera' | 'gallery';

export interface PhotoPicker {
  /** The temporary address of the chosen picture, or null when none was chosen. */
  pick(source: PhotoSource): Promise<string | null>;
  /** The picture that was being chosen when the system killed the app. */
  pendingPhoto(): Promise<string | null>;
}

/** The app's own photos, known by file name because the folder's path can change. */
export interface PhotoFiles {
  /** Keeps a picture as an upright 512 px square JPEG, and gives its new file name. */
  importSquare(sourceUri: string): Promise<string>;
  /** Keeps the bytes as they are, and gives their new file name. */
  write(bytes: Uint8Array): Promise<string>;
  /** Null when the file is missing. */
  read(fileName: string): Promise<Uint8Array | null>;
  uriOf(fileName: string): string;
  list(): string[];
  remove(fileName: string): void;
}
