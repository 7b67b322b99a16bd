import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, Icon, type IconName, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useLayout } from '../../../hooks/useLayout';
import { useSchoolStore } from '../../../store/schoolStore';
import { colors, radius, shadows, spacing } from '../../../styles/theme';
import type { TapOutcome } from '../useCheckIn';

const ICONS: Record<TapOutcome['status'], { name: IconName; color: string }> = {
  recorded: { name: 'check', color: colors.success },
  duplicate: { name: 'info', color: colors.primary },
  notRecorded: { name: 'redo', color: colors.warningStrong },
  storageFailed: { name: 'exclamation', color: colors.danger },
};

/** Reports what happened to a tap. Touches pass through it to the next student's tile. */
export function OutcomeToast({ outcome }: { outcome: TapOutcome }): ReactElement {
  const { t } = useTranslation('kiosk');
  const { isTablet } = useLayout();
  const { formatTime } = useDates();
  const insets = useSafeAreaInsets();
  const pointsPerArrival = useSchoolStore((state) => state.school?.pointsPerArrival ?? 0);
  const { status, student, type, at } = outcome;

  const name = t('toast.name', { name: student.name });
  const message = status === 'recorded' ? t(`toast.${type}`, { time: formatTime(at) }) : t(`toast.${status}`);
  const hasPoints = status === 'recorded' && type === 'arrive' && pointsPerArrival > 0;
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${name} ${message}`), [name, message]);

  const textProps = {
    color: colors.onPrimary,
    maxFontSizeMultiplier: 1.3,
    style: [styles.text, isTablet && styles.tabletText],
  };
  return (
    <View style={[styles.anchor, { bottom: insets.bottom + spacing.xl }]}>
      <View role="status" style={styles.toast}>
        <View style={[styles.icon, { backgroundColor: ICONS[status].color }]}>
          <Icon name={ICONS[status].name} size={16} color={colors.onPrimary} />
        </View>
        <View style={[styles.texts, isTablet && styles.tabletTexts]}>
          <Text variant="subheading" numberOfLines={1} {...textProps}>
            {name}
          </Text>
          <Text {...textProps}>{message}</Text>
        </View>
        {hasPoints && <Badge tone="warning" icon="star" label={`+${pointsPerArrival}`} />}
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
  icon: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  texts: { flexShrink: 1 },
  tabletTexts: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
  tabletText: { fontSize: 20, lineHeight: 28 },
});
