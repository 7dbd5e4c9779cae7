import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { photoFiles } from '../../src/device/real/photo-files';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const squareBytes = Uint8Array.of(5, 1, 2);

function pictureIn(folder: Directory, name: string, bytes = Uint8Array.of(1)) {
  const file = new File(folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

function editorOf(size = { width: 400, height: 300 }) {
  const picture = {
    ...size,
    release: jest.fn(),
    saveAsync: async () => pictureIn(Paths.cache, 'square.jpg', squareBytes),
  };
  const editor = {
    picture,
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(picture),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(editor);
  return editor;
}

function importPicked() {
  return photoFiles.importSquare(pictureIn(Paths.cache, 'picked.jpg').uri);
}

test('a new phone has no photos', () => {
  const folder = new Directory(Paths.document, 'photos');
  folder.create({ idempotent: true });
  folder.delete();

  expect(photoFiles.list()).toEqual([]);
});

test.each([
  { shape: 'wide', width: 401, height: 300, originX: 50, originY: 0 },
  { shape: 'tall', width: 300, height: 500, originX: 0, originY: 100 },
])('a $shape picture keeps its middle, at 512 px', async ({ width, height, originX, originY }) => {
  const editor = editorOf({ width, height });

  await importPicked();

  expect(editor.crop).toHaveBeenCalledWith({ originX, originY, width: 300, height: 300 });
  expect(editor.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
});

test('an imported photo is kept with the documents, by its name alone', async () => {
  editorOf();

  const name = await importPicked();

  expect(photoFiles.uriOf(name)).toBe(`${Paths.document.uri}photos/${name}`);
  expect(await photoFiles.read(name)).toEqual(squareBytes);
});

test('an import leaves nothing in the cache', async () => {
  editorOf();

  await importPicked();

  expect(Paths.cache.list()).toEqual([]);
});

test('a picture that cannot be read leaves nothing in the cache', async () => {
  editorOf().renderAsync.mockRejectedValue(new Error('Not a picture'));

  await expect(importPicked()).rejects.toThrow('Not a picture');

  expect(Paths.cache.list()).toEqual([]);
});

test('an import never deletes an original', async () => {
  editorOf();
  const original = pictureIn(new Directory('file:///storage/DCIM'), 'wedding.jpg');

  await photoFiles.importSquare(original.uri);

  expect(original.exists).toBe(true);
});

test('an import frees its pictures from memory', async () => {
  const editor = editorOf();

  await importPicked();

  expect(editor.release).toHaveBeenCalled();
  expect(editor.picture.release).toHaveBeenCalledTimes(2);
});

test('written bytes read back unchanged', async () => {
  const name = await photoFiles.write(Uint8Array.of(7, 8, 9));

  expect(await photoFiles.read(name)).toEqual(Uint8Array.of(7, 8, 9));
});

test('a photo is listed until it is removed', async () => {
  const name = await photoFiles.write(squareBytes);
  expect(photoFiles.list()).toContain(name);

  photoFiles.remove(name);

  expect(photoFiles.list()).not.toContain(name);
});

test('a missing photo reads as null', async () => {
  expect(await photoFiles.read('missing.jpg')).toBeNull();
});

test('removing a missing photo is no error', () => {
  expect(() => photoFiles.remove('missing.jpg')).not.toThrow();
});
