/** Text to speech. Languages are tags such as `en` or `pt-BR`. */
export interface Voice {
  canSpeak(language: string): Promise<boolean>;
  /** Cuts off earlier words. Resolves when these end or are cut off; rejects if the engine fails. */
  speak(text: string, language: string): Promise<void>;
  stop(): void;
}

/** TalkBack or VoiceOver. */
export interface ScreenReader {
  isOn(): boolean;
  announce(text: string): void;
}

export interface Haptics {
  /** A light tap, for a button. */
  press(): void;
  /** A strong buzz, for a second of the countdown. */
  tick(): void;
}

export interface Display {
  /** Stops the screen from timing out until the returned function is called. */
  keepAwake(): () => void;
}
