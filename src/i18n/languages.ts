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
  ja: { name: '日本語', load: () => require('./texts/ja').default },
  es: { name: 'Español', load: () => require('./texts/es').default },
  de: { name: 'Deutsch', load: () => require('./texts/de').default },
  fr: { name: 'Français', load: () => require('./texts/fr').default },
  it: { name: 'Italiano', load: () => require('./texts/it').default },
  'pt-BR': { name: 'Português (Brasil)', load: () => require('./texts/pt-BR').default },
  'zh-Hans': { name: '简体中文', load: () => require('./texts/zh-Hans').default },
  ko: { name: '한국어', load: () => require('./texts/ko').default },
  hi: { name: 'हिन्दी', load: () => require('./texts/hi').default },
  ar: { name: 'العربية', load: () => require('./texts/ar').default },
  uk: { name: 'Українська', load: () => require('./texts/uk').default },
};
