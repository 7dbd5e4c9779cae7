const FALLBACK_LANGUAGE = 'en';

/** `pt` for `pt-BR`. */
export function baseLanguage(tag: string): string {
  const [language] = tag.toLowerCase().split(/[-_]/);
  // Android's speech services list Chinese as Mandarin.
  return language === 'cmn' ? 'zh' : language;
}

export function isSameLanguage(tag: string, otherTag: string): boolean {
  return baseLanguage(tag) === baseLanguage(otherTag);
}

/** The caretaker's choice, else the first of the phone's languages that the app has. */
export function chooseLanguage(
  chosen: string | null,
  phoneTags: string[],
  available: string[],
): string {
  const wanted = chosen === null ? phoneTags : [chosen, ...phoneTags];
  for (const tag of wanted) {
    const relatives = available.filter((language) => isSameLanguage(language, tag));
    const match = relatives.find((language) => tag.startsWith(language)) ?? relatives[0];
    if (match) return match;
  }
  return FALLBACK_LANGUAGE;
}

/** A phone in British English keeps British dates, though the app has one English. */
export function localeFor(language: string, phoneTags: string[]): string {
  return phoneTags.find((tag) => tag.startsWith(`${language}-`)) ?? language;
}
