import type { ReactElement, ReactNode } from 'react';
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
  return (
    <ToastFrame icon={icons[tone]} iconBackground={tones[tone].accent} bottomOffset={BOTTOM_OFFSET}>
      <Text variant="label" color={colors.onPrimary} style={styles.message}>
        {message}
      </Text>
    </ToastFrame>
  );
}

interface ToastFrameProps {
  icon: IconName;
  iconBackground: string;
  iconDiameter?: number;
  /** The distance from the bottom of the safe area. */
  bottomOffset: number;
  children: ReactNode;
}

/** The floating dark pill. Touches pass through it. */
export function ToastFrame({
  icon,
  iconBackground,
  iconDiameter = 30,
  bottomOffset,
  children,
}: ToastFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.anchor, { bottom: insets.bottom + bottomOffset }]}>
      <View role="status" style={styles.toast}>
        <View
          style={[
            styles.icon,
            { width: iconDiameter, height: iconDiameter, backgroundColor: iconBackground },
          ]}
        >
          <Icon name={icon} size={iconDiameter * 0.4} color={colors.onPrimary} />
        </View>
        {children}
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
    padding: spacing.md,
    paddingRight: spacing.xl,
    borderRadius: spacing.xxl,
    backgroundColor: colors.surfaceInverse,
    ...shadows.floating,
  },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  message: { flexShrink: 1, maxWidth: 520 },
});
