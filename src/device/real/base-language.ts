/** `pt` for `pt-BR`. */
export function baseLanguage(tag: string): string {
  const [language] = tag.toLowerCase().split(/[-_]/);
  // Android's speech services list Chinese as Mandarin.
  return language === 'cmn' ? 'zh' : language;
}

export function isSameLanguage(tag: string, otherTag: string): boolean {
  return baseLanguage(tag) === baseLanguage(otherTag);
}
