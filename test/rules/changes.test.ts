import { applyChange } from '../../src/rules/changes';
import { dad, mum } from '../support/people';
import { setupWith } from '../support/phone';

const stamp = { now: '2027-01-05T10:42:00.000Z', newId: () => 'new id' };
const setup = setupWith({ contacts: [mum, dad], sosContact: mum, secondContact: dad });
const anna = { name: 'Anna', phoneE164: '+12025550145', photoUri: null, deviceContactId: null };

function addTo(...slots) {
  return { type: 'addContacts', contacts: slots.map((slotIndex) => ({ ...anna, slotIndex })) };
}

test.each([
  ['adding to a filled slot', addTo(0), 'no_free_slot'],
  ['adding two people to one slot', addTo(5, 5), 'no_free_slot'],
  ['adding beyond the fifth page', addTo(50), 'no_free_slot'],
  [
    'moving beyond the last page',
    { type: 'moveContact', id: mum.id, slotIndex: 10 },
    'no_free_slot',
  ],
  [
    'editing someone who is gone',
    { type: 'editContact', id: 'gone', details: anna },
    'unknown_contact',
  ],
])('%s is refused', (_, change, cause) => {
  expect(applyChange(setup, change, stamp)).toEqual({ ok: false, cause });
});

test('an edit keeps the id and the time of creation, and notes its own time', () => {
  const { value } = applyChange(setup, { type: 'editContact', id: mum.id, details: anna }, stamp);

  expect(value.contacts[0]).toEqual({ ...mum, ...anna, updatedAt: stamp.now });
});

test.each([
  ['sosContactId', mum],
  ['secondContactId', dad],
])('deleting a contact clears %s', (setting, { id }) => {
  const { value } = applyChange(setup, { type: 'deleteContact', id }, stamp);

  expect(value.settings[setting]).toBeNull();
});

test('a second person who becomes the SOS contact is second no longer', () => {
  const change = { type: 'setPreferences', preferences: { sosContactId: dad.id } };

  expect(applyChange(setup, change, stamp).value.settings.secondContactId).toBeNull();
});
