import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/ui';
import type { DateTimeInputProps } from '../../src/services/device/types';
import { colors, fonts, radius, spacing, typography } from '../../src/styles/theme';

/** Shows the value as Android does until it is focused, since a browser formats it in its own language. */
export function BrowserDateTimeInput({
  mode,
  value,
  onChange,
  accessibilityLabel,
}: DateTimeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      <Text aria-hidden variant="bodyLarge" numberOfLines={1}>
        {value.replaceAll('-', '/')}
      </Text>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={value}
        // A system picker cannot produce an empty value.
        onChange={({ target }) => target.value && onChange(target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ ...inputStyle, opacity: isFocused ? 1 : 0 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.md },
});

const inputStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: `0 ${spacing.sm}px 0 ${spacing.md}px`,
  border: 'none',
  borderRadius: radius.control,
  background: colors.surface,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: typography.bodyLarge.fontSize,
};
