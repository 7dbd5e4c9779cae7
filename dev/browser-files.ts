import type { BackupFiles, PickedFile } from '../src/device/backup-files';
import type { PhotoFiles } from '../src/device/photos';
import type { Storage } from '../src/device/storage';
import { report } from './journal';

const PHOTO_PREFIX = 'photo:';

export const storage: Storage = {
  read: (key) => localStorage.getItem(key),
  write: (key, text) => localStorage.setItem(key, text),
  remove: (key) => localStorage.removeItem(key),
};

async function bytesAt(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

function blobOf(bytes: Uint8Array): Blob {
  return new Blob([Uint8Array.from(bytes)]);
}

function dataUriOf(bytes: Uint8Array): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(String(reader.result)));
    reader.readAsDataURL(blobOf(bytes));
  });
}

/** The preview only ever imports the sample drawings, which are 512 px squares already. */
export const photoFiles: PhotoFiles = {
  importSquare: async (sourceUri) => photoFiles.write(await bytesAt(sourceUri)),
  async write(bytes) {
    const fileName = crypto.randomUUID();
    storage.write(PHOTO_PREFIX + fileName, await dataUriOf(bytes));
    return fileName;
  },
  async read(fileName) {
    const uri = storage.read(PHOTO_PREFIX + fileName);
    return uri === null ? null : bytesAt(uri);
  },
  uriOf: (fileName) => storage.read(PHOTO_PREFIX + fileName) ?? 'data:,',
  list() {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(PHOTO_PREFIX));
    return keys.map((key) => key.slice(PHOTO_PREFIX.length));
  },
  remove: (fileName) => storage.remove(PHOTO_PREFIX + fileName),
};

async function download(fileName: string, bytes: Uint8Array): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blobOf(bytes));
  link.download = fileName;
  link.click();
  report(`Saved ${fileName}`);
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files ?? [];
      resolve({ size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) });
    });
    input.click();
  });
}

export const backupFiles: BackupFiles = {
  share: download,
  saveToFolder: (fileName, bytes) => download(fileName, bytes).then(() => 'saved'),
  pick: pickFile,
};
