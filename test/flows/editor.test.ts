import {
  control,
  expectNoControl,
  expectText,
  leaveAndReturn,
  openSettings,
  press,
  pressSystemBack,
  type,
  unlock,
} from '../support/app';
import { contact, grandpa, mum } from '../support/people';
import { storedNames, storedSetup } from '../support/phone';

async function fillNewContact(name, number, settings = {}) {
  const phone = await openSettings(settings);
  await press('Add to slot 1');
  await type('Name', name);
  await type('Phone number', number);
  return phone;
}

async function chooseCountry(name) {
  await press('Country');
  await type('Search countries', name.toLowerCase());
  await press(name);
  await press('Done');
}

describe('saving', () => {
  test('stores a tidy name and an E.164 number', async () => {
    const phone = await fillNewContact('  Uncle   Tom ', '(202) 555-0123');

    await press('Save');

    expect(storedSetup(phone).contacts).toMatchObject([
      { name: 'Uncle Tom', phoneE164: '+12025550123', slotIndex: 0 },
    ]);
  });

  test('returns to Settings, which shows the contact', async () => {
    await fillNewContact('Tom', '202 555 0123');

    await press('Save');

    expectText('People');
    expect(control('Tom')).toBeVisible();
  });

  test('keeps an untouched number that this phone would not accept if typed', async () => {
    const fromNewerPhone = contact('Ada', '+19995550123', 0);
    const phone = await openSettings({ contacts: [fromNewerPhone] });
    await press('Ada');
    await type('Name', 'Aunt Ada');

    await press('Save');

    expect(storedSetup(phone).contacts).toMatchObject([
      { name: 'Aunt Ada', phoneE164: '+19995550123' },
    ]);
  });
});

test('the editor shows the number as it will be dialed', async () => {
  await fillNewContact('Tom', '020 7946 0200 ext. 305', { defaultRegion: 'GB' });

  expectText('Will dial +44 20 7946 0200,305');
});

test('numbers are read in the country that the caretaker chose', async () => {
  await openSettings();
  await chooseCountry('Germany');

  await press('Add to slot 1');
  await type('Phone number', '030 23125 123');

  expectText('Will dial +49 30 23125123');
});

describe('a refused number', () => {
  test.each([
    ['', /Enter a phone number/],
    ['202-555-O123', /letters/],
    ['202-555-0123 / 202-555-0124', /two numbers/],
    ['*#06#', /service code/],
    ['555-0123', /area code/],
  ])('"%s" gets "Number not valid." and its cause', async (number, cause) => {
    await fillNewContact('Tom', number);

    await press('Save');

    expectText('Number not valid.');
    expectText(cause);
  });

  test('saves nothing and keeps what was typed', async () => {
    const phone = await fillNewContact('Tom', '555-0123');

    await press('Save');

    expect(storedNames(phone)).toEqual([]);
    expect(control('Phone number')).toHaveDisplayValue('555-0123');
  });
});

test.each([
  [' ', 'Enter a name.'],
  ['Grandma and Grandpa at the farm', 'A name can have 30 characters at most.'],
])('the name "%s" is refused with its cause', async (name, cause) => {
  await fillNewContact(name, '202 555 0123');

  await press('Save');

  expectText(cause);
});

describe('typed text', () => {
  test('is not lost to Back without a question', async () => {
    const phone = await fillNewContact('Tom', '202');

    await pressSystemBack(phone);
    await press('Keep editing');

    expect(control('Name')).toHaveDisplayValue('Tom');
  });

  test('is gone once it is discarded', async () => {
    await fillNewContact('Tom', '202');
    await press('Back');
    await press('Discard changes');

    await press('Add to slot 1');

    expect(control('Name')).toHaveDisplayValue('');
  });

  test('is not read again as a number of another country', async () => {
    const gran = contact('Gran', '+12079460123', 0);
    const phone = await openSettings({ contacts: [gran] });
    await press('Gran');
    await leaveAndReturn(phone);
    await unlock();
    await chooseCountry('United Kingdom');

    await press('Gran');
    await press('Save');

    expect(storedSetup(phone).contacts[0].phoneE164).toBe(gran.phoneE164);
  });

  test('comes back after the caretaker left the app to look a number up', async () => {
    const phone = await fillNewContact('Tom', '');
    await leaveAndReturn(phone);

    await unlock();
    await press('Add to slot 1');

    expectText('Your unsaved changes are back.');
    expect(control('Name')).toHaveDisplayValue('Tom');
  });
});

describe('Move to slot', () => {
  test.each([
    ['moves to an empty slot', 'Slot 7', [6, 1]],
    ['swaps with a filled slot', 'Grandpa', [1, 0]],
  ])('%s', async (_, target, slots) => {
    const phone = await openSettings({ contacts: [mum, grandpa] });
    await press('Mum');
    await press('Move to slot');

    await press(target);

    expect(storedSetup(phone).contacts.map(({ slotIndex }) => slotIndex)).toEqual(slots);
  });
});

describe('Delete', () => {
  async function askToDelete(name) {
    const phone = await openSettings({ contacts: [mum, grandpa], sosContact: mum });
    await press(name);
    await press('Delete');
    return phone;
  }

  test('changes nothing until it is confirmed', async () => {
    const phone = await askToDelete('Grandpa');
    expect(storedNames(phone)).toEqual(['Mum', 'Grandpa']);

    await press('Delete contact');
    expect(storedNames(phone)).toEqual(['Mum']);
  });

  test('says when this is the SOS contact', async () => {
    await askToDelete('Mum');

    expectText(/This is the SOS contact/);
  });

  test('of the SOS contact warns in Settings and hides SOS', async () => {
    await askToDelete('Mum');

    await press('Delete contact');
    expectText('No SOS contact');

    await press('Exit');
    expectNoControl('SOS');
  });
});
