import { useColorScheme } from 'react-native';

const INK = '#1C1917';
const CREAM = '#FBF6EE';
const WHITE = '#FFFFFF';
const SOS_RED = '#AD1219';

/** A background and the colours that go on it. */
export interface Surface {
  background: string;
  text: string;
  border: string;
}

function surface(background: string, text: string, border = background): Surface {
  return { background, text, border };
}

const light = {
  page: CREAM,
  card: WHITE,
  selected: '#E4EBF7',
  line: '#E2D9CB',
  outline: '#776E65',
  /** Each of these may stand on `page`, `card` or `selected`. */
  inks: {
    text: INK,
    secondary: '#524A43',
    action: '#1F4788',
    good: '#08552D',
    bad: '#980F16',
  },
  surfaces: {
    sos: surface(SOS_RED, WHITE),
    onSos: surface(WHITE, INK),
    countdown: surface(WHITE, SOS_RED, '#FFE3DF'),
    call: surface('#35C274', INK, '#0A6435'),
    back: surface('#E2E4E8', INK, '#776E65'),
    key: surface(WHITE, INK, '#776E65'),
    primary: surface('#1F4788', WHITE),
    soft: surface('#E4EBF7', '#1F4788'),
    outlined: surface(WHITE, '#1F4788', '#1F4788'),
    danger: surface(WHITE, SOS_RED, SOS_RED),
    warning: surface('#FFD772', INK),
    good: surface('#DDF5E6', '#08552D'),
    bad: surface('#FFE3DF', '#980F16'),
  },
};

const dark: Theme = {
  page: '#14110F',
  card: '#292420',
  selected: '#1E2B44',
  line: '#45403B',
  outline: '#948A80',
  inks: {
    text: CREAM,
    secondary: '#D2C9BE',
    action: '#A9C4F5',
    good: '#8FE0B0',
    bad: '#FFB4AB',
  },
  surfaces: {
    ...light.surfaces,
    sos: surface(SOS_RED, WHITE, '#FFE3DF'),
    back: surface('#45403B', CREAM, '#948A80'),
    key: surface('#292420', CREAM, '#948A80'),
    primary: surface('#A9C4F5', INK),
    soft: surface('#1E2B44', '#A9C4F5'),
    outlined: surface('#292420', '#A9C4F5', '#A9C4F5'),
    danger: surface('#292420', '#FFB4AB', '#FFB4AB'),
    good: surface('#12301F', '#8FE0B0'),
    bad: surface('#451512', '#FFB4AB'),
  },
};

export const themes = { light, dark };

export type Theme = typeof light;
export type Ink = keyof Theme['inks'];
export type SurfaceName = keyof Theme['surfaces'];

/** One for each slot of a page, so that no two neighbours look alike. */
export const faceColors = [
  surface('#68D6E3', INK),
  surface('#8D9FFF', INK),
  surface('#E78F77', INK),
  surface('#1142E6', WHITE),
  surface('#884061', WHITE),
  surface('#FFC64B', INK),
  surface('#F5FFB3', INK),
  surface('#000539', WHITE),
  surface('#FFE3DF', INK),
  surface('#321C02', WHITE),
];

export const FONT_FAMILY = 'Atkinson Hyperlegible Next';

export const textSizes = {
  countdown: 128,
  callerTitle: 44,
  callerButton: 40,
  caller: 28,
  title: 30,
  heading: 22,
  body: 18,
};

export const targets = { call: 128, sos: 88, caller: 72, caretaker: 56 };

export const space = { small: 8, medium: 12, large: 16, section: 24 };

export const radii = { small: 12, medium: 16, large: 28 };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}
