import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import type { Dictation, DictationSupport } from '../dictation';
import { bestEffort } from '../best-effort';
import { canRecognizeOnDevice, onDeviceLocale } from './dictation-locale';

const SILENCE_ERRORS = ['no-speech', 'speech-timeout'];

export class RealDictation implements Dictation {
  private isStopped = false;

  async support(language: string): Promise<DictationSupport> {
    if (!canRecognizeOnDevice()) {
      return 'unsupported';
    }
    const locale = await onDeviceLocale(language);
    return locale === null ? 'language_missing' : 'available';
  }

  async listen(language: string): Promise<string> {
    this.isStopped = false;
    const locale = canRecognizeOnDevice() ? await onDeviceLocale(language) : null;
    if (locale === null) {
      throw new Error(`The phone cannot recognize "${language}" without a server.`);
    }
    if (this.isStopped) {
      return '';
    }

    try {
      return await this.recognize(locale);
    } finally {
      recognizer.removeAllListeners('result');
      recognizer.removeAllListeners('error');
      recognizer.removeAllListeners('end');
      bestEffort(restorePlaybackVolume);
    }
  }

  stop(): void {
    this.isStopped = true;
    recognizer.stop();
  }

  private recognize(locale: string): Promise<string> {
    return new Promise((resolve, reject) => {
      let heard = '';
      recognizer.addListener('result', ({ results }) => {
        heard = results[0]?.transcript || heard;
      });
      recognizer.addListener('error', ({ error, message }) => {
        // Android may report being stopped as an error.
        if (!this.isStopped && !SILENCE_ERRORS.includes(error)) {
          reject(new Error(message));
        }
      });
      recognizer.addListener('end', () => resolve(heard));

      // Interim results keep the words when listening ends without a final one.
      recognizer.start({ lang: locale, requiresOnDeviceRecognition: true, interimResults: true });
    });
  }
}

/** Listening leaves an iPhone's audio in a mode where the app's voice is very quiet. */
function restorePlaybackVolume(): void {
  recognizer.setCategoryIOS({ category: 'soloAmbient', categoryOptions: [], mode: 'default' });
}
