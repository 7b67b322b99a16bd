import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { radius, sizes, spacing, tones, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const defaultIcons: Record<Tone, IconName> = {
  primary: 'info-circle',
  neutral: 'info-circle',
  success: 'check-circle',
  warning: 'exclamation-triangle',
  danger: 'exclamation-circle',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Adds a close button. */
  onDismiss?: () => void;
  /** A bold edge-to-edge strip under a header. The default is a rounded notice inside the content. */
  fullWidth?: boolean;
  style?: ViewProps['style'];
}

export function Banner({
  message,
  tone = 'warning',
  icon,
  action,
  onDismiss,
  fullWidth,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const { text: color, tint } = tones[tone];
  useErrorAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: tint },
        fullWidth ? { paddingHorizontal: gutter } : styles.inset,
        style,
      ]}
    >
      <Icon name={icon ?? defaultIcons[tone]} size={14} color={color} />
      <Text bold={fullWidth} color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={color}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton icon="times" label={t('dismiss')} variant="plain" color={color} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  inset: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  message: { flex: 1, paddingVertical: spacing.sm + 2 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
