import { layOutGrid, type Screenful } from './grid';
import type { Setup } from './setup';
import type { Box } from './text-fit';

const SHORT_HEADER = 56;
const TALL_HEADER = 84;
const MESSAGE_ABOVE_SLOTS = 84;
const PHOTO_THAT_CAN_SPARE_HEIGHT = 140;

export interface HomeLayout {
  headerHeight: number;
  /** The room for "No contacts yet". Zero when there are contacts. */
  messageHeight: number;
  screenfuls: Screenful[];
}

/** Shares Home's height out. It never depends on a notice, so no face moves for one. */
export function layOutHome(setup: Setup, space: Box, fontScale: number): HomeLayout {
  const short = layOutUnder(SHORT_HEADER, setup, space, fontScale);
  const canSpareHeight = short.screenfuls.every(
    ({ look }) => look.photoHeight >= PHOTO_THAT_CAN_SPARE_HEIGHT,
  );
  return canSpareHeight ? layOutUnder(TALL_HEADER, setup, space, fontScale) : short;
}

function layOutUnder(
  headerHeight: number,
  setup: Setup,
  space: Box,
  fontScale: number,
): HomeLayout {
  const height = space.height - headerHeight;
  const reserved = setup.contacts.length === 0 ? MESSAGE_ABOVE_SLOTS : 0;
  const screenfuls = layOutGrid(setup, { ...space, height: height - reserved }, fontScale);
  return { headerHeight, screenfuls, messageHeight: screenfuls.length === 0 ? height : reserved };
}
