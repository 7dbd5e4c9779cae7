import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../rules/backup-file';
import { saveBackup, type BackupDestination } from '../../state/backups';
import { useApp } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Message, Note } from '../../ui/message';
import { IncomingSetup } from '../receive/incoming-setup';
import { OpenBackupButton } from '../receive/open-backup-button';
import { Page, useBackToSettings } from '../shared/page';

const tones = { preparing: 'soft', saved: 'good', saveFailed: 'bad' } as const;

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const back = useBackToSettings();
  const [status, setStatus] = useState<keyof typeof tones | null>(null);
  const [incoming, setIncoming] = useState<Backup | null>(null);

  async function save(destination: BackupDestination): Promise<void> {
    setStatus('preparing');
    try {
      const isKnownToBeSaved = await saveBackup(app, destination);
      setStatus(isKnownToBeSaved ? 'saved' : null);
    } catch {
      setStatus('saveFailed');
    }
  }

  if (incoming) {
    return (
      <IncomingSetup
        incoming={incoming}
        back={{ label: t('common.back'), onPress: () => setIncoming(null) }}
      />
    );
  }
  return (
    <Page
      title={t('backup.title')}
      advice={t('backup.what')}
      back={back}
      footer={<OpenBackupButton onOpened={setIncoming} />}
    >
      <Button icon="shareNetwork" label={t('backup.share')} onPress={() => save('share_sheet')} />
      <Button
        kind="soft"
        icon="fileArrowDown"
        label={t('backup.saveToFolder')}
        onPress={() => save('folder')}
      />
      {status && <Message tone={tones[status]}>{t(`backup.${status}`)}</Message>}
      <Note tone="soft">{t('backup.note')}</Note>
    </Page>
  );
}
