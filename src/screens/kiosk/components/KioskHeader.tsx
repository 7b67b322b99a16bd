import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo, Badge, IconButton, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useLayout } from '../../../hooks/useLayout';
import { useNow } from '../../../hooks/useNow';
import { openSignage } from '../../../store/lockStore';
import { useSchoolStore } from '../../../store/schoolStore';
import { colors, spacing } from '../../../styles/theme';

interface KioskHeaderProps {
  /** Null until the roster has loaded. */
  presentCount: number | null;
  onExit: () => void;
}

export function KioskHeader({ presentCount, onExit }: KioskHeaderProps): ReactElement {
  const { t } = useTranslation('kiosk');
  const { isTablet, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const schoolName = useSchoolStore((state) => state.school?.name);
  const { formatTime, formatDate } = useDates();
  const now = useNow();
  const presentText = presentCount === null ? null : t('presentCount', { count: presentCount });

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md, paddingHorizontal: gutter }]}>
      {isTablet && <AppLogo size={44} />}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isTablet ? 'heading' : 'subheading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {schoolName}
        </Text>
        <Text variant={isTablet ? 'body' : 'caption'} muted numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {isTablet ? t('prompt') : [formatTime(now), presentText].filter(Boolean).join(' ・ ')}
        </Text>
      </View>
      {isTablet && (
        <>
          {presentText && <Badge tone="success" label={presentText} />}
          <View style={styles.clock}>
            <Text variant="display" maxFontSizeMultiplier={1.2}>
              {formatTime(now)}
            </Text>
            <Text variant="caption" muted maxFontSizeMultiplier={1.2}>
              {formatDate(now)}
            </Text>
          </View>
        </>
      )}
      <IconButton icon="desktop" label={t('openSignage')} onPress={openSignage} />
      <IconButton icon="lock" label={t('exit')} onPress={onExit} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titles: { flex: 1 },
  clock: { alignItems: 'center', marginHorizontal: spacing.md },
});
