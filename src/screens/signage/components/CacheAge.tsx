import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaledText } from '../../../components/common/ScaledText';
import { Icon } from '../../../components/ui';
import { signageColors, spacing } from '../../../styles/theme';

export function CacheAge({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="history" size={12} color={signageColors.notice} />
      <ScaledText size={14} color={signageColors.notice}>
        {text}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
