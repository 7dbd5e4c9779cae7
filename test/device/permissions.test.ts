import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { PermissionsAndroid } from 'react-native';

import { permissions } from '../../src/device/real/permissions';
import { runOnAndroid, runOnIphone } from './fake-platform';

jest.mock('expo-contacts', () => ({}));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const { CALL_PHONE, READ_PHONE_STATE } = PermissionsAndroid.PERMISSIONS;
const callDialog = jest.spyOn(PermissionsAndroid, 'requestMultiple') as jest.Mock;
const cameraPermission = getCameraPermissionsAsync as jest.Mock;
const cameraDialog = requestCameraPermissionsAsync as jest.Mock;

beforeEach(() => jest.clearAllMocks());

test("calls and the phone's state are asked for together", async () => {
  callDialog.mockResolvedValue({ [CALL_PHONE]: 'granted' });

  await permissions.request('call');

  expect(callDialog).toHaveBeenCalledWith([CALL_PHONE, READ_PHONE_STATE]);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['never_ask_again', 'blocked'],
])("Android's %s for calls means %s", async (androidAnswer, answer) => {
  callDialog.mockResolvedValue({ [CALL_PHONE]: androidAnswer, [READ_PHONE_STATE]: 'denied' });

  expect(await permissions.request('call')).toBe(answer);
});

test('an iPhone needs no permission to call', async () => {
  runOnIphone();

  expect(await permissions.request('call')).toBe('granted');
  expect(callDialog).not.toHaveBeenCalled();
});

test('a permission that is already granted raises no dialog', async () => {
  cameraPermission.mockResolvedValue({ granted: true });

  expect(await permissions.request('camera')).toBe('granted');
  expect(cameraDialog).not.toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('a dialog that ends in %j means %s', async (response, answer) => {
  cameraPermission.mockResolvedValue({ granted: false });
  cameraDialog.mockResolvedValue(response);

  expect(await permissions.request('camera')).toBe(answer);
});

test('up to Android 9, the camera is denied while storage is', async () => {
  runOnAndroid({ apiLevel: 28 });
  cameraPermission.mockResolvedValue({ granted: true });
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

  expect(await permissions.request('camera')).toBe('denied');
});
