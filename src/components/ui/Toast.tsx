import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, shadows, spacing, tones, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import type { ToastOptions } from './overlayStore';
import { Text } from './Text';

// Clears the tab bar or a form's footer.
const BOTTOM_OFFSET = 88;

const icons: Record<Tone, IconName> = {
  success: 'check',
  primary: 'info',
  neutral: 'info',
  warning: 'clock',
  danger: 'exclamation',
};

export function Toast({ message, tone = 'success' }: ToastOptions): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={styles.toast}>
        <View style={[styles.icon, { backgroundColor: tones[tone].accent }]}>
          <Icon name={icons[tone]} size={13} color={colors.onPrimary} />
        </View>
        <Text variant="label" color={colors.onPrimary} style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    padding: spacing.sm + 2,
    paddingRight: spacing.xl,
    borderRadius: 26,
    backgroundColor: colors.surfaceInverse,
    ...shadows.floating,
  },
  icon: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  message: { flexShrink: 1, maxWidth: 520 },
});
