import type { CSSProperties, ReactElement } from 'react';

import type { DateTimeInputProps } from '../../src/services/device/types';
import { colors, fonts, sizes, spacing, typography } from '../../src/styles/theme';

export function BrowserDateTimeInput({
  mode,
  value,
  onChange,
  accessibilityLabel,
}: DateTimeInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={value}
      // A system picker cannot produce an empty value.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.control - 2,
  padding: `0 ${spacing.sm}px 0 ${spacing.md}px`,
  border: 'none',
  background: 'none',
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: typography.bodyLarge.fontSize,
};
