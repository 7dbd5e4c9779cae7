import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAGES, SLOTS_PER_PAGE } from '../../rules/setup';
import { useApp, useSetup } from '../../state/hooks';
import { Button, ButtonRow } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Message } from '../../ui/message';
import { Row } from '../../ui/row';
import { openEditor } from '../shared/open-editor';
import { SlotGrid } from '../shared/slot-grid';
import { useChange } from '../shared/use-change';

export function PeopleSection(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const edit = useCallback((slotIndex: number) => openEditor(app, slotIndex), [app]);
  return (
    <Section title={t('settings.people')}>
      <SlotGrid emptyLabel="settings.addToSlot" onPress={edit} />
      <Button
        kind="soft"
        icon="users"
        label={t('settings.addSeveral')}
        onPress={() => router.navigate('/add-people')}
      />
      <PageCount />
    </Section>
  );
}

function PageCount(): ReactElement {
  const { t } = useTranslation();
  const { speech } = useApp();
  const { pageCount } = useSetup().settings;
  const { change, refusal } = useChange();

  function setPageCount(count: number): void {
    const wasSaved = change({ type: 'setPageCount', pageCount: count });
    if (wasSaved) speech.announce(t('settings.pages', { count }));
  }

  const buttons = (
    <ButtonRow>
      <Button
        kind="soft"
        icon="minusCircle"
        label={t('settings.fewer')}
        disabled={pageCount === 1}
        onPress={() => setPageCount(pageCount - 1)}
      />
      <Button
        kind="soft"
        icon="plusCircle"
        label={t('settings.more')}
        disabled={pageCount === MAX_PAGES}
        onPress={() => setPageCount(pageCount + 1)}
      />
    </ButtonRow>
  );

  return (
    <>
      <Card>
        <Row
          title={t('settings.pages', { count: pageCount })}
          detail={t('settings.slots', { count: pageCount * SLOTS_PER_PAGE })}
          value={buttons}
        />
      </Card>
      {refusal && <Message tone="bad">{refusal}</Message>}
    </>
  );
}
