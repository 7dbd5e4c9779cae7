import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '../locale';
import { bestEffort } from '../best-effort';

export class RealLocale implements Locale {
  constructor(private readonly readSimCountry: () => string | null) {}

  languageTags(): string[] {
    return getLocales().map((locale) => locale.languageTag);
  }

  simCountry(): string | null {
    return toCountry(bestEffort(this.readSimCountry) ?? null);
  }

  region(): string | null {
    return toCountry(getLocales()[0].regionCode);
  }

  uses24HourClock(): boolean {
    return getCalendars()[0].uses24hourClock ?? false;
  }
}

/** A region can also be empty, or a number: 419 is Latin America. */
function toCountry(region: string | null): string | null {
  return region !== null && /^[a-z]{2}$/i.test(region) ? region.toUpperCase() : null;
}
