import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { DRIFT_ALLOWED } from '../rules/touch';
import { useFeedback } from './feedback';
import type { Surface } from './theme';

export interface Hold {
  /** Screen readers offer the hold as an action of this name. */
  label: string;
  milliseconds: number;
  onHold: () => void;
}

export interface TouchableProps {
  label: string;
  onPress: () => void;
  /** Read out after the label. */
  hint?: string;
  hold?: Hold;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  disabled?: boolean;
  surface?: Surface;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Under every control: it has a name, forgives a drifting finger, and is seen and felt. */
export function Touchable(props: TouchableProps): ReactElement {
  const { label, hint, hold, role = 'button', checked, disabled, surface, style, children } = props;
  const pressHandlers = usePressOrHold(props.onPress, hold);

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={hint}
      accessibilityActions={hold && [{ name: 'hold', label: hold.label }]}
      disabled={disabled}
      pressRetentionOffset={DRIFT_ALLOWED}
      style={({ pressed }) => [
        surface && { backgroundColor: surface.background, borderColor: surface.border },
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressHandlers}
    >
      {children}
    </Pressable>
  );
}

type PressHandlers = Record<
  'onPressIn' | 'onPressOut' | 'onPress' | 'onAccessibilityAction',
  () => void
>;

// Pressable's own long press is given up once the finger drifts 10 dp, so the hold is timed here.
function usePressOrHold(onPress: () => void, hold: Hold | undefined): PressHandlers {
  const feedback = useFeedback();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const wasHeld = useRef(false);
  useEffect(() => () => clearTimeout(timer.current), []);

  function finishHold(): void {
    feedback.onPress();
    hold?.onHold();
  }

  return {
    onPressIn() {
      wasHeld.current = false;
      clearTimeout(timer.current);
      if (!hold) return;
      timer.current = setTimeout(() => {
        wasHeld.current = true;
        finishHold();
      }, hold.milliseconds);
    },
    onPressOut() {
      clearTimeout(timer.current);
    },
    onPress() {
      clearTimeout(timer.current);
      const isEndOfHold = wasHeld.current;
      wasHeld.current = false;
      if (isEndOfHold) return;
      feedback.onPress();
      onPress();
    },
    onAccessibilityAction: finishHold,
  };
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
