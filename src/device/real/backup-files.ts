import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFiles } from '../backup-files';
import { bestEffort } from '../best-effort';

const CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** With any other type, Android may add an ending of its own to the name. */
const ANY_BYTES = 'application/octet-stream';

export const backupFiles: BackupFiles = {
  async share(fileName, bytes) {
    // The chosen app may read the file after the sheet closes, so it stays until the next share.
    const outbox = new Directory(Paths.cache, 'shared-backup');
    if (outbox.exists) {
      outbox.delete();
    }
    outbox.create();

    const file = new File(outbox, fileName);
    file.write(bytes);
    await shareAsync(file.uri);
  },

  async saveToFolder(fileName, bytes) {
    const folder = await pickFolder();
    if (folder === null) {
      return 'cancelled';
    }
    // Android numbers a name that is taken. iOS refuses it.
    const name = Platform.OS === 'ios' ? freeName(folder, fileName) : fileName;
    folder.createFile(name, ANY_BYTES).write(bytes);
    return 'saved';
  },

  async pick() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file === null ? null : { size: file.size, read: () => readPicked(file) };
  },
};

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CANCELLED_CODES.includes(String(error.code));
}

function freeName(folder: Directory, fileName: string): string {
  const { name: stem, ext: ending } = Paths.parse(fileName);
  let name = fileName;
  for (let copy = 1; new File(folder, name).exists; copy += 1) {
    name = `${stem}-${copy}${ending}`;
  }
  return name;
}

async function readPicked(file: File): Promise<Uint8Array> {
  try {
    return await file.bytes();
  } finally {
    // iOS hands over a temporary copy. Android hands over the original.
    if (Platform.OS === 'ios') {
      bestEffort(() => file.delete());
    }
  }
}
