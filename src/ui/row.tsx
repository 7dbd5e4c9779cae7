import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { CheckMark, RadioMark, SwitchMark } from './marks';
import { Text } from './text';
import { space, targets, useTheme } from './theme';
import { Touchable } from './touchable';

interface RowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Stands at the end of the row, or below the title where there is no room. */
  value?: ReactNode;
  mark?: ReactNode;
}

export function Row({ title, detail, leading, value, mark }: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.words}>
        <View style={styles.titles}>
          <Text bold>{title}</Text>
          {detail !== undefined && <Text ink="secondary">{detail}</Text>}
        </View>
        {typeof value === 'string' ? <Text ink="secondary">{value}</Text> : value}
      </View>
      {mark}
    </View>
  );
}

/** A row that only tells something, read as one stop. */
export function FactRow(props: RowProps): ReactElement {
  return (
    <View accessible>
      <Row {...props} />
    </View>
  );
}

interface LinkRowProps extends Omit<RowProps, 'mark'> {
  value?: string;
  onPress: () => void;
}

export function LinkRow({ onPress, ...row }: LinkRowProps): ReactElement {
  const caret = <Icon name="caretRight" color={useTheme().inks.secondary} size={20} />;
  return (
    <Touchable label={row.title} hint={row.value ?? row.detail} onPress={onPress}>
      <Row {...row} mark={caret} />
    </Touchable>
  );
}

const marks = { radio: RadioMark, checkbox: CheckMark, switch: SwitchMark };

interface ChoiceRowProps extends Omit<RowProps, 'mark'> {
  role: keyof typeof marks;
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, checked, onPress, ...row }: ChoiceRowProps): ReactElement {
  const { selected } = useTheme();
  const Mark = marks[role];
  const isHighlighted = checked && role !== 'switch';
  return (
    <Touchable
      role={role}
      label={row.title}
      hint={row.detail}
      checked={checked}
      onPress={onPress}
      style={isHighlighted && { backgroundColor: selected }}
    >
      <Row {...row} mark={<Mark checked={checked} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: targets.caretaker + space.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.small,
    rowGap: 4,
  },
  titles: { maxWidth: '100%' },
});
