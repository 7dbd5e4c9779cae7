import type { Display, Haptics, ScreenReader, Voice } from '../../src/device/feedback';

export class FakeVoice implements Voice {
  readonly spoken: string[] = [];
  lastLanguage: string | null = null;
  hasEngine = true;
  speakingMs = 1000;
  private endSpeech: (() => void) | null = null;

  get isSpeaking(): boolean {
    return this.endSpeech !== null;
  }

  async canSpeak(): Promise<boolean> {
    return this.hasEngine;
  }

  async speak(text: string, language: string): Promise<void> {
    if (!this.hasEngine) throw new Error('No speech engine');
    this.endSpeech?.();
    this.spoken.push(text);
    this.lastLanguage = language;
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.endSpeech?.(), this.speakingMs);
      this.endSpeech = () => {
        clearTimeout(timer);
        this.endSpeech = null;
        resolve();
      };
    });
  }

  stop(): void {
    this.endSpeech?.();
  }
}

export class FakeScreenReader implements ScreenReader {
  readonly announced: string[] = [];
  isRunning = false;

  isOn(): boolean {
    return this.isRunning;
  }

  announce(text: string): void {
    this.announced.push(text);
  }
}

export class FakeHaptics implements Haptics {
  presses = 0;
  ticks = 0;

  press(): void {
    this.presses += 1;
  }

  tick(): void {
    this.ticks += 1;
  }
}

export class FakeDisplay implements Display {
  private holds = 0;

  get isKeptAwake(): boolean {
    return this.holds > 0;
  }

  keepAwake(): () => void {
    this.holds += 1;
    return () => {
      this.holds -= 1;
    };
  }
}
