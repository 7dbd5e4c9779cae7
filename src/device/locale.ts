export interface Locale {
  /** The phone's languages, best first, such as `en-GB`. */
  languageTags(): string[];
  /** Two capital letters, or null when unknown. */
  simCountry(): string | null;
  /** Two capital letters, or null when unknown. */
  region(): string | null;
  uses24HourClock(): boolean;
}
