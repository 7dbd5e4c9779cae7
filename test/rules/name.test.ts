import * as fc from 'fast-check';

import { initialsOf, readName, shortenName } from '../../src/rules/name';
import { accept, refuse } from '../../src/rules/result';
import cases from '../cases/names.json';

const accepted = cases.filter((sample) => sample.stored);
const refused = cases.filter((sample) => sample.refused);

describe('a name is accepted', () => {
  test.each([
    ...accepted,
    { typed: 'An\ufeffna', stored: 'Anna', why: 'byte order mark is not a space' },
    { typed: 'Gran\u00adny', stored: 'Granny', why: 'soft hyphen is dropped' },
    { typed: 'Mum \ud83d', stored: 'Mum', why: 'half of a cut emoji is dropped' },
    { typed: 'Mum \u200d Dad', stored: 'Mum Dad', why: 'joiner that joins nothing is dropped' },
    { typed: 'Mum ❤️', stored: 'Mum ❤️', why: 'heart keeps the mark that makes it red' },
    { typed: '👩🏻‍❤️‍💋‍👨🏿'.repeat(30), stored: '👩🏻‍❤️‍💋‍👨🏿'.repeat(30), why: 'thirty of the longest emoji' },
  ])('$why', ({ typed, stored }) => {
    expect(readName(typed)).toEqual(accept(stored));
  });
});

describe('a name is refused', () => {
  test.each([
    ...refused,
    { typed: '\u3164', refused: 'empty', why: 'only a Hangul filler' },
    { typed: '\u200d\ufe0f', refused: 'empty', why: 'only joiners' },
    { typed: 'Anna '.repeat(1_000_000), refused: 'too_long', why: 'huge paste' },
    { typed: 'a' + '\u0301'.repeat(50), refused: 'too_long', why: 'letter under fifty marks' },
    { typed: 'a' + '\u0301\u0323'.repeat(50_000), refused: 'too_long', why: 'endless marks' },
  ])('$why', ({ typed, refused: cause }) => {
    expect(readName(typed)).toEqual(refuse(cause));
  });
});

describe('initials', () => {
  test.each([
    ...accepted,
    { stored: 'Room 12', initials: 'R1', why: 'digit is an initial' },
    { stored: 'Oma 🇩🇪', initials: 'O🇩🇪', why: 'country flag stays whole' },
    { stored: 'ßeta', initials: 'ß', why: 'one letter never becomes two' },
    { stored: ':-)', initials: '', why: 'punctuation alone gives none' },
  ])('$why', ({ stored, initials }) => {
    expect(initialsOf(stored)).toBe(initials);
  });
});

describe('shortening', () => {
  test.each([
    ['tidies a short name', '  Uncle   Tom ', 'Uncle Tom'],
    ['cuts at thirty characters', 'a'.repeat(31), 'a'.repeat(30)],
    ['keeps an emoji at the cut whole', `${'a'.repeat(29)}👵🏽b`, `${'a'.repeat(29)}👵🏽`],
    ['leaves no space at the end', `${'a'.repeat(29)} b`, 'a'.repeat(29)],
    ['keeps the letter under a pile of marks', `Max${'\u0336'.repeat(50)}i`, 'Maxi'],
    ['gives nothing for a blank text', ' \u200b ', ''],
  ])('%s', (_, text, shortened) => {
    expect(shortenName(text)).toBe(shortened);
  });

  test('gives a name that is stored unchanged, whatever the text', () => {
    const awkward = fc.constantFrom(' ', '\u200d', '\ud83d', '\u0301'.repeat(9), 'ᄀ'.repeat(16));
    const unit = fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 2 }));

    fc.assert(
      fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (text) => {
        const name = shortenName(text);
        fc.pre(name !== '');
        expect(readName(name)).toEqual(accept(name));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
