import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useDirection } from './direction';
import { useFeedback } from './feedback';
import { FONT_FAMILY, radii, space, targets, useTheme } from './theme';

// A field cannot wrap, so it grows less than other text.
const MAX_FONT_SCALE = 1.6;

const keyboards = {
  name: { autoCapitalize: 'words' },
  phone: { inputMode: 'tel' },
  search: { inputMode: 'search', autoCapitalize: 'none' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps {
  label: string;
  kind: keyof typeof keyboards;
  value: string;
  onChange: (text: string) => void;
  hasError?: boolean;
  /** Shown inside the field, after the text. */
  status?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  kind,
  value,
  onChange,
  hasError,
  status,
  ref,
}: TextFieldProps): ReactElement {
  const { card, outline, inks } = useTheme();
  const feedback = useFeedback();
  const direction = useDirection();

  function onChangeText(text: string): void {
    feedback.onType();
    onChange(text);
  }

  const fieldLook = {
    backgroundColor: card,
    borderColor: hasError ? inks.bad : outline,
    direction: kind === 'phone' ? 'ltr' : direction,
  } as const;

  return (
    <View style={[styles.field, fieldLook]}>
      <TextInput
        {...keyboards[kind]}
        ref={ref}
        aria-label={label}
        placeholder={kind === 'search' ? label : undefined}
        placeholderTextColor={inks.secondary}
        value={value}
        onChangeText={onChangeText}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: inks.text, writingDirection: fieldLook.direction }]}
      />
      {status}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', borderWidth: 2, borderRadius: radii.medium },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: targets.caretaker,
    paddingHorizontal: space.medium,
    borderRadius: radii.medium - 2,
    fontFamily: FONT_FAMILY,
    fontSize: 20,
  },
});
