import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../rules/backup-file';
import { useApp } from '../../state/hooks';
import { completeFromThisPhone } from '../../state/install-setup';
import { Page } from '../shared/page';
import { CodeScanner } from './code-scanner';
import { IncomingSetup } from './incoming-setup';
import { OpenBackupButton } from './open-backup-button';

/** QR Scan, with a backup file as the other way in. */
export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const [incoming, setIncoming] = useState<Backup | null>(null);

  if (incoming) {
    return (
      <IncomingSetup
        incoming={incoming}
        back={{ label: t('receive.scanAgain'), onPress: () => setIncoming(null) }}
      />
    );
  }
  return (
    <Page
      title={t('receive.title')}
      advice={t('receive.advice')}
      back={{ label: t('common.back'), onPress: router.back }}
      footer={<OpenBackupButton onOpened={setIncoming} />}
    >
      <CodeScanner onSetup={(payload) => setIncoming(completeFromThisPhone(app, payload))} />
    </Page>
  );
}
