import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScaledText, useDisplayScale } from '../../../components/common/ScaledText';
import { Icon, IconButton, Touchable } from '../../../components/ui';
import { openSignageCheckIn } from '../../../store/lockStore';
import { colors, radius, signageColors, spacing } from '../../../styles/theme';

export function SignageControls({ onExit }: { onExit: () => void }): ReactElement {
  const { t } = useTranslation('signage');
  const scale = useDisplayScale();
  return (
    <View style={[styles.row, { gap: 20 * scale }]}>
      <Touchable aria-label={t('checkIn')} onPress={openSignageCheckIn} style={styles.checkIn}>
        <Icon name="hand-point-up" size={28 * scale} color={colors.onPrimary} />
        <ScaledText size={28} bold>
          {t('checkIn')}
        </ScaledText>
      </Touchable>
      <IconButton
        icon="lock"
        label={t('exit')}
        color={signageColors.heading}
        onPress={onExit}
        style={styles.exit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  checkIn: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.primary,
  },
  exit: { alignSelf: 'flex-end', backgroundColor: signageColors.panel },
});
