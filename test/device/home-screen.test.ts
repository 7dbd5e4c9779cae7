import { AndroidHomeScreen } from '../../src/device/real/home-screen';
import { fakeAndroidPhone } from './fake-android-phone';
import { reportAppStates } from './fake-platform';

test("an offer puts the app on the system's list of home screens, and opens it", async () => {
  const phone = fakeAndroidPhone();

  await new AndroidHomeScreen(phone).offer();
  reportAppStates('background');

  expect(phone.setHomeActivityEnabled).toHaveBeenLastCalledWith(true);
  expect(phone.openSettings).toHaveBeenCalledWith('android.settings.HOME_SETTINGS');
});

test('coming back without choosing the app withdraws the offer', async () => {
  const phone = fakeAndroidPhone({ isHomeScreen: () => false });

  await new AndroidHomeScreen(phone).offer();
  reportAppStates('background', 'active');

  expect(phone.setHomeActivityEnabled).toHaveBeenLastCalledWith(false);
});

test('coming back after choosing the app keeps it as the home screen', async () => {
  const phone = fakeAndroidPhone({ isHomeScreen: () => true });

  await new AndroidHomeScreen(phone).offer();
  reportAppStates('background', 'active');

  expect(phone.setHomeActivityEnabled).toHaveBeenLastCalledWith(true);
});
