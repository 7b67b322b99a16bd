import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/theme';
import { Icon } from './Icon';

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.27 }]}>
      <Icon name="door-open" size={size * 0.46} color={colors.onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primary },
});
