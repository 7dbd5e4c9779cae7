import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceContact } from '../../rules/device-contact';
import type { PickedPerson } from '../../rules/newcomers';
import { LinkRow } from '../../ui/row';
import { TextField } from '../../ui/text-field';
import type { WayBack } from '../shared/page';
import { ListPage } from '../shared/list-page';
import { PersonFace, UnavailableRow, WhyNobody } from './parts';
import { useAddressBook } from './use-address-book';
import { WhichNumber } from './which-number';

interface ContactPickerProps {
  back: WayBack;
  onPick: (picked: PickedPerson) => void;
}

/** The Device Contact Picker: one person, and one of their numbers. */
export function ContactPicker({ back, onPick }: ContactPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { matches, emptiness } = useAddressBook(query);
  const [asking, setAsking] = useState<DeviceContact | null>(null);

  function renderRow(person: DeviceContact): ReactElement {
    const [number, ...otherNumbers] = person.numbers;
    if (!number) return <UnavailableRow person={person} reason={t('addressBook.noNumber')} />;
    return (
      <LinkRow
        leading={<PersonFace person={person} />}
        title={person.name || number.text}
        detail={number.text}
        onPress={() => (otherNumbers.length > 0 ? setAsking(person) : onPick({ person, number }))}
      />
    );
  }

  if (asking) return <WhichNumber person={asking} onPick={onPick} onBack={() => setAsking(null)} />;
  return (
    <ListPage
      title={t('addressBook.title')}
      back={back}
      sections={[{ data: matches }]}
      keyOf={(person) => person.id}
      renderRow={renderRow}
    >
      <TextField kind="search" label={t('addressBook.search')} value={query} onChange={setQuery} />
      {emptiness && <WhyNobody emptiness={emptiness} />}
    </ListPage>
  );
}
