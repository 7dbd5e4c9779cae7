import { FakePhone } from '../fakes/fake-phone';
import { control, createPassword, enterPassword, expectText, launch, press } from '../support/app';
import { iPhoneWith, storedSetup } from '../support/phone';

async function startFirstRun(phone = new FakePhone()) {
  await launch(phone);
  await press('Set up this phone');
  return phone;
}

test('First Run warns that a forgotten password costs the setup, and that a backup helps', async () => {
  await startFirstRun();

  expectText(/clear the app’s data.*A backup brings the setup back/);
});

test('a password of three digits is refused', async () => {
  await startFirstRun();

  await enterPassword('123', 'Next');

  expectText('That is too short. Use at least 4 digits.');
});

test('the keypad stops at eight digits', async () => {
  await startFirstRun();

  for (const digit of '123456789') await press(digit);

  expect(control('Digits entered: 8')).toBeVisible();
});

test('two different passwords store nothing', async () => {
  const phone = await startFirstRun();

  await enterPassword('1234', 'Next');
  await enterPassword('1235', 'Save');

  expectText('The two passwords differ. Please start again.');
  expect(phone.storage.read('setup')).toBeNull();
});

test('the password itself is stored nowhere', async () => {
  const phone = await startFirstRun();

  await createPassword('90817263');

  expect(storedSetup(phone).settings.passwordHash).toHaveLength(64);
  expect([...phone.storage.texts.values()].join()).not.toContain('90817263');
});

test('a new phone has Full lock, one page and voice confirmation', async () => {
  const phone = await startFirstRun();

  await createPassword('1234');

  expect(storedSetup(phone).settings).toMatchObject({
    lockMode: 'full',
    pageCount: 1,
    voiceConfirm: true,
  });
});

test.each([
  ['the SIM', 'DE', 'GB', 'DE'],
  ['the region when there is no SIM', null, 'GB', 'GB'],
])('the country starts from %s', async (_, sim, phoneRegion, expected) => {
  const phone = new FakePhone();
  Object.assign(phone.locale, { sim, phoneRegion });
  await startFirstRun(phone);

  await createPassword('1234');

  expect(storedSetup(phone).settings.defaultRegion).toBe(expected);
});

test('First Run asks for the call permission', async () => {
  const phone = await startFirstRun();
  await createPassword('1234');

  await press('Allow calls');

  expect(phone.permissions.dialogs).toEqual(['call']);
});

test('a denied call permission still leads to Settings, which offers it again', async () => {
  const phone = await startFirstRun();
  phone.permissions.answer = 'denied';
  await createPassword('1234');

  await press('Allow calls');

  expectText('Calls need an extra tap');
});

test('an iPhone has no call permission, so it goes straight to Settings', async () => {
  const phone = iPhoneWith();
  phone.storage.remove('setup');
  await startFirstRun(phone);

  await createPassword('1234');

  expectText('Ready for calls?');
});

test('a password that cannot be saved says so', async () => {
  const phone = await startFirstRun();
  phone.storage.isFull = true;

  await createPassword('1234');

  expectText(/Could not save/);
});
