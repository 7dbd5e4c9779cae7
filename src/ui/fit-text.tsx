import type { ReactElement } from 'react';
import { fittingSize, heightNeeded, LINE_HEIGHT, lineWidthInEm, type Box } from '../rules/text-fit';
import { useFrame } from './safe-frame';
import { Text, type TextProps } from './text';
import { textSizes } from './theme';

/** The caller's text is already large, so the system's font size adds this much at most. */
const MAX_CALLER_SCALE = 1.3;

/** A somewhat smaller line reads better than one that leaves a few letters on the next. */
const SHRINK_TO_AVOID_WRAPPING = 0.7;

export interface Font {
  size: number;
  maxScale: number;
}

/** Shrinks the wanted size until the text fits, and lets font scaling use only the room left. */
export function fitFont(text: string, box: Box, wanted: number, smallest = textSizes.body): Font {
  const largest = fittingSize(text, box, smallest, Math.floor(wanted * MAX_CALLER_SCALE));
  const fitting = Math.min(wanted, largest);
  const oneLine = Math.floor(box.width / lineWidthInEm(text));
  const prefersOneLine = oneLine >= Math.max(smallest, wanted * SHRINK_TO_AVOID_WRAPPING);
  const size = prefersOneLine ? Math.min(fitting, oneLine) : fitting;
  return { size, maxScale: largest / size };
}

/** The height that the text will take once fitted, at the system's font scale. */
export function useFittedHeight(text: string, box: Box, wanted: number, smallest?: number): number {
  const { fontScale } = useFrame();
  const { size, maxScale } = fitFont(text, box, wanted, smallest);
  return Math.ceil(heightNeeded(text, size * Math.min(fontScale, maxScale), box.width));
}

interface FitTextProps extends Omit<TextProps, 'maxScale' | 'numberOfLines'> {
  children: string;
  box: Box;
  size: number;
}

/** Text for the screens that never scroll. It stays inside its box at every font scale. */
export function FitText({ box, size, ...rest }: FitTextProps): ReactElement {
  const font = fitFont(rest.children, box, size);
  const numberOfLines = Math.floor(box.height / (font.size * LINE_HEIGHT));
  return <Text {...rest} {...font} numberOfLines={numberOfLines} />;
}
