import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Voice } from '../feedback';
import { baseLanguage, isSameLanguage } from '../../rules/language';

export class RealVoice implements Voice {
  private isStopped = false;

  async canSpeak(language: string): Promise<boolean> {
    if (Platform.OS === 'android') {
      await waitForEngine();
    }
    const voices = await getAvailableVoicesAsync();
    return voices.some((voice) => isSameLanguage(voice.language, language));
  }

  speak(text: string, language: string): Promise<void> {
    return new Promise((resolve, reject) => {
      silenceEngine();
      this.isStopped = false;
      speak(text, {
        language: engineLanguage(language),
        onStart: () => this.silenceIfStopped(),
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    });
  }

  stop(): void {
    this.isStopped = true;
    silenceEngine();
  }

  /** Words that were waiting for Android's engine to start outlive a stop. */
  private silenceIfStopped(): void {
    if (this.isStopped) {
      silenceEngine();
    }
  }
}

function silenceEngine(): void {
  stop().catch(console.warn);
}

/**
 * Says nothing, and waits for the answer. Asked for voices while Android's engine is starting,
 * expo-speech lists them in a callback where a failure would close the app.
 */
function waitForEngine(): Promise<void> {
  return new Promise((resolve) => {
    const onAnswer = (): void => resolve();
    speak(' ', { volume: 0, onDone: onAnswer, onStopped: onAnswer, onError: onAnswer });
  });
}

function engineLanguage(tag: string): string {
  // On Android, expo-speech takes the whole tag for the name of a language.
  if (Platform.OS === 'android') {
    return baseLanguage(tag);
  }
  // iOS names its voices by country, not by script.
  return tag === 'zh-Hans' ? 'zh-CN' : tag;
}
