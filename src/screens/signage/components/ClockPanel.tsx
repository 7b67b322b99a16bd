import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaledText, useDisplayScale } from '../../../components/common/ScaledText';
import { useDates } from '../../../hooks/useDates';
import { useLayout } from '../../../hooks/useLayout';
import { useNow } from '../../../hooks/useNow';
import { useSchoolStore } from '../../../store/schoolStore';
import { signageColors, spacing } from '../../../styles/theme';

export function ClockPanel(): ReactElement {
  const schoolName = useSchoolStore((state) => state.school?.name);
  const { formatDate, formatTime } = useDates();
  const { isTablet, isLandscape } = useLayout();
  const scale = useDisplayScale();
  const now = useNow();
  return (
    <View style={[styles.panel, isLandscape ? { paddingLeft: spacing.xl * scale } : styles.centered]}>
      <ScaledText size={21} bold color={signageColors.heading} numberOfLines={1}>
        {schoolName}
      </ScaledText>
      <ScaledText
        role="timer"
        size={isTablet ? 164 : 128}
        lineHeightRatio={1.1}
        bold
        allowFontScaling={false}
      >
        {formatTime(now)}
      </ScaledText>
      <ScaledText size={28}>{formatDate(now, 'full')}</ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center' },
  centered: { alignItems: 'center' },
});
