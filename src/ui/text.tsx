import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { isolateFrom } from '../rules/text-direction';
import { LINE_HEIGHT } from '../rules/text-fit';
import { useDirection } from './direction';
import { useFrame } from './safe-frame';
import { FONT_FAMILY, textSizes, useTheme, type Ink } from './theme';

const MAX_FONT_SCALE = 2;

export interface TextProps {
  children: string | number;
  size?: number;
  /** How far the system's font size may enlarge this text. */
  maxScale?: number;
  bold?: boolean;
  centered?: boolean;
  ink?: Ink;
  /** For text on a coloured surface, in place of an ink. */
  color?: string;
  role?: 'heading';
  numberOfLines?: number;
  style?: StyleProp<TextStyle>;
}

export function Text({
  children,
  size = textSizes.body,
  maxScale = MAX_FONT_SCALE,
  bold,
  centered,
  ink = 'text',
  color,
  style,
  ...rest
}: TextProps): ReactElement {
  const { inks } = useTheme();
  const direction = useDirection();
  // On Android, maxFontSizeMultiplier caps the letters but not the line height, so it is not used.
  const isCapped = useFrame().fontScale > maxScale;
  const fontSize = isCapped ? size * maxScale : size;
  const look: TextStyle = {
    color: color ?? inks[ink],
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    writingDirection: direction,
  };
  return (
    <NativeText
      allowFontScaling={!isCapped}
      textBreakStrategy="simple"
      style={[styles.text, look, bold && styles.bold, centered && styles.centered, style]}
      {...rest}
    >
      {typeof children === 'string' ? isolateFrom(direction, children) : children}
    </NativeText>
  );
}

export function Title({
  children,
  centered,
}: Pick<TextProps, 'children' | 'centered'>): ReactElement {
  return (
    <Text role="heading" bold size={textSizes.title} maxScale={1.3} centered={centered}>
      {children}
    </Text>
  );
}

export function Heading({ children }: Pick<TextProps, 'children'>): ReactElement {
  return (
    <Text role="heading" bold size={textSizes.heading} maxScale={1.7}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, fontWeight: '400', flexShrink: 1, maxWidth: '100%' },
  bold: { fontWeight: '700' },
  centered: { textAlign: 'center' },
});
