import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';

import { photoPicker } from '../../src/device/real/photo-picker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(async () => ({ canceled: false, assets: [{ uri: 'camera.jpg' }] })),
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [{ uri: 'gallery.jpg' }] }),
}));

const pendingResult = getPendingResultAsync as jest.Mock;

test.each(['camera', 'gallery'] as const)('a picture comes from the %s', async (source) => {
  expect(await photoPicker.pick(source)).toBe(`${source}.jpg`);
});

test('cancelling gives no picture', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await photoPicker.pick('camera')).toBeNull();
});

test('copies left by earlier picks do not pile up', async () => {
  const leftover = new File(Paths.cache, 'ImagePicker', 'cropped.jpg');
  leftover.create({ intermediates: true });

  await photoPicker.pick('gallery');

  expect(leftover.exists).toBe(false);
});

test('a picture taken while the app was killed is collected', async () => {
  pendingResult.mockResolvedValue({ canceled: false, assets: [{ uri: 'pending.jpg' }] });

  expect(await photoPicker.pendingPhoto()).toBe('pending.jpg');
});

test.each([null, { code: 'ERR_FAILED' }])(
  'a pending result of %j is no picture',
  async (result) => {
    pendingResult.mockResolvedValue(result);

    expect(await photoPicker.pendingPhoto()).toBeNull();
  },
);
