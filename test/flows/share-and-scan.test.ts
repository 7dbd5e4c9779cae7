import { writeSmallCodes } from '../../src/rules/small-codes';
import { payloadOf } from '../../src/rules/transfer';
import { FakePhone } from '../fakes/fake-phone';
import {
  control,
  createPassword,
  enterPassword,
  expectNoControl,
  expectText,
  happen,
  launch,
  openSettings,
  press,
  screen,
  waitSeconds,
} from '../support/app';
import { crowd, longJapaneseName, mum } from '../support/people';
import { setupWith, storedNames, storedPictures, storedSetup } from '../support/phone';
import { marginInModules, readCodeOnScreen, showToCamera } from '../support/qr-reader';

const sevenPeople = payloadOf(setupWith({ contacts: crowd(7), lockMode: 'smart' }));

async function openShare(options) {
  const phone = await openSettings(options);
  await press('Copy to another phone');
  return phone;
}

async function openScan(options) {
  const phone = await openSettings(options);
  await press('Copy from another phone');
  return phone;
}

async function copyToNewPhone(codes) {
  const phone = await launch(new FakePhone());
  await press('Copy from another phone');
  for (const code of codes) await showToCamera(phone, code);
  await press('Use this setup');
  await createPassword('5678');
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

  test('are counted as they are scanned', async () => {
    const parts = writeSmallCodes(payloadOf(setupWith({ contacts: crowd(20, longJapaneseName) })));
    const phone = await openScan();

    for (const index of [3, 0, 3, 1, 2]) await showToCamera(phone, parts[index].text);

    expectText(`4 of ${parts.length}`);
  });
});

describe('Scan', () => {
  const oldSetup = {
    contacts: [{ ...mum, photoUri: 'mum.jpg' }],
    defaultRegion: 'CA',
    language: 'en',
  };

  async function scanSevenPeople() {
    const phone = await openScan(oldSetup);
    await showToCamera(phone, JSON.stringify(sevenPeople));
    return phone;
  }

  test('lists every name and number', async () => {
    await scanSevenPeople();

    expect(screen.getAllByText(/^Friend \d$/)).toHaveLength(7);
    expect(screen.getAllByText(/^\(202\) 555-010\d$/)).toHaveLength(7);
  });

  test('changes nothing until the new password is set', async () => {
    const phone = await scanSevenPeople();

    await press('Replace setup');
    await enterPassword('5678', 'Next');

    expect(storedNames(phone)).toEqual(['Mum']);
  });

  test('"Keep what is here" returns to Settings with the old setup', async () => {
    await scanSevenPeople();

    await press('Keep what is here');

    expect(control('Mum')).toBeVisible();
  });

  test('changes the setup and the password in one write', async () => {
    const phone = await scanSevenPeople();
    const oldHash = storedSetup(phone).settings.passwordHash;
    const write = jest.spyOn(phone.storage, 'write');

    await press('Replace setup');
    await createPassword('5678');

    expect(write.mock.calls.filter(([key]) => key === 'setup')).toHaveLength(1);
    expect(storedSetup(phone).settings.passwordHash).not.toBe(oldHash);
  });

  test('keeps this phone’s country and language, which a code does not carry', async () => {
    const phone = await scanSevenPeople();

    await press('Replace setup');
    await createPassword('5678');

    expect(storedSetup(phone).settings).toMatchObject({ defaultRegion: 'CA', language: 'en' });
  });

  test('removes the old photos', async () => {
    const phone = await scanSevenPeople();

    await press('Replace setup');
    await createPassword('5678');

    expect(storedPictures(phone)).toEqual([]);
  });

  test('tells of a bad code once, however often the camera sees it', async () => {
    const phone = await openScan();
    phone.screenReader.isRunning = true;

    for (let frame = 0; frame < 5; frame++) await showToCamera(phone, 'https://example.com');

    expectText('Not a valid setup code.');
    expect(phone.screenReader.announced).toEqual(['Not a valid setup code.']);
  });

  test('goes on after a bad code', async () => {
    const phone = await openScan();
    await showToCamera(phone, JSON.stringify({ ...sevenPeople, v: 2 }));

    await showToCamera(phone, JSON.stringify(sevenPeople));

    expectText('7 contacts, Smart lock');
  });

  test('says when the camera does not start', async () => {
    const phone = await openScan();

    await happen(() => phone.camera.view.onError());

    expectText(/The camera did not start/);
  });

  test('from Welcome leads on to the call permission and Settings', async () => {
    await copyToNewPhone([JSON.stringify(sevenPeople)]);

    await press('Allow calls');

    expectText('Lock mode');
  });
});
