import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SECOND_TAP_MS } from '../rules/touch';

interface TapGuardProps {
  /** Names what is shown. The guard starts again when it changes. */
  showing: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Swallows the second tap of a shaky hand, which lands on whatever has just appeared. */
export function TapGuard({ showing, style, children }: TapGuardProps): ReactElement {
  const isSettled = useIsSettled(showing);
  return (
    <View collapsable={false} style={[styles.fill, style, !isSettled && styles.guarding]}>
      {children}
    </View>
  );
}

/** False for as long as a tap could still be meant for what was shown before. */
export function useIsSettled(showing: string): boolean {
  const [settled, setSettled] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(showing), SECOND_TAP_MS);
    return () => {
      clearTimeout(timer);
      setSettled(null);
    };
  }, [showing]);
  return settled === showing;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  guarding: { pointerEvents: 'box-only' },
});
