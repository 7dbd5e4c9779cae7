import {
  control,
  expectNoControl,
  expectNoText,
  expectText,
  hold,
  openApp,
  press,
  screen,
  type,
  waitSeconds,
} from '../support/app';
import { acquaintance, acquaintances, landline, mobile, mum } from '../support/people';
import { neverAnswers, storedPictures, storedSetup, throws } from '../support/phone';

const elodie = acquaintance('Élodie', mobile('(202) 555-0145'));
const ben = acquaintance('Ben', landline('202-555-0170'), mobile('202-555-0171'));

async function openPicker(addressBook) {
  const phone = await openApp({ contacts: [{ ...mum, photoUri: 'mum.jpg' }], lockMode: 'off' });
  Object.assign(phone.addressBook, addressBook);
  await hold('Mum');
  await press('Import from device contacts');
  return phone;
}

test('choosing a person fills the name, number and photo', async () => {
  const phone = await openPicker({ people: [elodie] });

  await press('Élodie');
  await press('Save');

  expect(storedSetup(phone).contacts).toMatchObject([
    { name: 'Élodie', phoneE164: '+12025550145', deviceContactId: elodie.id },
  ]);
  expect(storedPictures(phone)).toEqual(['picture of Élodie']);
});

test('a person with no photo does not inherit the face of whoever was in the slot', async () => {
  const phone = await openPicker({ people: [{ ...elodie, thumbnailUri: null }] });

  await press('Élodie');
  await press('Save');

  expect(storedSetup(phone).contacts[0].photoUri).toBeNull();
});

test.each(['ELO', '5550145'])('searching for "%s" finds only Élodie', async (query) => {
  await openPicker({ people: [ben, elodie] });

  await type('Search contacts', query);

  expectText('Élodie');
  expectNoText('Ben');
});

test('a person with several numbers asks which', async () => {
  await openPicker({ people: [ben] });

  await press('Ben');
  await press('202-555-0171');

  expect(control('Phone number')).toHaveDisplayValue('202-555-0171');
});

test('a person with no number cannot be chosen', async () => {
  await openPicker({ people: [acquaintance('Eva Lind')] });

  expectText('No phone number');
  expectNoControl('Eva Lind');
});

test('an over-long name is shortened for the caretaker to check', async () => {
  const name = 'Grandma and Grandpa at the farm in Wales';
  await openPicker({ people: [acquaintance(name, mobile('202 555 0123'))] });

  await press(name);

  expect(control('Name')).toHaveDisplayValue('Grandma and Grandpa at the far');
  expectText(/The name was shortened/);
});

test('of 5,000 people, only the rows near the screen are drawn', async () => {
  await openPicker({ people: acquaintances(5000) });

  expect(screen.getAllByLabelText(/Person/).length).toBeLessThan(30);
});

test.each([
  ['is empty', { people: [] }, /can see no contacts/],
  ['throws', { list: throws }, /could not be read/],
  ['never answers', { list: neverAnswers }, /could not be read/],
])('an address book that %s says so', async (_, addressBook, message) => {
  await openPicker(addressBook);

  await waitSeconds(20);

  expectText(message);
});
