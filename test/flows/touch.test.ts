import {
  control,
  expectHome,
  expectText,
  hold,
  openApp,
  press,
  pressAtOnce,
  touch,
  waitSeconds,
} from '../support/app';
import { crowd, grandpa, mum } from '../support/people';
import { storedNames } from '../support/phone';

const family = { contacts: [mum, grandpa], sosContact: mum };

test('a press counts when the finger drifts off the tile', async () => {
  await openApp(family);

  const finger = await touch('Grandpa');
  await finger.drift(100);
  await finger.lift();

  expect(control('Call')).toBeVisible();
});

test('a press counts when the finger rests on the button', async () => {
  await openApp(family);
  await press('Grandpa');

  await hold('Call', 5);

  expectText('Calling Grandpa');
});

test('a hold counts when the finger trembles', async () => {
  await openApp(family);

  const finger = await touch('Setup');
  await finger.drift(30);
  await waitSeconds(2);

  expectText('Family settings');
});

test('a press is seen', async () => {
  await openApp(family);

  await touch('Grandpa');

  expect(control('Grandpa')).toHaveStyle({ opacity: 0.6 });
});

test('a press is felt', async () => {
  const phone = await openApp(family);

  await press('Grandpa');

  expect(phone.haptics.presses).toBe(1);
});

describe('a second tap does not act on', () => {
  test('Call Confirm’s Back button', async () => {
    await openApp(family);
    await press('Grandpa');

    await pressAtOnce('Back');

    expect(control('Call')).toBeVisible();
  });

  test.each([
    ['Call Confirm', () => press('Grandpa')],
    ['Unlock', () => hold('Setup')],
  ])('Home, on the way back from %s', async (_, goThere) => {
    await openApp(family);
    await goThere();
    await press('Back');

    await pressAtOnce('Mum');

    expectHome();
  });

  test('a page that has just been turned to', async () => {
    await openApp({ contacts: crowd(30) });
    await press('More');

    await pressAtOnce('More');

    expectText('2 of 3');
  });

  test('the question before deleting', async () => {
    const phone = await openApp({ ...family, lockMode: 'off' });
    await hold('Grandpa');
    await press('Delete');

    await pressAtOnce('Delete contact');

    expect(storedNames(phone)).toContain('Grandpa');
  });
});
