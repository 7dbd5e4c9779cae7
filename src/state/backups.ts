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
import { withDeadline } from '../device/best-effort';
import { present } from './present';

export type OpenCause = BackupCause | 'unreadable';
export type BackupDestination = 'share_sheet' | 'folder';

/** Says whether the file is known to be saved, which the share sheet never tells. */
export async function saveBackup(app: App, destination: BackupDestination): Promise<boolean> {
  const { backupFiles } = app.device;
  const bytes = await packSetup(app);
  if (destination === 'share_sheet') {
    await app.runErrand(() => backupFiles.share(fileName(), bytes));
    return false;
  }
  const outcome = await app.runErrand(() => backupFiles.saveToFolder(fileName(), bytes));
  return outcome === 'saved';
}

/** Null when no file was chosen. */
export async function openBackup(app: App): Promise<Result<Backup, OpenCause> | null> {
  try {
    const file = await app.runErrand(() => app.device.backupFiles.pick());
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
