import { FakePhone } from '../fakes/fake-phone';
import {
  control,
  createPassword,
  expectText,
  launch,
  openSettings,
  press,
  type,
  unlock,
} from '../support/app';
import { mum } from '../support/people';
import { phoneWith, storedNames, storedPictures, storeEvents, throws } from '../support/phone';

const family = { contacts: [{ ...mum, photoUri: 'mum.jpg' }], sosContact: mum };

function phoneWithSpoiled(key, spoil) {
  const phone = phoneWith(family);
  storeEvents(phone, [{ type: 'launch' }]);
  const spoiledText = spoil(phone.storage.read(key));
  phone.storage.write(key, spoiledText);
  return { phone, spoiledText };
}

const cutOff = (text) => text.slice(0, -30);
const fromNewerVersion = (text) => text.replace('"version":1', '"version":2');

describe('on a full disk', () => {
  test('a setting says that it was not saved, and does not change', async () => {
    const phone = await openSettings(family);
    phone.storage.isFull = true;

    await press('Voice confirmation');

    expectText(/Could not save/);
    expect(control('Voice confirmation')).toBeChecked();
  });

  test('the editor keeps the contact until it can be saved', async () => {
    const phone = await openSettings(family);
    await press('Mum');
    await type('Name', 'Mama');

    phone.storage.isFull = true;
    await press('Save');
    expectText(/Could not save/);

    phone.storage.isFull = false;
    await press('Save');
    expect(storedNames(phone)).toEqual(['Mama']);
  });

  test('the Activity Log says that it was not saved', async () => {
    const phone = phoneWith(family);
    phone.storage.isFull = true;
    await launch(phone);

    await unlock();
    await press('Activity log');

    expectText(/The latest activity could not be saved/);
  });

  test('an unreadable setup stays where it is', async () => {
    const { phone, spoiledText } = phoneWithSpoiled('setup', cutOff);
    phone.storage.isFull = true;
    await launch(phone);

    await press('Start again');

    expectText(/Could not save/);
    expect(phone.storage.read('setup')).toBe(spoiledText);
  });
});

describe.each([
  ['damaged', cutOff, /It is damaged/],
  ['from a newer version', fromNewerVersion, /a newer version of this app/],
])('stored data that is %s', (_, spoil, explanation) => {
  test('is explained', async () => {
    const { phone } = phoneWithSpoiled('setup', spoil);

    await launch(phone);

    expectText(explanation);
  });

  test('is kept whole, with its photos, after starting again', async () => {
    const { phone, spoiledText } = phoneWithSpoiled('setup', spoil);
    await launch(phone);

    await press('Start again');
    await press('Set up this phone');
    await createPassword('1234');
    await launch(phone);

    expect([...phone.storage.texts.values()]).toContain(spoiledText);
    expect(storedPictures(phone)).toEqual(['picture of Mum']);
  });

  test('in the log does not cost the setup', async () => {
    const { phone } = phoneWithSpoiled('activity', spoil);

    await launch(phone);

    expect(control('Mum')).toBeVisible();
  });

  test('in the log is set aside, and the Activity Log says so', async () => {
    const { phone, spoiledText } = phoneWithSpoiled('activity', spoil);
    await launch(phone);

    await unlock();
    await press('Activity log');

    expectText('An earlier log could not be read, and was set aside.');
    expect([...phone.storage.texts.values()]).toContain(spoiledText);
  });
});

test('a second unreadable setup does not overwrite the first', async () => {
  const phone = new FakePhone();

  for (const text of ['first wreck', 'second wreck']) {
    phone.storage.write('setup', text);
    await launch(phone);
    await press('Start again');
  }

  expect([...phone.storage.texts.values()]).toEqual(
    expect.arrayContaining(['first wreck', 'second wreck']),
  );
});

test('a setup that could not be read only for a moment is not set aside', async () => {
  const phone = phoneWith(family);
  jest.spyOn(phone.storage, 'read').mockImplementationOnce(throws);
  await launch(phone);

  await press('Start again');

  expect(control('Mum')).toBeVisible();
});

test('a setup that has vanished is not taken for a new install', async () => {
  const phone = await launch(new FakePhone());
  await press('Set up this phone');
  await createPassword('1234');

  phone.storage.remove('setup');
  await launch(phone);

  expectText(/It is damaged/);
});
