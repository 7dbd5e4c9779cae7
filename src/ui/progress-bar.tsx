import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space, useTheme } from './theme';

interface ProgressBarProps {
  label: string;
  number: number;
  total: number;
}

export function ProgressBar({ label, number, total }: ProgressBarProps): ReactElement {
  const { line, inks } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={number}
      aria-valuemin={0}
      aria-valuemax={total}
      style={styles.progress}
    >
      <Text bold centered>
        {label}
      </Text>
      <View style={[styles.track, { backgroundColor: line }]}>
        <View style={{ width: `${(100 * number) / total}%`, backgroundColor: inks.action }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.small },
  track: { height: 12, flexDirection: 'row', borderRadius: 6, overflow: 'hidden' },
});
