export interface Storage {
  read(key: string): string | null;
  /** Stores the whole text, or throws and leaves the old one. */
  write(key: string, text: string): void;
  remove(key: string): void;
}
