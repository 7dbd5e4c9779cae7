import { faceColors, themes } from '../../src/ui/theme';

// WCAG 2's relative luminance and contrast ratio.
function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const share = parseInt(hex, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const luminances = [luminance(first), luminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(themes))('in the %s theme', (_, theme) => {
  test.each(Object.entries(theme.inks))('the ink "%s" has 7:1 on every ground', (_, ink) => {
    for (const ground of [theme.page, theme.card, theme.selected]) {
      expect(contrast(ink, ground)).toBeGreaterThanOrEqual(7);
    }
  });

  test.each(Object.entries(theme.surfaces))('text on "%s" has 7:1', (_, { text, background }) => {
    expect(contrast(text, background)).toBeGreaterThanOrEqual(7);
  });
});

test.each(faceColors)('initials on $background have 7:1', ({ text, background }) => {
  expect(contrast(text, background)).toBeGreaterThanOrEqual(7);
});
