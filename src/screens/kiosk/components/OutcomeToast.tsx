import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Badge, type IconName, Text, ToastFrame } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useLayout } from '../../../hooks/useLayout';
import { useSchoolStore } from '../../../store/schoolStore';
import { colors, spacing } from '../../../styles/theme';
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
    <ToastFrame
      icon={ICONS[status].name}
      iconBackground={ICONS[status].color}
      iconDiameter={40}
      bottomOffset={spacing.xl}
    >
      <View style={[styles.texts, isTablet && styles.tabletTexts]}>
        <Text variant="subheading" numberOfLines={1} {...textProps}>
          {name}
        </Text>
        <Text {...textProps}>{message}</Text>
      </View>
      {hasPoints && <Badge tone="warning" icon="star" label={`+${pointsPerArrival}`} />}
    </ToastFrame>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1 },
  tabletTexts: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
  tabletText: { fontSize: 20, lineHeight: 28 },
});
