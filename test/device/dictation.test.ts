import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { RealDictation } from '../../src/device/real/dictation';
import { runOnAndroid, runOnIphone } from './fake-platform';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageRegionCode: 'GB', regionCode: 'GB' }],
}));

jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  return { ExpoSpeechRecognitionModule: new EventEmitter() };
});

const recognizer: any = ExpoSpeechRecognitionModule;

beforeEach(() => {
  Object.assign(recognizer, {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ installedLocales: ['de-DE', 'en-AU', 'en-GB'] }),
    start: jest.fn(),
    stop: jest.fn(),
    setCategoryIOS: jest.fn(),
  });
});

function hear(transcript: string) {
  recognizer.emit('result', { results: [{ transcript }] });
}

function failWith(error: string) {
  recognizer.emit('error', { error, message: error });
}

function listenWhile(speak: (dictation: RealDictation) => void) {
  const dictation = new RealDictation();
  recognizer.start.mockImplementation(() => {
    speak(dictation);
    recognizer.emit('end');
  });
  return dictation.listen('en');
}

describe('support', () => {
  test('Android 12 is unsupported, because it may use a server', async () => {
    runOnAndroid({ apiLevel: 32 });

    expect(await new RealDictation().support('en')).toBe('unsupported');
  });

  test('a phone with no recognizer of its own is unsupported', async () => {
    recognizer.supportsOnDeviceRecognition = () => false;

    expect(await new RealDictation().support('en')).toBe('unsupported');
  });

  test('Android 13 takes any installed language', async () => {
    runOnAndroid({ apiLevel: 33 });

    expect(await new RealDictation().support('de')).toBe('available');
  });

  test('a language that is not installed is missing', async () => {
    expect(await new RealDictation().support('ja')).toBe('language_missing');
  });

  test('an iPhone takes its own language only', async () => {
    runOnIphone();

    expect(await new RealDictation().support('en')).toBe('available');
    expect(await new RealDictation().support('de')).toBe('language_missing');
  });
});

describe('listening', () => {
  test("stays on the device, in the phone's own accent", async () => {
    await listenWhile(() => hear('Anna'));

    expect(recognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
    );
  });

  test('never starts in a language that would go to a server', async () => {
    runOnIphone();

    await expect(new RealDictation().listen('de')).rejects.toThrow('without a server');
  });

  test('gives the last words that were heard', async () => {
    const heard = await listenWhile(() => ['Grand', 'Grandpa', ''].forEach(hear));

    expect(heard).toBe('Grandpa');
  });

  test('gives nothing for silence', async () => {
    expect(await listenWhile(() => failWith('no-speech'))).toBe('');
  });

  test('fails when the microphone does', async () => {
    await expect(listenWhile(() => failWith('audio-capture'))).rejects.toThrow('audio-capture');
  });

  test('keeps the words when a stop is reported as an error', async () => {
    const heard = await listenWhile((dictation) => {
      hear('Anna');
      dictation.stop();
      failWith('client');
    });

    expect(heard).toBe('Anna');
  });

  test('does not start after an early stop', async () => {
    const dictation = new RealDictation();

    const heard = dictation.listen('en');
    dictation.stop();

    expect(await heard).toBe('');
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  test("leaves an iPhone's voice as loud as before", async () => {
    runOnIphone();

    await listenWhile(() => hear('Anna'));

    expect(recognizer.setCategoryIOS).toHaveBeenCalledWith(
      expect.objectContaining({ mode: 'default' }),
    );
  });
});
