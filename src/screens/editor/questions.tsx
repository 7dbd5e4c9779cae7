import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../../rules/setup';
import { useApp, useSosContact } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';
import { Page, type WayBack } from '../shared/page';
import { useChange } from '../shared/use-change';

// These are pages rather than system dialogs, because a dialog would cover SOS.

export function DeleteQuestion({
  contact,
  back,
}: {
  contact: Contact;
  back: WayBack;
}): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useApp();
  const { change, refusal } = useChange();
  const isSosContact = useSosContact()?.id === contact.id;

  function deleteContact(): void {
    if (change({ type: 'deleteContact', id: contact.id })) drafts.close();
  }

  return (
    <Page
      title={t('editor.deleteQuestion', { name: contact.name })}
      advice={t('editor.deleteDetail')}
      back={back}
    >
      {isSosContact && <Message tone="warning">{t('editor.deleteSos')}</Message>}
      <Button label={t('editor.keep')} onPress={back.onPress} />
      <Button
        kind="danger"
        icon="trash"
        label={t('editor.deleteConfirm')}
        onPress={deleteContact}
      />
      {refusal && <Message tone="bad">{refusal}</Message>}
    </Page>
  );
}

export function DiscardQuestion({ back }: { back: WayBack }): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useApp();
  return (
    <Page title={t('editor.discardQuestion')} advice={t('editor.discardDetail')} back={back}>
      <Button icon="pencilSimple" label={t('editor.keepEditing')} onPress={back.onPress} />
      <Button
        kind="danger"
        icon="trash"
        label={t('editor.discardConfirm')}
        onPress={() => drafts.close()}
      />
    </Page>
  );
}
