import { canChangeSlot } from './lock';
import { SLOTS_PER_PAGE, type Setup } from './setup';
import { lastFilledSlot, pageOf, range, slotsOfPage } from './slots';
import type { Box } from './text-fit';
import { smallestTileHeight, tileLook, type TileLook } from './tile-look';

export const TILE_GAP = 6;
export const PAGER_HEIGHT = 72;

const MIN_SLOTS_DRAWN = 4;
const ONE_COLUMN_ABOVE_FONT_SCALE = 1.5;
const MAX_NAME_SCALE = { oneColumn: 1.6, twoColumns: 1.2 };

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
  const columns = fontScale > ONE_COLUMN_ABOVE_FONT_SCALE ? 1 : 2;
  const maxNameScale = columns === 1 ? MAX_NAME_SCALE.oneColumn : MAX_NAME_SCALE.twoColumns;
  const tile = { width: shareOf(space.width, columns), fontScale, maxNameScale };
  const rows = rowsToDraw(setup, page, columns);

  const smallestRow = smallestTileHeight(namesIn(setup, rows), tile) + TILE_GAP;
  const rowsThatFit = Math.max(1, Math.floor((space.height + TILE_GAP) / smallestRow));
  const screenfulCount = Math.ceil(rows.length / rowsThatFit);
  const rowsAtOnce = Math.ceil(rows.length / screenfulCount);
  const tileHeight = shareOf(space.height, rowsAtOnce);

  const screenfuls: Screenful[] = [];
  for (let first = 0; first < rows.length; first += rowsAtOnce) {
    const shownRows = range(first, rowsAtOnce).map((index) => rows[index] ?? []);
    const names = namesIn(setup, shownRows);
    if (names.length > 0 || showsEmptySlots(setup)) {
      screenfuls.push({ rows: shownRows, look: tileLook(names, tile, tileHeight) });
    }
  }
  return screenfuls;
}

function namesIn({ contacts }: Setup, rows: number[][]): string[] {
  const slots = rows.flat();
  return contacts.filter(({ slotIndex }) => slots.includes(slotIndex)).map(({ name }) => name);
}

function rowsToDraw(setup: Setup, page: number, columns: number): number[][] {
  const [firstSlot] = slotsOfPage(page);
  const slotsUpToLastContact = lastFilledSlot(setup.contacts) - firstSlot + 1;
  const slotsInUse = Math.min(SLOTS_PER_PAGE, Math.max(MIN_SLOTS_DRAWN, slotsUpToLastContact));
  const slotCount = showsEmptySlots(setup) ? SLOTS_PER_PAGE : slotsInUse;
  const rowCount = Math.ceil(slotCount / columns);
  return range(0, rowCount).map((row) => range(firstSlot + row * columns, columns));
}

function shareOf(length: number, parts: number): number {
  return (length - TILE_GAP * (parts - 1)) / parts;
}
