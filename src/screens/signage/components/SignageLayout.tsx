import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DisplayScaleContext, useCompactDisplayScale } from '../../../components/common/ScaledText';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../styles/theme';

const REFERENCE_LONG_SIDE = 1180;
const REFERENCE_SHORT_SIDE = 820;
const MIN_TABLET_SHORT_SIDE = 600;
const PHONE_CONTROLS_HEIGHT = 56;

type SignageLayoutProps = Record<
  'clock' | 'weather' | 'today' | 'tomorrow' | 'headlines' | 'controls',
  ReactElement
>;

/** A tablet shows every panel at once, scaled to its size. A phone scrolls them above fixed controls. */
export function SignageLayout(panels: SignageLayoutProps): ReactElement {
  const { width, height } = useLayout();
  const shortSide = Math.min(width, height);
  if (shortSide < MIN_TABLET_SHORT_SIDE) return <PhoneLayout {...panels} />;
  const scale = Math.min(Math.max(width, height) / REFERENCE_LONG_SIDE, shortSide / REFERENCE_SHORT_SIDE);
  return <TabletLayout {...panels} scale={scale} />;
}

function TabletLayout({ scale, ...panels }: SignageLayoutProps & { scale: number }): ReactElement {
  const { isLandscape } = useLayout();
  const gap = 20 * scale;
  const pairStyle = [isLandscape && styles.row, { gap }];
  const cellStyle = isLandscape && styles.fill;
  return (
    <DisplayScaleContext value={scale}>
      <View style={[styles.fill, { gap, padding: 2 * gap }]}>
        <View style={pairStyle}>
          <View style={cellStyle}>{panels.clock}</View>
          <View style={cellStyle}>{panels.weather}</View>
        </View>
        <View style={[styles.fill, styles.row, { gap }]}>
          <View style={styles.fill}>{panels.today}</View>
          <View style={styles.fill}>{panels.tomorrow}</View>
        </View>
        <View style={pairStyle}>
          <View style={cellStyle}>{panels.headlines}</View>
          <View style={isLandscape ? { width: 324 * scale } : { height: 88 * scale }}>{panels.controls}</View>
        </View>
      </View>
    </DisplayScaleContext>
  );
}

function PhoneLayout(panels: SignageLayoutProps): ReactElement {
  const { isLandscape } = useLayout();
  const scale = useCompactDisplayScale();
  const pairStyle = [isLandscape && styles.row, styles.phoneGap];
  const cellStyle = isLandscape && styles.fill;
  return (
    <DisplayScaleContext value={scale}>
      <ScrollView indicatorStyle="white" contentContainerStyle={[styles.phoneContent, styles.phoneGap]}>
        <View style={pairStyle}>
          <View style={cellStyle}>{panels.clock}</View>
          <View style={cellStyle}>{panels.weather}</View>
        </View>
        <View style={pairStyle}>
          <View style={cellStyle}>{panels.today}</View>
          <View style={cellStyle}>{panels.tomorrow}</View>
        </View>
        <View>{panels.headlines}</View>
      </ScrollView>
      <View style={styles.phoneControls}>{panels.controls}</View>
    </DisplayScaleContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  phoneGap: { gap: spacing.md },
  phoneContent: { padding: spacing.lg, paddingBottom: 0 },
  phoneControls: { height: PHONE_CONTROLS_HEIGHT, marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
