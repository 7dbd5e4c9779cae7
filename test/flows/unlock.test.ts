import {
  createPassword,
  enterPassword,
  expectHome,
  expectNoText,
  expectText,
  hold,
  launch,
  moveClock,
  openApp,
  openSettings,
  press,
  unlock,
  waitSeconds,
} from '../support/app';
import { PASSWORD } from '../support/phone';

async function tryWrongPassword(times) {
  await hold('Setup');
  for (let tries = 0; tries < times; tries++) await enterPassword('0000', 'Unlock');
}

describe('Unlock', () => {
  test('says that a password is wrong', async () => {
    await openApp();

    await tryWrongPassword(1);

    expectText('Wrong password. Try again.');
  });

  test('lets a mistyped digit be deleted', async () => {
    await openApp();
    await hold('Setup');

    await enterPassword(['1', '2', '9', 'Delete', '3', '4'], 'Unlock');

    expectText('Settings');
  });

  test('does not tell a child how to get around the password', async () => {
    await openApp();

    await tryWrongPassword(1);

    expectNoText(/backup|clear|forget/i);
  });

  test('returns to Home after two idle minutes', async () => {
    await openApp();
    await hold('Setup');

    await waitSeconds(120);

    expectHome();
  });
});

describe('the lockout', () => {
  test('does not start after four wrong tries', async () => {
    await openApp();
    await tryWrongPassword(4);

    await enterPassword(PASSWORD, 'Unlock');

    expectText('Settings');
  });

  test('counts wrong tries across a restart', async () => {
    const phone = await openApp();
    await tryWrongPassword(4);

    await launch(phone);
    await tryWrongPassword(1);

    expectText('Too many tries. Wait 60 seconds.');
  });

  test.each([
    ['goes on after a restart', 0],
    ['is no longer after the clock is set back', -3600],
  ])('%s', async (_, clockChange) => {
    const phone = await openApp();
    await tryWrongPassword(5);
    await waitSeconds(20);

    moveClock(clockChange);
    await launch(phone);
    await hold('Setup');

    expectText('Too many tries. Wait 38 seconds.');
  });

  test('holds on a full disk', async () => {
    const phone = await openApp();
    phone.storage.isFull = true;

    await tryWrongPassword(5);

    expectText('Too many tries. Wait 60 seconds.');
  });
});

test('a changed password replaces the old one', async () => {
  const phone = await openSettings();
  await press('Change password');
  await createPassword('87654321');
  await launch(phone);

  await unlock();
  expectText('Wrong password. Try again.');

  await enterPassword('87654321', 'Unlock');
  expectText('Settings');
});
