import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '../../../components/ui';

/** A card whose calendar reaches its edges. */
export function Panel({
  style,
  children,
}: {
  style?: ViewProps['style'];
  children: ReactNode;
}): ReactElement {
  return <Card style={[styles.panel, style]}>{children}</Card>;
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
});
