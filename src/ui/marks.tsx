import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radii, space, useTheme, type SurfaceName } from './theme';

export const ROW_PICTURE_SIZE = 44;

interface MarkProps {
  checked: boolean;
}

export function RadioMark({ checked }: MarkProps): ReactElement {
  const { outline, inks } = useTheme();
  const look = checked ? { borderWidth: 9, borderColor: inks.action } : { borderColor: outline };
  return <View style={[styles.mark, styles.round, look]} />;
}

export function CheckMark({ checked }: MarkProps): ReactElement {
  const { outline, surfaces } = useTheme();
  const { background, text } = surfaces.primary;
  if (!checked) return <View style={[styles.mark, { borderColor: outline }]} />;
  return (
    <View style={[styles.mark, { backgroundColor: background, borderColor: background }]}>
      <Icon name="checkFat" color={text} size={18} />
    </View>
  );
}

/** Drawn rather than native, because the whole row is the switch and must be one stop. */
export function SwitchMark({ checked }: MarkProps): ReactElement {
  const { outline, card, inks } = useTheme();
  return (
    <View
      style={[
        styles.track,
        checked && styles.trackOn,
        { backgroundColor: checked ? inks.action : outline },
      ]}
    >
      <View style={[styles.knob, { backgroundColor: card }]} />
    </View>
  );
}

interface IconBadgeProps {
  icon: IconName;
  surface?: SurfaceName;
}

export function IconBadge({ icon, surface = 'soft' }: IconBadgeProps): ReactElement {
  const { background, text } = useTheme().surfaces[surface];
  return (
    <View style={[styles.iconBadge, { backgroundColor: background }]}>
      <Icon name={icon} color={text} />
    </View>
  );
}

export function SosBadge({ label }: { label: string }): ReactElement {
  const { background, text } = useTheme().surfaces.sos;
  return (
    <View style={[styles.sosBadge, { backgroundColor: background }]}>
      <Text bold color={text} maxScale={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 30,
    height: 30,
    borderWidth: 2,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: 15 },
  track: { width: 54, padding: 3, borderRadius: 16, flexDirection: 'row' },
  trackOn: { justifyContent: 'flex-end' },
  knob: { width: 26, height: 26, borderRadius: 13 },
  iconBadge: {
    width: ROW_PICTURE_SIZE,
    height: ROW_PICTURE_SIZE,
    borderRadius: radii.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sosBadge: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: space.small },
});
