import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActivitySummary } from '../../rules/activity';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/row';
import { EventBadge } from './event-row';
import { useTimeWords } from '../shared/use-time-words';

export function LastTimes({ summary }: { summary: ActivitySummary }): ReactElement {
  const { t } = useTranslation();
  const { dayOf, timeOf } = useTimeWords();

  function momentOf(at: string | null): string {
    if (at === null) return t('activity.never');
    return t('activity.moment', { day: dayOf(at), time: timeOf(at) });
  }

  function lastCall(): string {
    const moment = momentOf(summary.lastCallAt);
    const name = summary.lastCallName;
    if (name === null) return moment;
    const wasDialed = summary.lastCallOutcome === 'dialed';
    return t(wasDialed ? 'activity.lastDialed' : 'activity.lastDialerOpened', { name, moment });
  }

  return (
    <Card>
      <FactRow
        leading={<EventBadge type="launch" />}
        title={t('activity.lastLaunch')}
        detail={momentOf(summary.lastLaunchAt)}
      />
      <FactRow
        leading={<EventBadge type="call" />}
        title={t('activity.lastCall')}
        detail={lastCall()}
      />
      <FactRow
        leading={<EventBadge type="charging_start" />}
        title={t('activity.lastCharging')}
        detail={momentOf(summary.lastChargingAt)}
      />
    </Card>
  );
}
