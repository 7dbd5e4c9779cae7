import { FakePhone } from '../fakes/fake-phone';
import {
  control,
  createPassword,
  expectText,
  launch,
  openSettings,
  press,
  screen,
  type,
} from '../support/app';
import {
  acquaintance,
  acquaintances,
  crowd,
  grandpa,
  landline,
  mobile,
  mum,
} from '../support/people';
import { neverAnswers, storedNames, storedPictures, storedSetup } from '../support/phone';

const anna = acquaintance('Anna', mobile('202 555 0145'));
const ben = acquaintance('Ben', landline('202 555 0170'), mobile('202 555 0171'));

async function openList(people, settings = {}) {
  const phone = await openSettings(settings);
  phone.addressBook.people = people;
  await press('Add several people');
  return phone;
}

test('eight people with photos and an SOS contact take 30 presses or fewer', async () => {
  const phone = new FakePhone();
  phone.addressBook.people = acquaintances(8);
  await launch(phone);

  await press('Set up this phone');
  await createPassword('1234');
  await press('Allow calls');
  await press('Add people');
  for (const { name } of phone.addressBook.people) await press(name);
  await press('Add 8 people');
  await press('Person 1');
  await press('Done');
  await press('Exit');

  expect(control('SOS')).toBeVisible();
  expect(screen.getAllByLabelText(/Person/)).toHaveLength(8);
  expect(storedPictures(phone)).toHaveLength(8);
  const pressesInSystemDialogs = phone.permissions.dialogs.length;
  expect(phone.haptics.presses + pressesInSystemDialogs).toBe(27);
});

test('people fill the free slots in the order ticked', async () => {
  const phone = await openList([anna, ben], { contacts: [grandpa] });

  await press('Ben');
  await press('Anna');
  await press('Add 2 people');

  expect(storedSetup(phone).contacts).toMatchObject([
    { name: 'Grandpa', slotIndex: 1 },
    { name: 'Ben', slotIndex: 0 },
    { name: 'Anna', slotIndex: 2 },
  ]);
});

test('a second press unticks a person', async () => {
  await openList([anna]);

  await press('Anna');
  await press('Anna');

  expect(control('Anna')).not.toBeChecked();
});

test('a page is added when the slots run out', async () => {
  const phone = await openList([anna], { contacts: crowd(10) });

  await press('Anna');
  await press('Add 1 person');

  expect(storedSetup(phone).settings.pageCount).toBe(2);
});

test('no more people can be ticked than there are slots', async () => {
  await openList([anna, ben], { contacts: crowd(49) });

  await press('Anna');
  await press('Ben');

  expect(control('Ben')).not.toBeChecked();
  expectText(/All 50 slots are taken/);
});

test('the mobile number is shown when none is preferred', async () => {
  await openList([ben]);

  expectText('202 555 0171');
});

test('the caretaker can change the number', async () => {
  const phone = await openList([ben]);

  await press('Ben');
  await press('202 555 0170');
  await press('Add 1 person');

  expect(storedSetup(phone).contacts[0].phoneE164).toBe('+12025550170');
});

test('someone who is already there is marked, whatever they are called', async () => {
  await openList([acquaintance('Mother', mobile('(202) 555-0118'))], { contacts: [mum] });

  expectText(/Already added/);
});

test('progress is shown while photos are copied', async () => {
  const phone = await openList([anna, ben]);
  phone.addressBook.photoOf = (id) => (id === ben.id ? neverAnswers() : Promise.resolve(null));
  await press('Anna');
  await press('Ben');

  await press('Add 2 people');

  expectText('Copying photos: 2 of 2');
});

test('a bad number leaves out only its person, and says why', async () => {
  const phone = await openList([acquaintance('Dentist', mobile('555-0194')), anna]);
  await press('Dentist');
  await press('Anna');

  await press('Add 2 people');

  expect(storedNames(phone)).toEqual(['Anna']);
  expectText('Dentist was left out.');
  expectText(/Number not valid.*area code/);
});

test('a bad photo costs only that photo, and says so', async () => {
  const phone = await openList([anna, ben]);
  phone.photoFiles.unreadableSources.add('picture of Anna');
  await press('Anna');
  await press('Ben');

  await press('Add 2 people');

  expect(storedNames(phone)).toEqual(['Anna', 'Ben']);
  expectText(/Anna was added without a photo/);
});

test('a failed save says so, keeps the ticks and leaves no photo', async () => {
  const phone = await openList([anna]);
  await press('Anna');
  phone.storage.isFull = true;

  await press('Add 1 person');

  expectText(/Could not save/);
  expect(control('Anna')).toBeChecked();
  expect(storedPictures(phone)).toEqual([]);
});

test('a phone with an empty address book offers typing instead', async () => {
  await openList([]);

  await press('Type a name and number');
  await type('Name', 'Anna');
  await type('Phone number', '202 555 0145');
  await press('Save');

  expectText('People');
  expect(control('Anna')).toBeVisible();
});
