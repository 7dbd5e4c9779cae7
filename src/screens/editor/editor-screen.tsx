import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasChanges, type Draft } from '../../rules/draft';
import { tileNameOf, type PickedPerson } from '../../rules/newcomers';
import { contactWithId } from '../../rules/slots';
import { useApp, useDraft, useSetup } from '../../state/hooks';
import { Message } from '../../ui/message';
import { ContactPicker } from '../address-book/contact-picker';
import { ContactForm, type EditorStep } from './contact-form';
import { MoveToSlot } from './move-to-slot';
import { DeleteQuestion, DiscardQuestion } from './questions';
import { usePhotoActions } from './use-photo-actions';

/** The Contact Editor and Add Contact. Closing the draft is what closes the screen. */
export function EditorScreen(): ReactElement | null {
  const draft = useDraft();
  return draft && <Editor draft={draft} />;
}

function Editor({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useApp();
  const setup = useSetup();
  const photo = usePhotoActions();
  const [step, setStep] = useState<EditorStep>('form');
  const [remark, setRemark] = useState(() =>
    hasChanges(draft, setup) ? t('editor.draftBack') : null,
  );
  const contact = contactWithId(setup.contacts, draft.contactId);
  const back = { label: t('common.back'), onPress: () => setStep('form') };

  function fillFrom(picked: PickedPerson): void {
    const { name, wasShortened } = tileNameOf(picked);
    // The old face must not stay above a new person's number.
    drafts.edit({
      name,
      number: picked.number.text,
      photoUri: null,
      deviceContactId: picked.person.id,
    });
    photo.importFrom(picked.person.id);
    setRemark(wasShortened ? t('editor.nameShortened') : null);
    setStep('form');
  }

  if (step === 'import') return <ContactPicker back={back} onPick={fillFrom} />;
  if (step === 'discard') return <DiscardQuestion back={back} />;
  if (step === 'move' && contact) return <MoveToSlot contact={contact} back={back} />;
  if (step === 'delete' && contact) return <DeleteQuestion contact={contact} back={back} />;
  return (
    <ContactForm draft={draft} contact={contact} photo={photo} onStep={setStep}>
      {remark && <Message tone="warning">{remark}</Message>}
    </ContactForm>
  );
}
