import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../../rules/setup';
import { secondContactOf } from '../../rules/slots';
import { useSetup } from '../../state/hooks';
import { IconBadge } from '../../ui/marks';
import { LinkRow } from '../../ui/row';
import { ContactFace } from './contact-face';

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

/** Someone whom SOS calls, as a way to the screen that chooses them. */
export function HelperRow({ contact, route, ...words }: HelperRowProps): ReactElement {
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
