import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, fonts, typography } from '../../styles/theme';

type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  color?: string;
  muted?: boolean;
  bold?: boolean;
  centered?: boolean;
};

export function Text({
  variant = 'body',
  color,
  muted,
  bold,
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color: color ?? (muted ? colors.textMuted : colors.text) },
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
});
