import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../components/ui';
import { useMailBadgeCount } from '../hooks/useMailStatus';
import { lockKiosk } from '../store/lockStore';
import { colors, radius, spacing } from '../styles/theme';
import type { TabParamList } from './types';

const MAX_BADGE_COUNT = 99;

const staffTabs: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Mail', icon: 'envelope' },
  { name: 'Schedule', icon: 'calendar-alt' },
  { name: 'Students', icon: 'user-graduate' },
  { name: 'More', icon: 'ellipsis-h' },
];

/** Kiosk is not a route: its tab locks the app, which unmounts the staff navigator. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const mailBadgeCount = useMailBadgeCount();
  const activeName = state.routes[state.index]?.name;
  const padding = {
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, padding]}>
      <TabButton label={t('tabs.Kiosk')} icon="door-open" onPress={lockKiosk} />
      {staffTabs.map(({ name, icon }) => (
        <TabButton
          key={name}
          label={t(`tabs.${name}`)}
          icon={icon}
          isActive={name === activeName}
          badgeCount={name === 'Mail' ? mailBadgeCount : 0}
          onPress={() => navigation.navigate(name, undefined, { merge: true })}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  label: string;
  icon: IconName;
  isActive?: boolean;
  badgeCount?: number;
  onPress: () => void;
}

function TabButton({ label, icon, isActive = false, badgeCount = 0, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      accessibilityHint={badgeCount > 0 ? t('tabBadge', { count: badgeCount }) : undefined}
      onPress={() => onPress()}
      style={styles.tab}
    >
      <View style={[styles.circle, isActive && styles.activeCircle]}>
        <Icon name={icon} color={isActive ? colors.onPrimary : colors.textMuted} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text bold color={colors.onPrimary} allowFontScaling={false} style={styles.badgeText}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        bold={isActive}
        color={isActive ? colors.primary : colors.textMuted}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, maxWidth: 132, alignItems: 'center', gap: 2, paddingTop: 6 },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  activeCircle: { backgroundColor: colors.primary },
  label: { fontSize: 11, lineHeight: 16 },
  badge: {
    position: 'absolute',
    top: -4,
    left: 20,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerText,
  },
  badgeText: { fontSize: 10, lineHeight: 16 },
});
