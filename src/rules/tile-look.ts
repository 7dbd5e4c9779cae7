import { LINE_HEIGHT, lineWidthInEm } from './text-fit';

export const MAX_NAME_LINES = 2;

const BORDERS = 2;
const MIN_PHOTO_HEIGHT = 64;
const ROOMY_TILE_HEIGHT = 180;
const ROOMY_NAME_PADDING = 12;
const SMALLEST_NAME = 28;
const LARGER_NAMES = [36, 32];

/** How every tile of a screenful is drawn. */
export interface TileLook {
  nameSize: number;
  maxNameScale: number;
  nameHeight: number;
  photoHeight: number;
  photoWidth: number;
}

interface TileSpace {
  width: number;
  fontScale: number;
  maxNameScale: number;
}

export function smallestTileHeight(names: string[], tile: TileSpace): number {
  return MIN_PHOTO_HEIGHT + heightOfNames(names, SMALLEST_NAME, tile) + BORDERS;
}

export function tileLook(names: string[], tile: TileSpace, height: number): TileLook {
  const isRoomy = height >= ROOMY_TILE_HEIGHT * nameScale(tile);
  const sizes = isRoomy ? LARGER_NAMES : [];
  const nameSize = sizes.find((size) => fitOneLine(names, size, tile)) ?? SMALLEST_NAME;
  const nameHeight = heightOfNames(names, nameSize, tile) + (isRoomy ? ROOMY_NAME_PADDING : 0);
  return {
    nameSize,
    nameHeight,
    maxNameScale: tile.maxNameScale,
    photoHeight: Math.ceil(height - BORDERS - nameHeight),
    photoWidth: Math.ceil(tile.width - BORDERS),
  };
}

function nameScale({ fontScale, maxNameScale }: TileSpace): number {
  return Math.min(fontScale, maxNameScale);
}

function fitOneLine(names: string[], size: number, tile: TileSpace): boolean {
  const roomInEm = (tile.width - BORDERS) / (size * nameScale(tile));
  return names.every((name) => lineWidthInEm(name) <= roomInEm);
}

function heightOfNames(names: string[], size: number, tile: TileSpace): number {
  const lines = fitOneLine(names, size, tile) ? 1 : MAX_NAME_LINES;
  return Math.ceil(lines * size * nameScale(tile) * LINE_HEIGHT);
}
