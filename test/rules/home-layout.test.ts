import { layOutHome } from '../../src/rules/home-layout';
import { contact, crowd, longJapaneseName, mum } from '../support/people';
import { setupWith } from '../support/phone';
import { SCREEN_SIZES } from '../support/screen-sizes';

/** What a screen leaves for Home, after margins, SOS and system bars of the given height. */
function spaceOf(width, height, systemBars = 48) {
  return { width: width - 24, height: height - systemBars - 100 };
}

const ORDINARY = spaceOf(390, 844);

function slotsShown(options, space = ORDINARY, fontScale = 1) {
  return layOutHome(setupWith(options), space, fontScale).screenfuls.map(({ rows }) => rows.flat());
}

describe('under Full lock', () => {
  test('at least four slots are drawn', () => {
    expect(slotsShown({ contacts: [mum] })).toEqual([[0, 1, 2, 3]]);
  });

  test('gaps stay, and rows and pages after the last contact go', () => {
    const contacts = [mum, contact('Ida', '+12025550100', 4)];

    expect(slotsShown({ contacts, pageCount: 3 })).toEqual([[0, 1, 2, 3, 4, 5]]);
  });

  test('a screenful with nobody on it is skipped', () => {
    const contacts = [mum, contact('Ida', '+12025550100', 9)];

    expect(slotsShown({ contacts }, spaceOf(320, 568))).toEqual([
      [0, 1, 2, 3],
      [8, 9],
    ]);
  });
});

test('while adding is allowed, all ten slots of every page are drawn', () => {
  const pages = slotsShown({ contacts: [mum], lockMode: 'smart', pageCount: 3 });

  expect(pages.map((slots) => slots.length)).toEqual([10, 10, 10]);
});

test('a phone with a notch still shows whole pages beside the arrows', () => {
  expect(slotsShown({ contacts: crowd(20) }, spaceOf(390, 844, 47 + 34))).toHaveLength(2);
});

test('a small phone shows a page as several screenfuls', () => {
  expect(slotsShown({ contacts: crowd(10) }, spaceOf(360, 640))).toEqual([
    [0, 1, 2, 3, 4, 5],
    [6, 7, 8, 9],
  ]);
});

test.each([
  [1.5, 2],
  [1.6, 1],
])('at font scale %d there are %i columns', (fontScale, columns) => {
  const { screenfuls } = layOutHome(setupWith({ contacts: crowd(10) }), ORDINARY, fontScale);

  expect(screenfuls[0].rows[0]).toHaveLength(columns);
});

describe.each(SCREEN_SIZES)('at $width×$height', ({ width, height }) => {
  describe.each([1, 1.5, 2])('and font scale %d', (fontScale) => {
    const contacts = crowd(50, (slot) => (slot < 20 ? `Al ${slot}` : longJapaneseName(slot)));
    const { screenfuls } = layOutHome(
      setupWith({ contacts }),
      spaceOf(width, height, 72),
      fontScale,
    );
    const looks = screenfuls.map(({ look }) => look);

    test('everybody is shown once, in slot order', () => {
      expect(screenfuls.flatMap(({ rows }) => rows.flat())).toEqual([...Array(50).keys()]);
    });

    test('no photo is under 64 dp', () => {
      expect(Math.min(...looks.map((look) => look.photoHeight))).toBeGreaterThanOrEqual(64);
    });

    test('names are 28 or more, and two scaled lines of a long one have room', () => {
      const { nameSize, nameHeight, maxNameScale } = looks.at(-1);

      expect(Math.min(...looks.map((look) => look.nameSize))).toBe(28);
      expect(nameHeight).toBeGreaterThanOrEqual(
        2 * 1.25 * nameSize * Math.min(fontScale, maxNameScale),
      );
    });
  });
});
