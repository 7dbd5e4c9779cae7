import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { localeFor } from '../../rules/language';
import { bestEffort } from '../../device/best-effort';
import { useApp } from '../../state/hooks';

const formats = {
  weekday: { weekday: 'long' },
  date: { weekday: 'long', day: 'numeric', month: 'long' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: 'numeric', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function useDateFormat(format: keyof typeof formats): Intl.DateTimeFormat {
  const { language } = useTranslation().i18n;
  const { locale } = useApp().device;
  return useMemo(() => {
    const phoneTags = bestEffort(() => locale.languageTags()) ?? [];
    // The same digits as on the keypad and in phone numbers.
    const options = { ...formats[format], numberingSystem: 'latn' };
    return new Intl.DateTimeFormat(localeFor(language, phoneTags), options);
  }, [format, language, locale]);
}

export function useIs24HourClock(): boolean {
  const { locale } = useApp().device;
  return bestEffort(() => locale.uses24HourClock()) ?? true;
}

export function useTimeFormat(): Intl.DateTimeFormat {
  return useDateFormat(useIs24HourClock() ? 'time24' : 'time12');
}
