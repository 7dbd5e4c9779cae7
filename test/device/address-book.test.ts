import { Contact } from 'expo-contacts';

import { RealAddressBook } from '../../src/device/real/address-book';
import { runOnIphone } from './fake-platform';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones', THUMBNAIL: 'thumbnail' },
  ContactsSortOrder: { GivenName: 'givenName', UserDefault: 'userDefault' },
}));

const getAllDetails = Contact.getAllDetails as jest.Mock;

const home = { id: '1', label: 'home', number: '202 555 0101' };
const mobile = { id: '2', label: 'mobile', number: '202 555 0102' };

function list(people: object[], readPreferredIds = async (): Promise<string[]> => []) {
  getAllDetails.mockReset().mockResolvedValue(people);
  return new RealAddressBook(readPreferredIds).list();
}

test('5,000 people are read in one request, without their full-size pictures', async () => {
  const people = Array.from({ length: 5000 }, (_, id) => ({ id: String(id), phones: [home] }));

  expect(await list(people)).toHaveLength(5000);

  expect(getAllDetails.mock.calls).toEqual([
    [['fullName', 'phones', 'thumbnail'], expect.anything()],
  ]);
});

test('Android is asked to sort by name', async () => {
  await list([]);

  expect(getAllDetails).toHaveBeenCalledWith(expect.anything(), { sortOrder: 'givenName' });
});

test("an iPhone sorts in its owner's order", async () => {
  runOnIphone();

  await list([]);

  expect(getAllDetails).toHaveBeenCalledWith(expect.anything(), { sortOrder: 'userDefault' });
});

test("a person's default number is the preferred one", async () => {
  const [mum] = await list([{ id: 'mum', phones: [home, mobile] }], async () => [mobile.id]);

  expect(mum.numbers).toEqual([
    { text: home.number, kind: 'home', isPreferred: false },
    { text: mobile.number, kind: 'mobile', isPreferred: true },
  ]);
});

test('people are listed even when the default numbers cannot be read', async () => {
  const people = await list([{ id: 'mum', phones: [home] }], () => Promise.reject(new Error()));

  expect(people).toHaveLength(1);
});

test.each([
  ['iPhone', 'mobile'],
  ['workMobile', 'work'],
  ['Allotment', 'other'],
])('the label %s is of the kind %s', async (label, kind) => {
  const [mum] = await list([{ id: 'mum', phones: [{ ...home, label }] }]);

  expect(mum.numbers[0].kind).toBe(kind);
});

test('an entry with nothing filled in is listed as empty', async () => {
  const people = await list([{ id: 'blank', fullName: null, phones: [{ id: '3' }] }]);

  expect(people).toEqual([{ id: 'blank', name: '', numbers: [], thumbnailUri: null }]);
});
