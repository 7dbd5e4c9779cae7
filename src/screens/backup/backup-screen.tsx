import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../rules/backup-file';
import { saveBackupToFolder, shareBackup } from '../../state/backups';
import { useApp } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Message, Note } from '../../ui/message';
import { IncomingSetup } from '../receive/incoming-setup';
import { OpenBackupButton } from '../receive/open-backup-button';
import { Page, useBackToSettings } from '../shared/page';
import { useAttempt } from '../shared/use-attempt';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const back = useBackToSettings();
  const { attempt, hasFailed } = useAttempt();
  const [isInFolder, setIsInFolder] = useState(false);
  const [incoming, setIncoming] = useState<Backup | null>(null);

  async function saveToFolder(): Promise<void> {
    setIsInFolder(false);
    const outcome = await saveBackupToFolder(app);
    setIsInFolder(outcome === 'saved');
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
      <Button
        icon="shareNetwork"
        label={t('backup.share')}
        onPress={() => attempt(() => shareBackup(app))}
      />
      <Button
        kind="soft"
        icon="fileArrowDown"
        label={t('backup.saveToFolder')}
        onPress={() => attempt(saveToFolder)}
      />
      {hasFailed && <Message tone="bad">{t('backup.saveFailed')}</Message>}
      {isInFolder && <Message tone="good">{t('backup.saved')}</Message>}
      <Note tone="soft">{t('backup.note')}</Note>
    </Page>
  );
}
