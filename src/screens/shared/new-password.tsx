import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../rules/password';
import type { Saved } from '../../state/setup-store';
import { useAnnouncement } from '../../ui/feedback';
import { Message, Note } from '../../ui/message';
import { Page, type WayBack } from './page';
import { PasswordPad } from './password-pad';

interface NewPasswordProps {
  title: string;
  back: WayBack;
  save: (password: string) => Promise<Saved>;
}

/** Asks for a password twice, then hands it to `save` and shows any refusal. */
export function NewPassword({ title, back, save }: NewPasswordProps): ReactElement {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const isRepeating = first !== null;
  useAnnouncement(isRepeating ? t('password.repeat') : null);

  function takeFirst(password: string): void {
    if (password.length < MIN_PASSWORD_LENGTH) setError(t('password.tooShort'));
    else setFirst(password);
  }

  async function takeSecond(password: string): Promise<void> {
    if (password !== first) {
      setFirst(null);
      setError(t('password.mismatch'));
      return;
    }
    setIsSaving(true);
    const saved = await save(password);
    if (saved.ok) return;
    setIsSaving(false);
    setError(t('refusals.not_saved'));
  }

  const pad = (
    <PasswordPad
      submitLabel={isRepeating ? t('password.save') : t('password.next')}
      submitIcon="checkCircle"
      onSubmit={isRepeating ? takeSecond : takeFirst}
      onDigit={() => setError(null)}
      disabled={isSaving}
    />
  );

  return (
    <Page
      footer={pad}
      back={back}
      title={isRepeating ? t('password.repeat') : title}
      advice={isRepeating ? t('password.repeatPrompt') : t('password.length')}
    >
      {error ? (
        <Message tone="bad">{error}</Message>
      ) : (
        <Note tone="warning">{t('password.forgotten')}</Note>
      )}
    </Page>
  );
}
