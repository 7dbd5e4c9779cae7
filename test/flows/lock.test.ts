import { fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { redirectSystemPath } from '../../src/app/+native-intent';
import {
  expectHome,
  expectText,
  happen,
  hold,
  launch,
  leaveAndReturn,
  moveClock,
  openApp,
  openSettings,
  press,
  pressSystemBack,
  screen,
  type,
  waitSeconds,
} from '../support/app';
import { mum } from '../support/people';
import { neverAnswers } from '../support/phone';

async function expectLocked() {
  expectHome();
  await hold('Setup');
  expectText('Enter the password to make changes.');
}

describe('the gear', () => {
  test('explains the hold after a shorter press', async () => {
    await openApp();

    await hold('Setup', 1.9);

    expectText('Hold for 2 seconds to open Setup');
  });

  test('asks for the password even with the lock off', async () => {
    await openApp({ lockMode: 'off' });

    await expectLocked();
  });
});

describe('the app relocks', () => {
  test.each([
    ['on Exit', () => press('Exit')],
    ['on Back', pressSystemBack],
    ['whenever Home shows', () => happen(() => router.navigate('/'))],
    ['after two idle minutes', () => waitSeconds(120)],
    ['on leaving the app', leaveAndReturn],
    ['on a restart', (phone) => launch(phone)],
  ])('%s', async (_, event) => {
    const phone = await openSettings();

    await event(phone);

    await expectLocked();
  });

  test('from deep inside the editor', async () => {
    const phone = await openSettings({ contacts: [mum], lockMode: 'off' });
    await press('Mum');
    await press('Move to slot');

    await leaveAndReturn(phone);

    await expectLocked();
  });

  test.each([
    ['answers', async () => null],
    [
      'is left open',
      (phone) => {
        phone.lifecycle.comeBack();
        return neverAnswers();
      },
    ],
  ])(
    'after hours behind a picker that then %s, while Android paused the timers',
    async (_, end) => {
      const phone = await openSettings({ contacts: [mum] });
      phone.photoPicker.pick = () => {
        phone.lifecycle.leave();
        moveClock(3 * 3600);
        return end(phone);
      };
      await press('Mum');

      await press('From gallery');

      await expectLocked();
    },
  );

  test('after a picker that never answered', async () => {
    const phone = await openSettings({ contacts: [mum] });
    phone.photoPicker.pick = neverAnswers;
    await press('Mum');
    await press('From gallery');
    await waitSeconds(10);
    await type('Name', 'Mama');

    await leaveAndReturn(phone);

    await expectLocked();
  });
});

describe('the app stays unlocked', () => {
  test('while the caretaker types', async () => {
    await openSettings();
    await press('Add to slot 1');

    await waitSeconds(100);
    await type('Name', 'G');
    await waitSeconds(100);

    expectText('Add contact');
  });

  test('while the caretaker scrolls', async () => {
    await openSettings();

    await waitSeconds(100);
    fireEvent(screen.getByText('People'), 'touchStart', { nativeEvent: { touches: ['finger'] } });
    await waitSeconds(100);

    expectText('People');
  });

  test('behind its own picker', async () => {
    await openSettings();
    await press('Add to slot 1');

    await press('From gallery');

    expectText('Add contact');
  });

  test('behind its own permission dialog', async () => {
    const phone = await openSettings();
    phone.permissions.request = async () => {
      phone.lifecycle.leave();
      phone.lifecycle.comeBack();
      return 'granted';
    };

    await press('Add several people');

    expectText('Who should they call?');
  });
});

describe('no caretaker screen is reached', () => {
  test('by Back after Exit', async () => {
    const phone = await openSettings();
    await press('Exit');

    await pressSystemBack(phone);

    expectHome();
    expect(router.canGoBack()).toBe(false);
  });

  test.each(['/settings', '/share', '/receive', '/contact', '/first-run'])(
    'by opening %s',
    async (route) => {
      await openApp({ contacts: [mum] });

      await happen(() => router.push(route));

      expectHome();
    },
  );

  test('by opening the editor on a draft that the caretaker left', async () => {
    const phone = await openSettings({ contacts: [mum] });
    await press('Mum');
    await leaveAndReturn(phone);

    await happen(() => router.push('/contact'));

    expectHome();
  });

  test('by a link from another app', () => {
    expect(redirectSystemPath({ path: 'simplephone://settings', initial: true })).toBe('/');
  });
});
