import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radii, space, targets, useTheme } from './theme';
import { Touchable } from './touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'soft' | 'outlined' | 'danger';
  icon?: IconName;
  hint?: string;
  disabled?: boolean;
}

/** A caretaker's button. It grows with its text. */
export function Button({ kind = 'primary', icon, ...touch }: ButtonProps): ReactElement {
  const surface = useTheme().surfaces[kind];
  return (
    <Touchable {...touch} surface={surface} style={styles.button}>
      {icon && <Icon name={icon} color={surface.text} />}
      <Text bold centered color={surface.text}>
        {touch.label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, or one above the other where their words need the room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.inRow}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: targets.caretaker,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: 4,
    borderRadius: radii.medium,
    borderWidth: 2,
  },
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  inRow: { flexGrow: 1, maxWidth: '100%' },
});
