import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../../rules/setup';
import { useApp } from '../../state/hooks';
import { Message } from '../../ui/message';
import { Page, type WayBack } from '../shared/page';
import { SlotGrid } from '../shared/slot-grid';
import { useChange } from '../shared/use-change';

export function MoveToSlot({ contact, back }: { contact: Contact; back: WayBack }): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useApp();
  const { change, refusal } = useChange();

  function moveTo(slotIndex: number): void {
    if (!change({ type: 'moveContact', id: contact.id, slotIndex })) return;
    drafts.edit({ slotIndex });
    back.onPress();
  }

  return (
    <Page
      title={t('editor.move')}
      advice={t('editor.moveAdvice')}
      back={back}
      footer={refusal && <Message tone="bad">{refusal}</Message>}
    >
      <SlotGrid emptyLabel="editor.moveTo" onPress={moveTo} />
    </Page>
  );
}
