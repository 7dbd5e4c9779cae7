import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PASSWORD_LENGTH } from '../../rules/password';
import { range } from '../../rules/slots';
import { Icon, type IconName } from '../../ui/icon';
import { useIsShortScreen } from '../../ui/safe-frame';
import { Text } from '../../ui/text';
import { radii, space, targets, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

// A key is a third of the screen wide at every font scale.
const DIGIT_FONT = { size: 32, maxScale: 1.3 };
const WORD_FONT = { maxScale: 1 };

interface PasswordPadProps {
  submitLabel: string;
  submitIcon: IconName;
  onSubmit: (password: string) => void;
  onDigit: () => void;
  disabled?: boolean;
}

/** Dots above a keypad. It empties itself on submit, and never mirrors. */
export function PasswordPad({
  submitLabel,
  submitIcon,
  onSubmit,
  onDigit,
  disabled,
}: PasswordPadProps): ReactElement {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');

  function type(digit: string): void {
    onDigit();
    setDigits((typed) => typed + digit);
  }

  function submit(): void {
    setDigits('');
    onSubmit(digits);
  }

  function digitKey(digit: string): ReactElement {
    const isFull = digits.length >= MAX_PASSWORD_LENGTH;
    return (
      <Key
        key={digit}
        kind="key"
        label={digit}
        disabled={disabled || isFull}
        onPress={() => type(digit)}
      />
    );
  }

  const isEmpty = digits === '';
  return (
    <View style={[styles.pad, { direction: 'ltr' }]}>
      <Dots count={digits.length} />
      {DIGIT_ROWS.map((row) => (
        <View key={row[0]} style={styles.keys}>
          {row.map(digitKey)}
        </View>
      ))}
      <View style={styles.keys}>
        <Key
          kind="back"
          icon="backspace"
          label={t('password.delete')}
          disabled={isEmpty}
          onPress={() => setDigits(digits.slice(0, -1))}
        />
        {digitKey('0')}
        <Key
          kind="primary"
          icon={submitIcon}
          label={submitLabel}
          disabled={isEmpty}
          onPress={submit}
        />
      </View>
    </View>
  );
}

function Dots({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { card, inks } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('password.entered', { number: count })}
      style={[styles.dots, { backgroundColor: card, borderColor: inks.action }]}
    >
      {range(0, count).map((index) => (
        <View key={index} style={[styles.dot, { backgroundColor: inks.action }]} />
      ))}
    </View>
  );
}

interface KeyProps {
  kind: 'key' | 'back' | 'primary';
  label: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

function Key({ kind, icon, ...touch }: KeyProps): ReactElement {
  const surface = useTheme().surfaces[kind];
  const minHeight = useIsShortScreen() ? targets.caretaker : targets.caller;
  return (
    <Touchable {...touch} surface={surface} style={[styles.key, { minHeight }]}>
      {icon && <Icon name={icon} color={surface.text} />}
      <Text bold centered color={surface.text} {...(icon ? WORD_FONT : DIGIT_FONT)}>
        {touch.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, gap: 4 },
  dots: {
    width: 240,
    height: 42,
    marginBottom: 'auto',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderWidth: 2,
    borderRadius: radii.medium,
  },
  dot: { width: space.large, height: space.large, borderRadius: space.small },
  keys: { flexDirection: 'row', gap: 4 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 22,
  },
});
