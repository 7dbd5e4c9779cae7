import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { inSlotOrder } from '../../rules/slots';
import { useSetup } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { SosBadge } from '../../ui/marks';
import { Note } from '../../ui/message';
import { ChoiceRow } from '../../ui/row';
import { ContactFace } from '../shared/contact-face';
import { DoneFooter } from '../shared/done-footer';
import { SecondPersonRow } from '../shared/helper-row';
import { Page, useBackToSettings } from '../shared/page';
import { SosWarning } from '../shared/sos-warning';
import { useChange } from '../shared/use-change';

export function SosContactScreen(): ReactElement {
  const { t } = useTranslation();
  const { contacts, settings } = useSetup();
  const { change, refusal } = useChange();
  const header = {
    title: t('sosContact.title'),
    advice: t('sosContact.advice'),
    back: useBackToSettings(),
  };

  if (contacts.length === 0) {
    return (
      <Page {...header}>
        <Note tone="soft">{t('sosContact.addFirst')}</Note>
        <Button
          icon="users"
          label={t('readiness.no_contacts.fix')}
          onPress={() => router.replace('/add-people')}
        />
      </Page>
    );
  }

  return (
    <Page {...header} footer={<DoneFooter refusal={refusal} />}>
      <Card>
        {inSlotOrder(contacts).map((contact) => (
          <ChoiceRow
            key={contact.id}
            role="radio"
            leading={<ContactFace contact={contact} />}
            title={contact.name}
            value={contact.id === settings.sosContactId && <SosBadge label={t('common.sos')} />}
            checked={contact.id === settings.sosContactId}
            onPress={() =>
              change({ type: 'setPreferences', preferences: { sosContactId: contact.id } })
            }
          />
        ))}
      </Card>
      <SosWarning />
      {settings.sosContactId !== null && (
        <Card>
          <SecondPersonRow />
        </Card>
      )}
    </Page>
  );
}
