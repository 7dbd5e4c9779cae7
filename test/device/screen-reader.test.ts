import { AccessibilityInfo } from 'react-native';

import { RealScreenReader } from '../../src/device/real/screen-reader';

async function startWith({ isOn }: { isOn: boolean }) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isOn);
  return new RealScreenReader();
}

test('a screen reader that is already on is noticed', async () => {
  const screenReader = await startWith({ isOn: true });

  expect(screenReader.isOn()).toBe(true);
});

test('a screen reader that is turned on later is noticed', async () => {
  const screenReader = await startWith({ isOn: false });
  const [, reportChange] = (AccessibilityInfo.addEventListener as jest.Mock).mock.lastCall;

  reportChange(true);

  expect(screenReader.isOn()).toBe(true);
});
