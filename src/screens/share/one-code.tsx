import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransferPayload } from '../../rules/setup';
import { firstTwoPages, writeSetupCode } from '../../rules/setup-code';
import { useSosContact } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Message, Note } from '../../ui/message';
import { CodeCard } from './code-card';

export function OneCode({ payload }: { payload: TransferPayload }): ReactElement {
  const code = writeSetupCode(payload);
  if (!code) return <TooMany firstPages={firstTwoPages(payload)} />;
  return <CodeCard payload={payload} codes={[code]} shownIndex={0} />;
}

function TooMany({ firstPages }: { firstPages: TransferPayload }): ReactElement {
  const { t } = useTranslation();
  const sosContact = useSosContact();
  const [isAccepted, setIsAccepted] = useState(false);
  const code = writeSetupCode(firstPages);
  const tooMany = (
    <Message tone="warning" title={t('share.tooMany')}>
      {t('share.tooManyAdvice')}
    </Message>
  );

  if (!code) return tooMany;
  return (
    <>
      {isAccepted ? (
        <>
          <CodeCard payload={firstPages} codes={[code]} shownIndex={0} />
          <Note tone="warning">{t('share.firstPagesShown')}</Note>
        </>
      ) : (
        <>
          {tooMany}
          <Button
            kind="soft"
            icon="qrCode"
            label={t('share.firstPages')}
            onPress={() => setIsAccepted(true)}
          />
        </>
      )}
      {sosContact && firstPages.sosSlot === null && (
        <Note tone="warning">{t('share.sosLeftOut', { name: sosContact.name })}</Note>
      )}
    </>
  );
}
