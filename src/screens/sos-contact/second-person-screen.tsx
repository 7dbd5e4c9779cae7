import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { inSlotOrder } from '../../rules/slots';
import { useSetup } from '../../state/hooks';
import { Card } from '../../ui/card';
import { ChoiceRow } from '../../ui/row';
import { ContactFace } from '../shared/contact-face';
import { DoneFooter } from '../shared/done-footer';
import { Page } from '../shared/page';
import { useChange } from '../shared/use-change';

export function SecondPersonScreen(): ReactElement {
  const { t } = useTranslation();
  const { contacts, settings } = useSetup();
  const { change, refusal } = useChange();
  const others = inSlotOrder(contacts).filter((contact) => contact.id !== settings.sosContactId);

  function choose(secondContactId: string | null): void {
    change({ type: 'setPreferences', preferences: { secondContactId } });
  }

  return (
    <Page
      title={t('sosContact.secondTitle')}
      advice={t('sosContact.secondAdvice')}
      back={{ label: t('common.back'), onPress: router.back }}
      footer={<DoneFooter refusal={refusal} />}
    >
      <Card>
        <ChoiceRow
          role="radio"
          title={t('settings.nobody')}
          checked={settings.secondContactId === null}
          onPress={() => choose(null)}
        />
        {others.map((contact) => (
          <ChoiceRow
            key={contact.id}
            role="radio"
            leading={<ContactFace contact={contact} />}
            title={contact.name}
            checked={contact.id === settings.secondContactId}
            onPress={() => choose(contact.id)}
          />
        ))}
      </Card>
    </Page>
  );
}
