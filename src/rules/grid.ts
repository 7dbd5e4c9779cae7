import { canChangeSlot } from './lock';
import { SLOTS_PER_PAGE, type Setup } from './setup';
import { lastFilledSlot, pageOf, range, slotsOfPage } from './slots';
import { LINE_HEIGHT, linesNeeded, type Box } from './text-fit';

export const TILE_GAP = 6;
export const PAGER_HEIGHT = 72;
export const MAX_NAME_LINES = 2;

const TILE_BORDERS = 2;
const MIN_PHOTO_HEIGHT = 64;
const ROOMY_TILE_HEIGHT = 180;
const MIN_SLOTS_DRAWN = 4;
const SMALLEST_NAME = 28;
const LARGER_NAMES = [36, 32];
const ONE_COLUMN_ABOVE_FONT_SCALE = 1.5;

/** How every tile of a page is drawn. */
export interface TileLook {
  nameSize: number;
  maxNameScale: number;
  nameHeight: number;
  photoHeight: number;
  photoWidth: number;
}

/** What Home shows at one time: a page, or part of one. */
export interface Screenful {
  /** Slot indexes. A page's last screenful may end in empty rows, so its tiles keep their size. */
  rows: number[][];
  look: TileLook;
}

/** Lays Home out in the space that the tiles and the page arrows share. */
export function layOutGrid(setup: Setup, space: Box, fontScale: number): Screenful[] {
  const pages = pagesToDraw(setup);
  const layOutIn = (box: Box): Screenful[] =>
    pages.flatMap((page) => layOutPage(setup, page, box, fontScale));

  if (pages.length === 1) {
    const withoutArrows = layOutIn(space);
    if (withoutArrows.length === 1) return withoutArrows;
  }
  return layOutIn({ ...space, height: space.height - PAGER_HEIGHT - TILE_GAP });
}

function showsEmptySlots({ settings }: Setup): boolean {
  return canChangeSlot(settings.lockMode, 'empty');
}

function pagesToDraw(setup: Setup): number[] {
  const pages = range(1, setup.settings.pageCount);
  if (showsEmptySlots(setup)) return pages;
  const pagesInUse = new Set(setup.contacts.map((contact) => pageOf(contact.slotIndex)));
  return pages.filter((page) => pagesInUse.has(page));
}

function layOutPage(setup: Setup, page: number, space: Box, fontScale: number): Screenful[] {
  const people = setup.contacts.filter((contact) => pageOf(contact.slotIndex) === page);
  const columns = fontScale > ONE_COLUMN_ABOVE_FONT_SCALE ? 1 : 2;
  const rows = rowsToDraw(setup, page, columns);
  const names = people.map((contact) => contact.name);
  const { rowsAtOnce, look } = fitRows({ rowCount: rows.length, columns, names }, space, fontScale);

  const screenfuls: Screenful[] = [];
  for (let first = 0; first < rows.length; first += rowsAtOnce) {
    const shownRows = range(first, rowsAtOnce).map((index) => rows[index] ?? []);
    const shownSlots = shownRows.flat();
    const hasSomebody = people.some((contact) => shownSlots.includes(contact.slotIndex));
    if (hasSomebody || showsEmptySlots(setup)) screenfuls.push({ rows: shownRows, look });
  }
  return screenfuls;
}

function rowsToDraw(setup: Setup, page: number, columns: number): number[][] {
  const [firstSlot] = slotsOfPage(page);
  const slotsUpToLastContact = lastFilledSlot(setup.contacts) - firstSlot + 1;
  const slotsInUse = Math.min(SLOTS_PER_PAGE, Math.max(MIN_SLOTS_DRAWN, slotsUpToLastContact));
  const slotCount = showsEmptySlots(setup) ? SLOTS_PER_PAGE : slotsInUse;
  const rowCount = Math.ceil(slotCount / columns);
  return range(0, rowCount).map((row) => range(firstSlot + row * columns, columns));
}

interface PageContent {
  rowCount: number;
  columns: number;
  names: string[];
}

function fitRows(
  { rowCount, columns, names }: PageContent,
  space: Box,
  fontScale: number,
): { rowsAtOnce: number; look: TileLook } {
  const maxNameScale = columns === 1 ? 1.6 : 1.2;
  const scale = Math.min(fontScale, maxNameScale);
  const tileWidth = shareOf(space.width, columns) - TILE_BORDERS;
  const fitOneLine = (size: number): boolean =>
    names.every((name) => linesNeeded(name, size * scale, tileWidth) === 1);
  const nameLines = fitOneLine(SMALLEST_NAME) ? 1 : MAX_NAME_LINES;
  const nameHeightAt = (size: number): number => Math.ceil(nameLines * size * scale * LINE_HEIGHT);

  const smallestTile = MIN_PHOTO_HEIGHT + nameHeightAt(SMALLEST_NAME) + TILE_BORDERS;
  const rowsThatFit = Math.floor((space.height + TILE_GAP) / (smallestTile + TILE_GAP));
  const screenfulCount = Math.ceil(rowCount / Math.max(1, rowsThatFit));
  const rowsAtOnce = Math.ceil(rowCount / screenfulCount);

  const tileHeight = shareOf(space.height, rowsAtOnce) - TILE_BORDERS;
  const isRoomy = tileHeight >= ROOMY_TILE_HEIGHT * scale;
  const nameSize = isRoomy ? (LARGER_NAMES.find(fitOneLine) ?? SMALLEST_NAME) : SMALLEST_NAME;
  const nameHeight = nameHeightAt(nameSize) + (isRoomy ? 2 * TILE_GAP : 0);
  const photoHeight = Math.ceil(tileHeight - nameHeight);
  const photoWidth = Math.min(photoHeight, Math.ceil(tileWidth));
  return { rowsAtOnce, look: { nameSize, maxNameScale, nameHeight, photoHeight, photoWidth } };
}

function shareOf(length: number, parts: number): number {
  return (length - TILE_GAP * (parts - 1)) / parts;
}
