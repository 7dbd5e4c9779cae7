import {
  createContext,
  use,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Box } from '../rules/text-fit';
import { useDirection } from './direction';
import { space, useTheme } from './theme';

/** The part of the screen that no system bar covers, and the margins around it. */
export interface Frame extends Box {
  top: number;
  bottom: number;
  side: number;
  /** The system's font size setting. */
  fontScale: number;
}

const FrameContext = createContext<Frame>({
  width: 0,
  height: 0,
  top: 0,
  bottom: 0,
  side: 0,
  fontScale: 1,
});

export function useFrame(): Frame {
  return use(FrameContext);
}

const SHORT_SCREEN_BELOW = 700;

export function useIsShortScreen(): boolean {
  return useFrame().height < SHORT_SCREEN_BELOW;
}

/** The width of a caller's screen, inside its margins. */
export function useCallerWidth(): number {
  return useFrame().width - 2 * space.medium;
}

export function SafeFrame({ children }: PropsWithChildren): ReactElement {
  const direction = useDirection();
  const { page } = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  // The window's size is right for the first frame on most phones, but may leave out a system bar.
  const [measured, setMeasured] = useState<Box | null>(null);
  const { width, height } = measured ?? windowSize;
  const { fontScale } = windowSize;

  const frame = useMemo(() => {
    const top = Math.max(insets.top, space.small);
    const bottom = Math.max(insets.bottom, space.small);
    const side = Math.max(insets.left, insets.right);
    return { width: width - 2 * side, height: height - top - bottom, top, bottom, side, fontScale };
  }, [width, height, insets, fontScale]);

  return (
    <View
      style={[styles.fill, { direction, backgroundColor: page }]}
      onLayout={(event) => setMeasured(event.nativeEvent.layout)}
    >
      <FrameContext value={frame}>{children}</FrameContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
