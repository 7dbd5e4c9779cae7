import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';

/** Ends a page whose choices are saved as they are made, and shows why one was not. */
export function DoneFooter({ refusal }: { refusal?: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {refusal && <Message tone="bad">{refusal}</Message>}
      <Button label={t('common.done')} onPress={router.back} />
    </>
  );
}
