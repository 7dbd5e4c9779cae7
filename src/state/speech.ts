import type { Device } from '../device/device';
import type { Translator } from '../i18n/translator';
import { bestEffort, withDeadline } from '../device/best-effort';
import type { SetupStore } from './setup-store';

/** Gives words to the screen reader or to the app's voice, never to both. Nothing here throws. */
export class Speech {
  constructor(
    private readonly device: Device,
    private readonly translator: Translator,
    private readonly setupStore: SetupStore,
  ) {}

  isVoiceConfirmOn(): boolean {
    return this.setupStore.setup?.settings.voiceConfirm ?? false;
  }

  /** An engine that fails or stays silent is as good as none. */
  async hasVoiceFor(language: string): Promise<boolean> {
    try {
      return await withDeadline(this.device.voice.canSpeak(language));
    } catch {
      return false;
    }
  }

  /** Resolves with true once the app's own voice has finished the words. */
  async say(text: string): Promise<boolean> {
    if (this.isScreenReaderOn()) {
      this.announce(text);
      return false;
    }
    try {
      await this.device.voice.speak(text, this.translator.language);
      return true;
    } catch {
      return false;
    }
  }

  /** For words that the caretaker can silence by turning voice confirmation off. */
  sayIfWanted(text: string): void {
    if (this.isVoiceConfirmOn() || this.isScreenReaderOn()) this.say(text);
  }

  /** For the screen reader alone. */
  announce(text: string): void {
    if (this.isScreenReaderOn()) bestEffort(() => this.device.screenReader.announce(text));
  }

  stop(): void {
    bestEffort(() => this.device.voice.stop());
  }

  private isScreenReaderOn(): boolean {
    return bestEffort(() => this.device.screenReader.isOn()) ?? false;
  }
}
