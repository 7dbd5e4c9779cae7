import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceContact } from '../../rules/device-contact';
import { Face } from '../../ui/face';
import { ROW_PICTURE_SIZE } from '../../ui/marks';
import { Message } from '../../ui/message';
import { FactRow } from '../../ui/row';
import { PermissionHelp } from '../shared/permission-help';
import type { Emptiness } from './use-address-book';

export function WhyNobody({ emptiness }: { emptiness: Emptiness }): ReactElement {
  const { t } = useTranslation();
  if (emptiness === 'denied') return <PermissionHelp permission="contacts" />;
  return (
    <Message tone={emptiness === 'failed' ? 'bad' : 'soft'}>
      {t(`addressBook.${emptiness}`)}
    </Message>
  );
}

export function PersonFace({ person }: { person: DeviceContact }): ReactElement {
  const { name, thumbnailUri } = person;
  return (
    <Face name={name} photoUrl={thumbnailUri} colorIndex={name.length} size={ROW_PICTURE_SIZE} />
  );
}

/** A person who cannot be chosen, and why. */
export function UnavailableRow({
  person,
  reason,
}: {
  person: DeviceContact;
  reason: string;
}): ReactElement {
  return <FactRow leading={<PersonFace person={person} />} title={person.name} detail={reason} />;
}
