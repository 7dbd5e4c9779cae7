import type english from './texts/en';

export type Texts = typeof english;

interface Language {
  name: string;
  load: () => Texts;
}

// `require` inside a function keeps every language but the one in use unloaded.
/* eslint-disable @typescript-eslint/no-require-imports */
export const languages: Record<string, Language> = {
  en: { name: 'English', load: () => require('./texts/en').default },
};
