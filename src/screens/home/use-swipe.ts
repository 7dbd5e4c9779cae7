import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import { DRIFT_ALLOWED } from '../../rules/touch';
import { useDirection } from '../../ui/direction';

/**
 * Turns a long sideways stroke into a step forward (1) or back (-1). A scroll view would take the
 * touch after a few dp, and so lose the press of a finger that only drifts.
 */
export function useSwipe(onSwipe: (step: number) => void): GestureResponderHandlers {
  const forwardSign = useDirection() === 'rtl' ? 1 : -1;
  const start = useRef({ x: 0, y: 0 });

  function stepOf({ nativeEvent }: GestureResponderEvent): number {
    const across = nativeEvent.pageX - start.current.x;
    const down = nativeEvent.pageY - start.current.y;
    const isSwipe = Math.abs(across) > Math.max(DRIFT_ALLOWED, Math.abs(down));
    return isSwipe ? Math.sign(across) * forwardSign : 0;
  }

  return {
    onStartShouldSetResponderCapture({ nativeEvent }) {
      start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      return false;
    },
    onMoveShouldSetResponderCapture: (event) => stepOf(event) !== 0,
    onResponderRelease(event) {
      const step = stepOf(event);
      if (step !== 0) onSwipe(step);
    },
  };
}
