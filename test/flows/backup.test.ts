import { strFromU8, unzipSync } from 'fflate';
import { MAX_BACKUP_BYTES } from '../../src/rules/backup-file';
import { payloadOf } from '../../src/rules/transfer';
import { FakePhone } from '../fakes/fake-phone';
import {
  createPassword,
  expectHome,
  expectText,
  launch,
  openSettings,
  press,
  unlock,
} from '../support/app';
import { crowd, grandpa, mum } from '../support/people';
import { phoneWith, storedNames, storedPictures, storedSetup, throws } from '../support/phone';

const mumWithPhoto = { ...mum, photoUri: 'mum.jpg' };

async function saveBackupOf(phone) {
  await launch(phone);
  await unlock();
  await press('Backup file');
  await press('Save or send a backup');
  return phone.backupFiles.saved[0].bytes;
}

async function openFileOnGrandpasPhone(backupFiles) {
  const phone = await openSettings({ contacts: [{ ...grandpa, photoUri: 'grandpa.jpg' }] });
  Object.assign(phone.backupFiles, backupFiles);
  await press('Backup file');
  await press('Open a backup file');
  return phone;
}

function photosInSlotOrder(phone) {
  return storedSetup(phone).contacts.map(({ photoUri }) => [
    ...phone.photoFiles.files.get(photoUri),
  ]);
}

test('fifty contacts go through a file into a fresh install, photos byte for byte', async () => {
  const contacts = crowd(50).map((person) => ({ ...person, photoUri: `${person.slotIndex}.jpg` }));
  const first = phoneWith({
    contacts,
    sosContact: contacts[41],
    secondContact: contacts[2],
  });
  for (const { photoUri, slotIndex } of contacts) {
    first.photoFiles.files.set(
      photoUri,
      Uint8Array.from({ length: 600 }, (_, index) => index * 7 + slotIndex),
    );
  }
  const second = new FakePhone();
  second.backupFiles.chosen = await saveBackupOf(first);

  await launch(second);
  await press('Copy from another phone');
  await press('Open a backup file');
  await press('Use this setup');
  await createPassword('5678');

  expect(payloadOf(storedSetup(second))).toEqual(payloadOf(storedSetup(first)));
  expect(photosInSlotOrder(second)).toEqual(photosInSlotOrder(first));
});

test('a backup brings its country, language and voice setting', async () => {
  const settings = { defaultRegion: 'CA', language: 'en', voiceConfirm: false };
  const phone = await openFileOnGrandpasPhone({ chosen: await saveBackupOf(phoneWith(settings)) });

  await press('Replace setup');
  await createPassword('5678');

  expect(storedSetup(phone).settings).toMatchObject(settings);
});

test('the file holds no password hash and no activity', async () => {
  const phone = phoneWith({ contacts: [mum] });

  const entries = Object.values(unzipSync(await saveBackupOf(phone)));

  const contents = entries.map((entry) => strFromU8(entry)).join();
  expect(contents).toContain('Mum');
  expect(contents).not.toContain(storedSetup(phone).settings.passwordHash);
  expect(contents).not.toContain('launch');
});

test('a missing photo file does not stop a backup', async () => {
  const phone = phoneWith({ contacts: [mumWithPhoto] });
  phone.photoFiles.files.clear();

  await openFileOnGrandpasPhone({ chosen: await saveBackupOf(phone) });

  expectText('1 contact, Full lock');
});

test.each([
  ['Save to a folder', {}, 'The backup has been saved.'],
  ['Save to a folder', { saveToFolder: throws }, /could not be saved/],
  ['Save or send a backup', { share: throws }, /could not be saved/],
])('"%s" with %p says what happened', async (button, backupFiles, message) => {
  const phone = await openSettings();
  Object.assign(phone.backupFiles, backupFiles);
  await press('Backup file');

  await press(button);

  expectText(message);
});

describe('a file is refused with its cause', () => {
  test('when it is something else', async () => {
    await openFileOnGrandpasPhone({ chosen: new TextEncoder().encode('A shopping list') });

    expectText('This file is not a backup from this app.');
  });

  test('when it is cut off', async () => {
    const whole = await saveBackupOf(phoneWith({ contacts: [mumWithPhoto] }));

    await openFileOnGrandpasPhone({ chosen: whole.slice(0, -40) });

    expectText(/This backup is damaged/);
  });

  test('when it is too large, without being read', async () => {
    await openFileOnGrandpasPhone({
      pick: async () => ({ size: MAX_BACKUP_BYTES + 1, read: throws }),
    });

    expectText('This file is too large. A backup is 25 MB at most.');
  });

  test('when the phone cannot read it', async () => {
    await openFileOnGrandpasPhone({ pick: async () => ({ size: 10, read: throws }) });

    expectText(/This file could not be read/);
  });
});

test.each(['storage', 'photoFiles'])(
  'a restore changes nothing when %s is full',
  async (service) => {
    const chosen = await saveBackupOf(phoneWith({ contacts: [mumWithPhoto] }));
    const phone = await openFileOnGrandpasPhone({ chosen });
    phone[service].isFull = true;

    await press('Replace setup');
    await createPassword('5678');

    expectText(/Could not save/);
    expect(storedNames(phone)).toEqual(['Grandpa']);
    expect(storedPictures(phone)).toEqual(['picture of Grandpa']);
  },
);

test('a restore that ends after the caretaker has left leaves the phone locked', async () => {
  const phone = new FakePhone();
  phone.backupFiles.chosen = await saveBackupOf(phoneWith({ contacts: [mumWithPhoto] }));
  phone.photoFiles.write = async () => {
    phone.lifecycle.leave();
    return 'mum.jpg';
  };
  await launch(phone);
  await press('Copy from another phone');
  await press('Open a backup file');
  await press('Use this setup');

  await createPassword('5678');

  expectHome();
});
