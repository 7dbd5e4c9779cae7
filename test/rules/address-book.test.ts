import { bestNumberOf, createContactSearch } from '../../src/rules/address-book';

function number(text, kind = 'home', isPreferred = false) {
  return { text, kind, isPreferred };
}

function person(name, ...numbers) {
  return { id: name, name, numbers, thumbnailUri: null };
}

describe('searching', () => {
  const contacts = [
    person('Anna Müller', number('+49 30 23125 101')),
    person('Anna Smith', number('(202) 555-0123'), number('202-555-0188')),
    person('Jean-Luc', number('06 12 34 56 78')),
    person('Room 47'),
  ];
  const search = createContactSearch(contacts);

  test('for nothing gives the same array', () => {
    expect(search('  ')).toBe(contacts);
  });

  test.each([
    ['keeps the order of the address book', 'ann', ['Anna Müller', 'Anna Smith']],
    ['ignores case and accents', 'MULLER', ['Anna Müller']],
    ['takes words in any order', 'smith anna', ['Anna Smith']],
    ['takes a space for a hyphen', 'jean luc', ['Jean-Luc']],
    ['finds digits in a name', 'room 47', ['Room 47']],
    ['finds the end of a second number', '0188', ['Anna Smith']],
    ['takes a name and digits together', 'anna 555', ['Anna Smith']],
    ['does not run two numbers together', '0123202', []],
    ['tells one country from another', '+43 30 23125 101', []],
    ['finds nobody when one word is missing', 'anna jones', []],
  ])('%s', (_, query, names) => {
    expect(search(query).map((contact) => contact.name)).toEqual(names);
  });

  test.each([
    ['2025550123', '(202) 555-0123'],
    ['(202) 555-0123', '+12025550123'],
    ['1 202 555', '202.555.0123'],
    ['+1 202 555 0123', '1 (202) 555-0123'],
    ['020 7946', '+44 20 7946 0123'],
    ['+44 20 7946', '020 7946 0123'],
    ['+442079460123', '+44 (0)20 7946 0123'],
    ['0044 20 7946', '+442079460123'],
    ['+44 20 7946 0123', '011 44 20 7946 0123'],
    ['8 912 345', '+7 912 345-67-89'],
    ['+7 912 345', '8 (912) 345-67-89'],
    ['+91 81234', '81234 56789'],
    ['０９０ー１２３４', '+81 90-1234-5678'],
    ['٠١٠٠١٢٣', '+20 100 123 4567'],
    ['0100123', '٠١٠ ٠١٢٣ ٤٥٦٧'],
  ])('for %s finds %s', (query, written) => {
    const owner = person('Owner', number(written));
    const other = person('Other', number('+61 491 570 156'));

    expect(createContactSearch([other, owner])(query)).toEqual([owner]);
  });
});

describe('the best number', () => {
  const home = number('202-555-0101');
  const mobile = number('202-555-0102', 'mobile');
  const preferred = number('202-555-0103', 'work', true);
  const brokenMobile = number('555-01', 'mobile');

  test.each([
    ['is the preferred one', [home, mobile, preferred], preferred],
    ['is else the mobile one', [home, mobile], mobile],
    ['is else the first', [home, number('202-555-0104', 'work')], home],
    ['is a valid one among equals', [brokenMobile, mobile], mobile],
    ['is the first when no equal is valid', [brokenMobile, number('?', 'mobile')], brokenMobile],
    ['is missing for a person without numbers', [], undefined],
  ])('%s', (_, numbers, best) => {
    expect(bestNumberOf(person('Anna', ...numbers), 'US')).toBe(best);
  });
});
