import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '../photos';
import { bestEffort } from '../best-effort';
import { saveSquarePhoto } from './square-photo';

export const photoFiles: PhotoFiles = {
  async importSquare(sourceUri) {
    const squareUri = await saveSquarePhoto(sourceUri).finally(() => removeIfTemporary(sourceUri));
    try {
      const photo = newPhotoFile();
      await new File(squareUri).copy(photo);
      return photo.name;
    } finally {
      removeIfTemporary(squareUri);
    }
  },

  async write(bytes) {
    const photo = newPhotoFile();
    photo.write(bytes);
    return photo.name;
  },

  async read(fileName) {
    const photo = photoFile(fileName);
    return photo.exists ? photo.bytes() : null;
  },

  uriOf(fileName) {
    return photoFile(fileName).uri;
  },

  list() {
    const folder = photoFolder();
    return folder.exists ? folder.list().map((photo) => photo.name) : [];
  },

  remove(fileName) {
    const photo = photoFile(fileName);
    if (photo.exists) {
      photo.delete();
    }
  },
};

function photoFolder(): Directory {
  return new Directory(Paths.document, 'photos');
}

function photoFile(fileName: string): File {
  return new File(photoFolder(), fileName);
}

function newPhotoFile(): File {
  photoFolder().create({ idempotent: true });
  return photoFile(`${randomUUID()}.jpg`);
}

/** The app's cache holds only copies. A picture anywhere else is somebody's original. */
function removeIfTemporary(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) {
    bestEffort(() => new File(uri).delete());
  }
}
