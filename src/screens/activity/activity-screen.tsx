import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { groupByDay } from '../../rules/activity';
import { useApp } from '../../state/hooks';
import { Card, Section } from '../../ui/card';
import { Note } from '../../ui/message';
import { Page, useBackToSettings } from '../shared/page';
import { EventRow } from './event-row';
import { LastTimes } from './last-times';
import { useTimeWords } from './use-time-words';

const EVENTS_SHOWN = 50;

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { activity } = useApp();
  const { log, isSaved } = useStore(activity.state);
  const { dayOf, timeOf } = useTimeWords();

  return (
    <Page title={t('activity.title')} back={useBackToSettings()}>
      {!isSaved && <Note tone="bad">{t('activity.notSaved')}</Note>}
      <LastTimes summary={log.summary} />
      {groupByDay(log.events.slice(0, EVENTS_SHOWN)).map((events) => (
        <Section key={events[0].id} title={dayOf(events[0].at)}>
          <Card>
            {events.map((event) => (
              <EventRow key={event.id} event={event} time={timeOf(event.at)} />
            ))}
          </Card>
        </Section>
      ))}
      {activity.hasLogSetAside() && <Note tone="soft">{t('activity.setAside')}</Note>}
    </Page>
  );
}
