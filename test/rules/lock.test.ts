import { needsPassword, withLockTimes } from '../../src/rules/lock';
import { mum } from '../support/people';
import { setupWith } from '../support/phone';

const NOW = '2027-01-05T10:42:00.000Z';

test.each([
  ['addContacts', ['full']],
  ['editContact', ['smart', 'full']],
  ['moveContact', ['smart', 'full']],
  ['deleteContact', ['smart', 'full']],
  ['setPageCount', ['off', 'smart', 'full']],
  ['setPreferences', ['off', 'smart', 'full']],
  ['setPassword', ['off', 'smart', 'full']],
])('%s needs the password in %j', (type, modes) => {
  expect(['off', 'smart', 'full'].filter((mode) => needsPassword({ type }, mode))).toEqual(modes);
});

test.each([
  ['a newly locked contact gets the time', 'smart', null, NOW],
  ['a contact that was locked keeps its time', 'full', mum.lockedAt, mum.lockedAt],
  ['turning the lock off clears the time', 'off', mum.lockedAt, null],
])('%s', (_, lockMode, lockedAt, expected) => {
  const setup = setupWith({ contacts: [{ ...mum, lockedAt }], lockMode });

  expect(withLockTimes(setup, NOW).contacts[0].lockedAt).toBe(expected);
});
