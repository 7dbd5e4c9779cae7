export type DictationSupport = 'available' | 'unsupported' | 'language_missing';

/** Speech recognition that never leaves the phone. Languages are tags such as `en` or `pt-BR`. */
export interface Dictation {
  support(language: string): Promise<DictationSupport>;
  /** Resolves when the speaker pauses or `stop` is called, with '' if nothing was heard. */
  listen(language: string): Promise<string>;
  stop(): void;
}
