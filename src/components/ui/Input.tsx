import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewProps } from 'react-native';

import { colors, fonts, sizes, spacing, typography } from '../../styles/theme';
import { controlStyles } from './Field';
import { Icon, type IconName } from './Icon';

export type InputProps = Omit<TextInputProps, 'style' | 'ref'> & {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  style?: ViewProps['style'];
  inputStyle?: TextInputProps['style'];
};

/** The framed text input inside TextField and SearchField. */
export function Input({
  icon,
  trailing,
  isInvalid = false,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        controlStyles.frame,
        isFocused && controlStyles.focused,
        isInvalid && controlStyles.invalid,
        style,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={colors.textMuted} />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        // iOS scrolls the form to the cursor only if the multiline input does not scroll itself.
        scrollEnabled={props.multiline ? false : undefined}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    includeFontPadding: false,
    // The frame shows the focus state.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 120,
    paddingVertical: spacing.md,
    lineHeight: typography.bodyLarge.lineHeight,
    textAlignVertical: 'top',
  },
});
