import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { Avatar, Text } from '../ui';

/** Names the student whom a sheet concerns. `children` follow the name. */
export function StudentCaption({ name, children }: { name: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Avatar name={name} size={36} />
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
