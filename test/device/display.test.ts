import { display } from '../../src/device/real/display';

const mockAwakeTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockAwakeTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockAwakeTags.delete(tag),
}));

test('the screen stays awake until the last request ends', () => {
  const endFirst = display.keepAwake();
  const endSecond = display.keepAwake();

  endFirst();
  expect(mockAwakeTags.size).toBe(1);

  endSecond();
  expect(mockAwakeTags.size).toBe(0);
});
