import {
  control,
  enterPassword,
  expectNoControl,
  expectText,
  hold,
  leaveAndReturn,
  openApp,
  openSettings,
  press,
  screen,
  type,
} from '../support/app';
import { grandpa, mum } from '../support/people';
import { PASSWORD, storedNames, storedSetup } from '../support/phone';

test('the caretaker chooses the lock mode in Settings', async () => {
  const phone = await openSettings();

  await press('Smart lock');

  expect(control('Smart lock')).toBeChecked();
  expect(storedSetup(phone).settings.lockMode).toBe('smart');
});

test.each([
  ['off', 9],
  ['smart', 9],
  ['full', 0],
])('with the lock %s, Home offers %i slots to add to', async (lockMode, count) => {
  await openApp({ contacts: [mum], lockMode });

  expect(screen.queryAllByLabelText('Add')).toHaveLength(count);
});

test('with the lock off, holding a tile edits it without the password', async () => {
  const phone = await openApp({ contacts: [mum], lockMode: 'off' });

  await hold('Mum');
  await type('Name', 'Mama');
  await press('Save');

  expect(storedNames(phone)).toEqual(['Mama']);
});

test('a slow press, just short of a hold, is a tap', async () => {
  await openApp({ contacts: [mum], lockMode: 'off' });

  await hold('Mum', 1.9);

  expect(control('Call')).toBeVisible();
});

test('in Smart mode, the password leads on to the held contact’s editor', async () => {
  await openApp({ contacts: [mum, grandpa], lockMode: 'smart' });

  await hold('Grandpa');
  await enterPassword(PASSWORD, 'Unlock');

  expectText('Edit Grandpa');
});

test('in Smart mode, one password is good for one edit', async () => {
  await openApp({ contacts: [mum, grandpa], lockMode: 'smart' });
  await hold('Grandpa');
  await enterPassword(PASSWORD, 'Unlock');
  await press('Save');

  await hold('Mum');

  expectText('Enter the password to make changes.');
});

test('Add Contact in Smart mode does not show the address book', async () => {
  await openApp({ lockMode: 'smart' });

  await press('Add');

  expectText('Add contact');
  expectNoControl('Import from device contacts');
});

test('a caller never sees what the caretaker left half typed', async () => {
  const phone = await openSettings({ lockMode: 'smart' });
  await press('Add to slot 1');
  await type('Name', 'Surprise');
  await leaveAndReturn(phone);

  await press('Add');

  expect(control('Name')).toHaveDisplayValue('');
});
