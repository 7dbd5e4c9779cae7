import { Directory, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { PhotoPicker } from '../photos';
import { bestEffort } from '../best-effort';

/** The crop step lets a caretaker take one face out of a family picture. */
const SQUARE_PICTURE: ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
};

export const photoPicker: PhotoPicker = {
  async pick(source) {
    bestEffort(removeEarlierCopies);
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return uriOf(await launch(SQUARE_PICTURE));
  },

  async pendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? uriOf(result) : null;
  },
};

function uriOf(result: ImagePickerResult): string | null {
  return result.canceled ? null : result.assets[0].uri;
}

/** Cropping leaves a second copy in the picker's cache, whose address the app is never given. */
function removeEarlierCopies(): void {
  new Directory(Paths.cache, 'ImagePicker').delete();
}
