import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../styles/theme';
import { Panel } from './Panel';

interface CalendarPageProps {
  /** Scrolls beside the calendar in landscape, and under it in portrait. */
  detail?: ReactNode;
  children: ReactNode;
}

/** A calendar that fills the screen. */
export function CalendarPage({ detail, children }: CalendarPageProps): ReactElement {
  const { isLandscape } = useLayout();
  return (
    <View style={[styles.page, isLandscape && styles.landscapePage]}>
      <Panel style={styles.calendar}>{children}</Panel>
      {detail ? (
        <ScrollView
          style={[styles.detail, isLandscape ? styles.sideDetail : styles.bottomDetail]}
          contentContainerStyle={[styles.detailContent, !isLandscape && styles.bottomDetailContent]}
        >
          {detail}
        </ScrollView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  landscapePage: { flexDirection: 'row' },
  calendar: { flex: 1, margin: spacing.lg },
  detail: { flexGrow: 0, flexShrink: 0 },
  sideDetail: { width: 336, marginLeft: -spacing.md },
  bottomDetail: { height: '23%' },
  detailContent: { gap: spacing.lg, padding: spacing.lg, paddingLeft: spacing.md },
  bottomDetailContent: { paddingTop: 0, paddingLeft: spacing.lg },
});
