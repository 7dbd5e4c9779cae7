import { useTranslation } from 'react-i18next';
import { recentDay } from '../../rules/clock';
import { useDateFormat, useTimeFormat } from './use-date-format';

interface TimeWords {
  dayOf: (at: string) => string;
  timeOf: (at: string) => string;
}

export function useTimeWords(): TimeWords {
  const { t } = useTranslation();
  const dateFormat = useDateFormat('date');
  const timeFormat = useTimeFormat();
  return {
    dayOf(at) {
      const day = recentDay(new Date(at), new Date());
      return day ? t(`activity.${day}`) : dateFormat.format(new Date(at));
    },
    timeOf: (at) => timeFormat.format(new Date(at)),
  };
}
