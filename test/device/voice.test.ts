import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';

import { RealVoice } from '../../src/device/real/voice';
import { runOnIphone } from './fake-platform';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

function lastUtterance() {
  const [, options] = (speak as jest.Mock).mock.lastCall;
  return options;
}

function canSpeak(language: string, { voices }: { voices: string[] }) {
  const installed = voices.map((tag) => ({ language: tag }) as Voice);
  jest.mocked(getAvailableVoicesAsync).mockResolvedValue(installed);
  const answer = new RealVoice().canSpeak(language);
  lastUtterance().onDone();
  return answer;
}

test.each(['onDone', 'onStopped'])('speaking ends when the engine calls %s', async (callback) => {
  const speaking = new RealVoice().speak('Calling Mum', 'en');

  lastUtterance()[callback]();

  await expect(speaking).resolves.toBeUndefined();
});

test('speaking fails when the engine does', async () => {
  const speaking = new RealVoice().speak('Calling Mum', 'en');

  lastUtterance().onError(new Error('No engine'));

  await expect(speaking).rejects.toThrow('No engine');
});

test('new words cut off earlier ones', () => {
  new RealVoice().speak('SOS cancelled', 'en');

  expect(stop).toHaveBeenCalled();
});

test('words that start after a stop are cut off too', () => {
  const voice = new RealVoice();
  voice.speak('Calling Mum', 'en');
  voice.stop();
  jest.mocked(stop).mockClear();

  lastUtterance().onStart();

  expect(stop).toHaveBeenCalled();
});

test('a stop does not cut off the next words', () => {
  const voice = new RealVoice();
  voice.stop();
  voice.speak('SOS cancelled', 'en');
  jest.mocked(stop).mockClear();

  lastUtterance().onStart();

  expect(stop).not.toHaveBeenCalled();
});

test('Android is given the language without its country', () => {
  new RealVoice().speak('Ligando', 'pt-BR');

  expect(lastUtterance().language).toBe('pt');
});

test.each([
  ['pt-BR', 'pt-BR'],
  ['zh-Hans', 'zh-CN'],
])('an iPhone speaks %s with its %s voice', (language, voice) => {
  runOnIphone();

  new RealVoice().speak('…', language);

  expect(lastUtterance().language).toBe(voice);
});

test('a voice from any country can speak its language', async () => {
  expect(await canSpeak('en', { voices: ['de-DE', 'en-GB'] })).toBe(true);
});

test('a Mandarin voice can speak Chinese', async () => {
  expect(await canSpeak('zh-Hans', { voices: ['cmn-CN'] })).toBe(true);
});

test('a language with no voice cannot be spoken', async () => {
  expect(await canSpeak('uk', { voices: ['en-GB'] })).toBe(false);
});

test("Android's engine is not asked for voices while it is starting", async () => {
  new RealVoice().canSpeak('en');
  await Promise.resolve();

  expect(getAvailableVoicesAsync).not.toHaveBeenCalled();
});
