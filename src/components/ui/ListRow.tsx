import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  /** Adds horizontal padding, for a row that spans a pane instead of a Card. */
  padded?: boolean;
  selected?: boolean;
  titleColor?: string;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: ViewProps['style'];
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  chevron,
  padded,
  selected,
  titleColor,
  onPress,
  disabled,
  accessibilityLabel,
  style,
}: ListRowProps): ReactElement {
  const rowStyle = [styles.row, padded && styles.padded, selected && styles.selected, style];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="label" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text variant="caption" color={selected ? colors.textSecondary : colors.textMuted}>
                {subtitle}
              </Text>
            )
          : subtitle}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-right" size={13} color={colors.textMuted} />}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  padded: { paddingHorizontal: spacing.lg },
  selected: { backgroundColor: colors.primaryTint },
  text: { flex: 1, gap: 2 },
});
