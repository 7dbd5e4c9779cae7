import {
  MAX_BACKUP_BYTES,
  readBackupFile,
  writeBackupFile,
  type Backup,
  type BackupCause,
} from '../rules/backup-file';
import { refuse, type Result } from '../rules/result';
import { payloadOf } from '../rules/transfer';
import type { App } from './app';
import { withDeadline } from './best-effort';
import { runErrand } from './presence-machine';
import { present } from './present';

export type OpenCause = BackupCause | 'unreadable';

export async function shareBackup(app: App): Promise<void> {
  const bytes = await packSetup(app);
  await runErrand(app.presence, () => app.device.backupFiles.share(fileName(), bytes));
}

export async function saveBackupToFolder(app: App): Promise<'saved' | 'cancelled'> {
  const bytes = await packSetup(app);
  return runErrand(app.presence, () => app.device.backupFiles.saveToFolder(fileName(), bytes));
}

/** Null when no file was chosen. */
export async function openBackup(app: App): Promise<Result<Backup, OpenCause> | null> {
  try {
    const file = await runErrand(app.presence, () => app.device.backupFiles.pick());
    if (file === null) return null;
    if (file.size > MAX_BACKUP_BYTES) return refuse('too_large');
    return readBackupFile(await withDeadline(file.read()));
  } catch {
    return refuse('unreadable');
  }
}

async function packSetup({ device, setupStore }: App): Promise<Uint8Array> {
  const setup = present(setupStore.setup);
  const photos = new Map<number, Uint8Array>();
  for (const { slotIndex, photoUri } of setup.contacts) {
    const bytes = photoUri && (await withDeadline(device.photoFiles.read(photoUri)));
    if (bytes) photos.set(slotIndex, bytes);
  }

  const { defaultRegion, language } = setup.settings;
  return writeBackupFile({ payload: payloadOf(setup), defaultRegion, language, photos });
}

function fileName(): string {
  const [day] = new Date().toISOString().split('T');
  return `simple-phone-backup-${day}.zip`;
}
