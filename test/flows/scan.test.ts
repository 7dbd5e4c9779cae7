import { writeSmallCodes } from '../../src/rules/small-codes';
import { payloadOf } from '../../src/rules/transfer';
import {
  control,
  createPassword,
  enterPassword,
  expectText,
  happen,
  openSettings,
  press,
  screen,
} from '../support/app';
import { crowd, longJapaneseName, mum } from '../support/people';
import { setupWith, storedNames, storedPictures, storedSetup } from '../support/phone';
import { showToCamera } from '../support/qr-reader';
import { copyToNewPhone } from '../support/second-phone';

const sevenPeople = payloadOf(setupWith({ contacts: crowd(7), lockMode: 'smart' }));

async function openScan(options) {
  const phone = await openSettings(options);
  await press('Copy from another phone');
  return phone;
}

test('small codes are counted as they are scanned', async () => {
  const parts = writeSmallCodes(payloadOf(setupWith({ contacts: crowd(20, longJapaneseName) })));
  const phone = await openScan();

  for (const index of [3, 0, 3, 1, 2]) await showToCamera(phone, parts[index].text);

  expectText(`4 of ${parts.length}`);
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
