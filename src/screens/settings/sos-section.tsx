import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../../rules/setup';
import { secondContactOf, sosContactOf } from '../../rules/slots';
import { useApp, useSetup } from '../../state/hooks';
import { Card, Section } from '../../ui/card';
import { IconBadge } from '../../ui/marks';
import { LinkRow } from '../../ui/row';
import { ContactFace } from '../shared/contact-face';

export function SosSection(): ReactElement {
  const { t } = useTranslation();
  const { sos } = useApp();
  const contact = sosContactOf(useSetup());

  return (
    <Section title={t('common.sos')}>
      <Card>
        <HelperRow title={t('settings.sosContact')} contact={contact} route="/sos-contact" />
        {contact && <SecondPersonRow />}
        {contact && (
          <LinkRow
            leading={<IconBadge icon="siren" surface="bad" />}
            title={t('settings.practice')}
            detail={t('settings.practiceDetail')}
            onPress={() => sos.send({ type: 'PRACTICE', contact })}
          />
        )}
      </Card>
    </Section>
  );
}

export function SecondPersonRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <HelperRow
      title={t('settings.secondPerson')}
      detail={t('sosContact.secondDetail')}
      contact={secondContactOf(useSetup())}
      route="/second-person"
    />
  );
}

interface HelperRowProps {
  title: string;
  detail?: string;
  contact: Contact | undefined;
  route: string;
}

function HelperRow({ contact, route, ...words }: HelperRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkRow
      {...words}
      leading={contact ? <ContactFace contact={contact} /> : <IconBadge icon="users" />}
      value={contact?.name ?? t('settings.nobody')}
      onPress={() => router.navigate(route)}
    />
  );
}
