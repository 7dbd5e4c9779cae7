import type { Dictation, DictationSupport } from '../../src/device/dictation';

const LISTENING_MS = 2000;

export class FakeDictation implements Dictation {
  supported: DictationSupport = 'available';
  transcript = 'Aunt Rosa';
  private endListening: (() => void) | null = null;

  get isListening(): boolean {
    return this.endListening !== null;
  }

  async support(): Promise<DictationSupport> {
    return this.supported;
  }

  listen(): Promise<string> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.endListening?.(), LISTENING_MS);
      this.endListening = () => {
        clearTimeout(timer);
        this.endListening = null;
        resolve(this.transcript);
      };
    });
  }

  stop(): void {
    this.endListening?.();
  }
}
