import { createMMKV } from 'react-native-mmkv';

import { RealStorage } from '../../src/device/real/storage';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

const openFile = jest.mocked(createMMKV);

beforeEach(() => openFile.mockClear());

test('what was written reads back', () => {
  const storage = new RealStorage();

  storage.write('setup', 'Mum');

  expect(storage.read('setup')).toBe('Mum');
});

test('a removed text reads as null', () => {
  const storage = new RealStorage();
  storage.write('draft', 'Mum');

  storage.remove('draft');

  expect(storage.read('draft')).toBeNull();
});

test('the setup and the log are in different files', () => {
  const storage = new RealStorage();

  storage.write('setup', 'Mum');
  storage.write('log', 'Called Mum');

  expect(openFile.mock.calls.map(([options]) => options?.id)).toEqual(['setup', 'log']);
});

test('a damaged file is recovered, not discarded', () => {
  new RealStorage().read('setup');

  expect(openFile).toHaveBeenCalledWith(
    expect.objectContaining({ recoveryStrategy: 'recover-on-error' }),
  );
});

test('a text is never alone in its file, where MMKV would overwrite it in place', () => {
  new RealStorage().write('setup', 'Mum');

  const file = openFile.mock.results[0].value;
  expect(file.getAllKeys()).toHaveLength(2);
});

test('a file that cannot be opened fails that read alone', () => {
  openFile.mockImplementationOnce(() => {
    throw new Error('Failed to create MMKV instance!');
  });
  const storage = new RealStorage();

  expect(() => storage.read('setup')).toThrow();
  expect(() => storage.read('setup')).not.toThrow();
});
