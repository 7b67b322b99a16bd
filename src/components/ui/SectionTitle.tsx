import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../styles/theme';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  /** The small grey form, for date groups in a list. */
  muted?: boolean;
  action?: ReactNode;
  style?: ViewProps['style'];
}

export function SectionTitle({ title, muted, action, style }: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant={muted ? 'label' : 'subheading'} muted={muted} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

/** A SectionTitle above its content. */
export function Section({
  children,
  style,
  ...props
}: SectionTitleProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.section, style]}>
      <SectionTitle {...props} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  section: { gap: spacing.sm },
});
