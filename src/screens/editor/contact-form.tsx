import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import type { Change } from '../../rules/changes';
import { hasChanges, readDraftNumber, type Draft } from '../../rules/draft';
import { readName } from '../../rules/name';
import type { Contact } from '../../rules/setup';
import { pageOf } from '../../rules/slots';
import { useApp, useSetup } from '../../state/hooks';
import { Button, ButtonRow } from '../../ui/button';
import { Message } from '../../ui/message';
import { Page } from '../shared/page';
import { useChange } from '../shared/use-change';
import { NameField } from './name-field';
import { NumberField } from './number-field';
import { PhotoField } from './photo-field';
import type { PhotoActions } from './use-photo-actions';

export type EditorStep = 'form' | 'import' | 'move' | 'delete' | 'discard';

interface ContactFormProps {
  draft: Draft;
  /** Undefined while adding. */
  contact: Contact | undefined;
  photo: PhotoActions;
  onStep: (step: EditorStep) => void;
  /** Shown above the fields. */
  children: ReactNode;
}

export function ContactForm({
  draft,
  contact,
  photo,
  onStep,
  children,
}: ContactFormProps): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useApp();
  const setup = useSetup();
  const isCopyingPhoto = useStore(drafts.state, (state) => state.isCopyingPhoto);
  const { change, refusal } = useChange();
  const [wasSaveTried, setWasSaveTried] = useState(false);
  const nameInput = useRef<TextInput>(null);
  const numberInput = useRef<TextInput>(null);

  const name = readName(draft.name);
  const number = readDraftNumber(draft, setup);
  // In Smart mode the caller may add someone, but may not read the phone's address book.
  const maySeeAddressBook = draft.isCaretakers || setup.settings.lockMode === 'off';

  function save(): void {
    setWasSaveTried(true);
    if (!name.ok) return nameInput.current?.focus();
    if (!number.ok) return numberInput.current?.focus();

    const { photoUri, deviceContactId, slotIndex } = draft;
    const details = { name: name.value, phoneE164: number.value, photoUri, deviceContactId };
    const wanted: Change = contact
      ? { type: 'editContact', id: contact.id, details }
      : { type: 'addContacts', contacts: [{ ...details, slotIndex }] };
    if (change(wanted)) drafts.close();
  }

  function leave(): void {
    if (hasChanges(draft, setup)) onStep('discard');
    else drafts.close();
  }

  const footer = (
    <>
      {refusal && <Message tone="bad">{refusal}</Message>}
      <Button
        icon="checkCircle"
        label={t('editor.save')}
        disabled={isCopyingPhoto}
        onPress={save}
      />
    </>
  );

  return (
    <Page
      title={contact ? t('editor.editTitle', { name: contact.name }) : t('editor.addTitle')}
      corner={t('editor.place', { page: pageOf(draft.slotIndex), slot: draft.slotIndex + 1 })}
      back={{ label: t('common.back'), onPress: leave }}
      footer={footer}
    >
      {children}
      <PhotoField draft={draft} photo={photo} isCopying={isCopyingPhoto} />
      {maySeeAddressBook && (
        <Button
          kind="soft"
          icon="addressBook"
          label={t('editor.import')}
          onPress={() => onStep('import')}
        />
      )}
      <NameField
        ref={nameInput}
        typed={draft.name}
        cause={wasSaveTried && !name.ok ? name.cause : null}
      />
      <NumberField ref={numberInput} typed={draft.number} read={number} showsError={wasSaveTried} />
      {contact && (
        <ButtonRow>
          <Button
            kind="outlined"
            icon="arrowsOutCardinal"
            label={t('editor.move')}
            onPress={() => onStep('move')}
          />
          <Button
            kind="danger"
            icon="trash"
            label={t('editor.delete')}
            onPress={() => onStep('delete')}
          />
        </ButtonRow>
      )}
    </Page>
  );
}
