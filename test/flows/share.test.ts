import { payloadOf } from '../../src/rules/transfer';
import {
  expectNoControl,
  expectText,
  openSettings,
  press,
  screen,
  waitSeconds,
} from '../support/app';
import { crowd, longJapaneseName } from '../support/people';
import { storedSetup } from '../support/phone';
import { marginInModules, readCodeOnScreen } from '../support/qr-reader';
import { copyToNewPhone } from '../support/second-phone';

async function openShare(options) {
  const phone = await openSettings(options);
  await press('Copy to another phone');
  return phone;
}

/** Looks at the screen ten times a second, and gives each code that was new. */
async function watchCodes(seconds) {
  const codes = new Map();
  for (let look = 0; look < seconds * 10; look++) {
    const position = screen.getByText(/^\d+ of \d+$/).props.children;
    if (!codes.has(position)) codes.set(position, readCodeOnScreen());
    await waitSeconds(0.1);
  }
  return [...codes.values()];
}

describe('one code', () => {
  test.each([
    ['7 Latin names', crowd(7)],
    ['20 long Japanese names', crowd(20, longJapaneseName)],
  ])('with %s is read from its picture and accepted by a second phone', async (_, contacts) => {
    const first = await openShare({
      contacts,
      sosContact: contacts[1],
      secondContact: contacts[2],
    });

    const second = await copyToNewPhone([readCodeOnScreen()]);

    expect(payloadOf(storedSetup(second))).toEqual({
      ...payloadOf(storedSetup(first)),
      sosSlot: 1,
      secondSlot: 2,
    });
  });

  test('has the margin of four modules that scanners need, even at its coarsest', async () => {
    await openShare();

    expect(marginInModules()).toBeGreaterThanOrEqual(4);
  });

  test('comes with a note that photos are not included', async () => {
    await openShare();

    expectText(/Photos and your password are not included/);
  });

  test('keeps the screen awake', async () => {
    const phone = await openShare();

    expect(phone.display.isKeptAwake).toBe(true);
  });
});

describe('with too many contacts for one code', () => {
  const contacts = crowd(50, longJapaneseName);

  test('Share says so and offers pages 1–2', async () => {
    await openShare({ contacts });
    expectText('Too many contacts for one code');

    await press('Show pages 1–2 only');

    expect(JSON.parse(readCodeOnScreen()).contacts).toHaveLength(20);
  });

  test('Share says when pages 1–2 leave the SOS contact out', async () => {
    await openShare({ contacts, sosContact: contacts[20] });

    expectText(/Pages 1–2 leave out the SOS contact/);
  });

  test('pages 1–2 are not offered when they do not fit either', async () => {
    await openShare({ contacts: crowd(20, (slot) => `${slot}${'👵🏽'.repeat(28)}`) });

    expectText('Too many contacts for one code');
    expectNoControl('Show pages 1–2 only');
  });
});

describe('small codes', () => {
  test.each([
    ['50 ordinary contacts in 6 seconds', crowd(50), 6],
    ['50 long Japanese names', crowd(50, longJapaneseName), 14],
  ])('carry %s, in any order', async (_, contacts, seconds) => {
    const first = await openShare({ contacts });
    await press('Show as small codes');
    const codes = await watchCodes(seconds);

    const second = await copyToNewPhone(codes.reverse());

    expect(payloadOf(storedSetup(second))).toEqual(payloadOf(storedSetup(first)));
  });

  test('are shown no faster than three a second', async () => {
    await openShare({ contacts: crowd(50) });
    await press('Show as small codes');

    await waitSeconds(1 / 3);

    expectText(/^1 of \d$/);
  });
});
