import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { latestByDay } from '../../rules/activity';
import { useApp } from '../../state/hooks';
import { Note } from '../../ui/message';
import { ListPage } from '../shared/list-page';
import { useBackToSettings } from '../shared/page';
import { EventRow } from './event-row';
import { LastTimes } from './last-times';
import { useTimeWords } from '../shared/use-time-words';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { activity } = useApp();
  const { log, isSaved } = useStore(activity.state);
  const { dayOf, timeOf } = useTimeWords();
  const days = latestByDay(log);

  return (
    <ListPage
      title={t('activity.title')}
      back={useBackToSettings()}
      sections={days.map((events) => ({ title: dayOf(events[0].at), data: events }))}
      keyOf={(event) => event.id}
      renderRow={(event) => <EventRow event={event} time={timeOf(event.at)} />}
    >
      {!isSaved && <Note tone="bad">{t('activity.notSaved')}</Note>}
      <LastTimes summary={log.summary} />
      {activity.hasLogSetAside() && <Note tone="soft">{t('activity.setAside')}</Note>}
    </ListPage>
  );
}
