import { Linking } from 'react-native';

import { AndroidSettings } from '../../src/device/real/system-settings';
import { fail, fakeAndroidPhone } from './fake-android-phone';

test('a page of the settings opens directly', async () => {
  const openSettings = jest.fn();

  await new AndroidSettings(fakeAndroidPhone({ openSettings })).open('sound');

  expect(openSettings.mock.calls).toEqual([['android.settings.SOUND_SETTINGS']]);
});

test('a page that the phone lacks leads to the first page', async () => {
  const openSettings = jest.fn().mockImplementationOnce(fail);

  await new AndroidSettings(fakeAndroidPhone({ openSettings })).open('speech');

  expect(openSettings).toHaveBeenLastCalledWith('android.settings.SETTINGS');
});

test("the app's own page opens through React Native", async () => {
  await new AndroidSettings(fakeAndroidPhone()).open('app');

  expect(Linking.openSettings).toHaveBeenCalled();
});
