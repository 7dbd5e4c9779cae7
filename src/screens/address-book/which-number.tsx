import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceContact } from '../../rules/device-contact';
import type { PickedPerson } from '../../rules/newcomers';
import { Card } from '../../ui/card';
import { IconBadge } from '../../ui/marks';
import { LinkRow } from '../../ui/row';
import { Page } from '../shared/page';

interface WhichNumberProps {
  person: DeviceContact;
  onPick: (picked: PickedPerson) => void;
  onBack: () => void;
}

export function WhichNumber({ person, onPick, onBack }: WhichNumberProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page
      title={t('addressBook.whichNumber', { name: person.name })}
      back={{ label: t('common.back'), onPress: onBack }}
    >
      <Card>
        {person.numbers.map((number, index) => (
          <LinkRow
            key={index}
            leading={<IconBadge icon="phone" />}
            title={number.text}
            detail={t(`addressBook.kinds.${number.kind}`)}
            onPress={() => onPick({ person, number })}
          />
        ))}
      </Card>
    </Page>
  );
}
