import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const SIDE_PX = 512;
const JPEG_QUALITY = 0.85;

/** Saves the middle of a picture as a square JPEG in the cache, and gives its address. */
export async function saveSquarePhoto(sourceUri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(sourceUri);
  const inMemory: { release(): void }[] = [editor];

  try {
    // Loading turns the picture upright, so its size is known only afterwards.
    const upright = await editor.renderAsync();
    inMemory.push(upright);

    const side = Math.min(upright.width, upright.height);
    editor.crop({
      originX: Math.floor((upright.width - side) / 2),
      originY: Math.floor((upright.height - side) / 2),
      width: side,
      height: side,
    });
    editor.resize({ width: SIDE_PX, height: SIDE_PX });
    const square = await editor.renderAsync();
    inMemory.push(square);

    const saved = await square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return saved.uri;
  } finally {
    // A few full-size pictures that wait for the garbage collector can fill an old phone's memory.
    inMemory.forEach((picture) => picture.release());
  }
}
