const FALLBACK_LANGUAGE = 'en';

function sameLanguage(first: string, second: string): boolean {
  return first.split('-')[0] === second.split('-')[0];
}

/** The caretaker's choice, else the first of the phone's languages that the app has. */
export function chooseLanguage(
  chosen: string | null,
  phoneTags: string[],
  available: string[],
): string {
  const wanted = chosen === null ? phoneTags : [chosen, ...phoneTags];
  for (const tag of wanted) {
    const relatives = available.filter((language) => sameLanguage(language, tag));
    const match = relatives.find((language) => tag.startsWith(language)) ?? relatives[0];
    if (match) return match;
  }
  return FALLBACK_LANGUAGE;
}

/** A phone in British English keeps British dates, though the app has one English. */
export function localeFor(language: string, phoneTags: string[]): string {
  return phoneTags.find((tag) => tag.startsWith(`${language}-`)) ?? language;
}
