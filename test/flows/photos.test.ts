import { fireEvent, within } from '@testing-library/react-native';
import {
  control,
  enterPassword,
  expectNoControl,
  expectText,
  launch,
  openApp,
  openSettings,
  press,
  type,
  waitSeconds,
} from '../support/app';
import { mum } from '../support/people';
import {
  neverAnswers,
  PASSWORD,
  storedNames,
  storedPictures,
  storedSetup,
  throws,
} from '../support/phone';

const mumWithPhoto = { ...mum, photoUri: 'mum.jpg' };

async function editMum() {
  const phone = await openSettings({ contacts: [mumWithPhoto] });
  await press('Mum');
  return phone;
}

test.each([
  ['Take photo', 'picture from the camera'],
  ['From gallery', 'picture from the gallery'],
])('"%s" replaces the photo, and leaves no old file', async (button, picture) => {
  const phone = await editMum();

  await press(button);
  await press('Save');

  expect(storedPictures(phone)).toEqual([picture]);
  expect(phone.photoFiles.list()).toEqual([storedSetup(phone).contacts[0].photoUri]);
});

test('a photo that is retaken before saving leaves no file', async () => {
  const phone = await editMum();

  await press('Take photo');
  await press('From gallery');

  expect(storedPictures(phone)).toEqual(['picture of Mum', 'picture from the gallery']);
});

test('an abandoned photo leaves no file, and the saved one stays', async () => {
  const phone = await editMum();
  await press('Take photo');

  await press('Back');
  await press('Discard changes');

  expect(storedPictures(phone)).toEqual(['picture of Mum']);
});

test.each([
  ['a removed photo', ['Remove photo', 'Save']],
  ['a deleted contact', ['Delete', 'Delete contact']],
])('%s leaves no file', async (_, buttons) => {
  const phone = await editMum();

  for (const button of buttons) await press(button);

  expect(storedPictures(phone)).toEqual([]);
});

test('a file that a killed app left behind is removed at the next start', async () => {
  const phone = await editMum();
  await press('Take photo');

  await launch(phone);

  expect(storedPictures(phone)).toEqual(['picture of Mum']);
});

test('closing the picker without a choice keeps the photo', async () => {
  const phone = await editMum();
  phone.photoPicker.isCancelled = true;

  await press('From gallery');
  await press('Save');

  expect(storedSetup(phone).contacts[0].photoUri).toBe('mum.jpg');
});

test('a tile whose photo file is missing shows initials', async () => {
  await openApp({ contacts: [mumWithPhoto] });
  const tile = within(control('Mum'));

  fireEvent(tile.UNSAFE_getByType('Image'), 'error');

  expect(tile.getByText('M', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ['the picker throws', (phone) => (phone.photoPicker.pick = throws)],
  ['the disk is full', (phone) => (phone.photoFiles.isFull = true)],
  ['copying never ends', (phone) => (phone.photoFiles.importSquare = neverAnswers)],
])('the editor says so and can still save when %s', async (_, spoil) => {
  const phone = await editMum();
  spoil(phone);

  await press('From gallery');
  await waitSeconds(20);

  expectText(/The photo could not be added/);
  expect(control('Save')).toBeEnabled();
});

describe('when the app is killed while the camera is open', () => {
  async function typeAndDieBehindCamera(phone) {
    await type('Name', 'Anna');
    phone.photoPicker.pick = neverAnswers;
    await press('Take photo');
    phone.photoPicker.pending = 'picture taken meanwhile';
    await launch(phone);
  }

  test('a caller’s draft comes back with its photo', async () => {
    const phone = await openApp({ lockMode: 'smart' });
    await press('Add');
    await typeAndDieBehindCamera(phone);

    await type('Phone number', '202 555 0145');
    await press('Save');

    expect(storedNames(phone)).toEqual(['Anna']);
    expect(storedPictures(phone)).toEqual(['picture taken meanwhile']);
  });

  test('a caretaker’s draft comes back only after the password', async () => {
    const phone = await editMum();
    await typeAndDieBehindCamera(phone);
    expectNoControl('Name');

    await enterPassword(PASSWORD, 'Unlock');

    expect(control('Name')).toHaveDisplayValue('Anna');
  });
});
