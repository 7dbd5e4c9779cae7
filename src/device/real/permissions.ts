import type { PermissionResponse } from 'expo';
import {
  getPermissionsAsync as getContactsPermissionsAsync,
  requestPermissionsAsync as requestContactsPermissionsAsync,
} from 'expo-contacts';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { PermissionsAndroid, Platform, type PermissionStatus } from 'react-native';

import type { PermissionAnswer, Permissions } from '../permissions';

const ANDROID_10 = 29;

export const permissions: Permissions = {
  async request(permission) {
    switch (permission) {
      case 'call':
        // iOS has no such permission: it asks before each call.
        return Platform.OS === 'android' ? requestAndroidCalls() : 'granted';
      case 'camera':
        return requestCamera();
      case 'contacts':
        return requestIfNeeded(getContactsPermissionsAsync, requestContactsPermissionsAsync);
      case 'microphone':
        return requestIfNeeded(
          () => recognizer.getPermissionsAsync(),
          () => recognizer.requestPermissionsAsync(),
        );
    }
  },
};

/** The two share one dialog, and calls go through without the second. */
async function requestAndroidCalls(): Promise<PermissionAnswer> {
  const { CALL_PHONE, READ_PHONE_STATE } = PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple([CALL_PHONE, READ_PHONE_STATE]);
  return fromAndroid(answers[CALL_PHONE]);
}

/** Up to Android 9, the picker opens the camera only if it may also write to storage. */
async function requestCamera(): Promise<PermissionAnswer> {
  const answer = await requestIfNeeded(getCameraPermissionsAsync, requestCameraPermissionsAsync);
  const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10;
  if (answer !== 'granted' || !needsStorage) return answer;

  const { WRITE_EXTERNAL_STORAGE } = PermissionsAndroid.PERMISSIONS;
  return fromAndroid(await PermissionsAndroid.request(WRITE_EXTERNAL_STORAGE));
}

function fromAndroid(answer: PermissionStatus): PermissionAnswer {
  return answer === 'never_ask_again' ? 'blocked' : answer;
}

async function requestIfNeeded(
  read: () => Promise<PermissionResponse>,
  request: () => Promise<PermissionResponse>,
): Promise<PermissionAnswer> {
  const before = await read();
  const answer = before.granted ? before : await request();
  if (answer.granted) {
    return 'granted';
  }
  return answer.canAskAgain ? 'denied' : 'blocked';
}
