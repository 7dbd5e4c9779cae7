import { render, screen } from '@testing-library/react-native';

import { CameraScanner } from '../../src/device/real/scanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

function textOf(scan: { data: string; raw?: string }) {
  const onCode = jest.fn();
  render(<CameraScanner onCode={onCode} onError={jest.fn()} />);
  screen.root.props.onBarcodeScanned(scan);
  return onCode.mock.lastCall[0];
}

test("Android's exact text is taken, not the one tidied for display", () => {
  expect(textOf({ data: 'tidied', raw: 'exact' })).toBe('exact');
});

test("an iPhone's only text is taken", () => {
  expect(textOf({ data: 'exact' })).toBe('exact');
});
