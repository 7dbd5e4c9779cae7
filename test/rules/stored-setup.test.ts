import { readStoredSetup, writeStoredSetup } from '../../src/rules/stored-setup';
import { dad, leoOnPageTwo, mum } from '../support/people';
import { setupWith } from '../support/phone';

function stored(options) {
  return writeStoredSetup(setupWith(options));
}

test.each([
  ['nothing', ''],
  ['null', 'null'],
  ['no version', JSON.stringify(setupWith())],
  ['an unknown lock mode', stored({ lockMode: 'open' })],
  ['a contact without a number', stored({ contacts: [{ ...mum, phoneE164: undefined }] })],
  ['two contacts in one slot', stored({ contacts: [mum, { ...dad, slotIndex: 0 }] })],
  ['a contact beyond the last page', stored({ contacts: [leoOnPageTwo], pageCount: 1 })],
  ['a block that ends at no time', stored({ unlockBlockedUntil: 'soon' })],
])('a stored setup with %s is damaged', (_, text) => {
  expect(readStoredSetup(text)).toEqual({ ok: false, cause: 'damaged' });
});
