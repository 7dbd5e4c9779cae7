import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedPerson } from '../../rules/newcomers';
import { freeSlots } from '../../rules/slots';
import { addPeople, type AddReport, type Progress } from '../../state/add-people';
import { useApp, useSetup } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';
import { TextField } from '../../ui/text-field';
import { WhyNobody } from '../address-book/parts';
import { useAddressBook } from '../address-book/use-address-book';
import { openEditor } from '../shared/open-editor';
import { useBackToSettings } from '../shared/page';
import { ListPage } from '../shared/list-page';
import { Copying, Report } from './outcome';
import { PersonRow } from './person-row';

export function AddPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const { contacts, settings } = useSetup();
  const back = useBackToSettings();
  const [query, setQuery] = useState('');
  const { matches, emptiness } = useAddressBook(query);
  // By the person's id. A Map keeps the order of ticking, which is the order of the slots.
  const [picks, setPicks] = useState(new Map<string, PickedPerson>());
  const [progress, setProgress] = useState<Progress | null>(null);
  const [report, setReport] = useState<AddReport | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const slots = freeSlots(contacts);
  const isFull = picks.size >= slots.length;

  function pick(picked: PickedPerson): void {
    const { id } = picked.person;
    if (picks.has(id) || !isFull) setPicks(new Map(picks).set(id, picked));
  }

  function unpick(id: string): void {
    const remaining = new Map(picks);
    remaining.delete(id);
    setPicks(remaining);
  }

  function goOn({ addedCount }: AddReport): void {
    if (addedCount > 0 && settings.sosContactId === null) router.replace('/sos-contact');
    else router.back();
  }

  async function add(): Promise<void> {
    const added = await addPeople(app, [...picks.values()], setProgress);
    setHasFailed(!added.ok);
    if (!added.ok) setProgress(null);
    else if (added.value.remarks.length > 0) setReport(added.value);
    else goOn(added.value);
  }

  function typeInstead(): void {
    router.back();
    openEditor(app, slots[0]);
  }

  if (report) return <Report report={report} onDone={() => goOn(report)} />;
  if (progress) return <Copying progress={progress} />;

  const footer = (
    <>
      {isFull && <Message tone="warning">{t('addPeople.full')}</Message>}
      {hasFailed && <Message tone="bad">{t('refusals.not_saved')}</Message>}
      {picks.size > 0 ? (
        <Button icon="users" label={t('addPeople.add', { count: picks.size })} onPress={add} />
      ) : (
        <Button
          kind="outlined"
          icon="pencilSimple"
          label={t('addPeople.typeInstead')}
          disabled={isFull}
          onPress={typeInstead}
        />
      )}
    </>
  );

  return (
    <ListPage
      title={t('addPeople.title')}
      advice={t('addPeople.advice')}
      back={back}
      footer={footer}
      sections={[{ data: matches }]}
      keyOf={(person) => person.id}
      renderRow={(person) => (
        <PersonRow
          person={person}
          pickedNumber={picks.get(person.id)?.number}
          onPick={(number) => pick({ person, number })}
          onUnpick={() => unpick(person.id)}
        />
      )}
    >
      <TextField kind="search" label={t('addressBook.search')} value={query} onChange={setQuery} />
      {emptiness && <WhyNobody emptiness={emptiness} />}
    </ListPage>
  );
}
