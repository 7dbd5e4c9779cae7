import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BACKUP_MEGABYTES, type Backup } from '../../rules/backup-file';
import { openBackup, type OpenCause } from '../../state/backups';
import { useApp } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';

export function OpenBackupButton({
  onOpened,
}: {
  onOpened: (backup: Backup) => void;
}): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const [cause, setCause] = useState<OpenCause | null>(null);

  async function open(): Promise<void> {
    setCause(null);
    const opened = await openBackup(app);
    if (opened === null) return;
    if (opened.ok) onOpened(opened.value);
    else setCause(opened.cause);
  }

  return (
    <>
      {cause && (
        <Message tone="bad">{t(`backup.${cause}`, { megabytes: MAX_BACKUP_MEGABYTES })}</Message>
      )}
      <Button kind="outlined" icon="folderOpen" label={t('backup.open')} onPress={open} />
    </>
  );
}
