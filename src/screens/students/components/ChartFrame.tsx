import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
// The package's root import would add every chart type to the bundle.
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryChart } from 'victory-native/lib/components/victory-chart';

import { Text } from '../../../components/ui';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { colors, fonts, spacing } from '../../../styles/theme';
import { getValueTicks } from '../chartScales';

export const CHART_HEIGHT = 156;
const PADDING = { top: 10, right: 2, bottom: 24 };
const DIGIT_WIDTH = 7;

const tickLabelStyle = { fill: colors.textMuted, fontFamily: fonts.regular, fontSize: 11, padding: 6 };
const xAxisStyle = { axis: { stroke: 'none' }, tickLabels: tickLabelStyle };
const yAxisStyle = { ...xAxisStyle, grid: { stroke: colors.border } };

interface ChartFrameProps {
  /** The accessibility label, which states the data in words. */
  summary: string;
  /** Drawn over the axes of a chart without data. */
  emptyMessage: string | null;
  values: number[];
  xDomain: [number, number];
  xTicks: number[];
  formatXTick: (value: number) => string;
  /** One Victory series. */
  children: ReactElement;
}

/** The axes and grid of a chart that fills the width of its parent. */
export function ChartFrame({
  summary,
  emptyMessage,
  values,
  xDomain,
  xTicks,
  formatXTick,
  children,
}: ChartFrameProps): ReactElement {
  const { width, onLayout } = useMeasuredSize();
  const yTicks = getValueTicks(values);
  const left = Math.max(...yTicks.map((tick) => String(tick).length)) * DIGIT_WIDTH + spacing.sm;

  return (
    <View accessible role="img" aria-label={emptyMessage ?? summary} onLayout={onLayout} style={styles.frame}>
      {width > 0 && (
        <View style={styles.canvas}>
          <VictoryChart
            width={width}
            height={CHART_HEIGHT}
            padding={{ ...PADDING, left }}
            domain={{ x: xDomain, y: [Math.min(...yTicks), Math.max(...yTicks)] }}
          >
            <VictoryAxis
              dependentAxis
              crossAxis={false}
              offsetX={left}
              tickValues={yTicks}
              tickFormat={(tick: number) => String(tick)}
              style={yAxisStyle}
            />
            <VictoryAxis
              crossAxis={false}
              orientation="bottom"
              offsetY={PADDING.bottom}
              tickValues={xTicks}
              tickFormat={formatXTick}
              style={xAxisStyle}
            />
            {emptyMessage === null && children}
          </VictoryChart>
        </View>
      )}
      {emptyMessage !== null && (
        <Text muted centered style={styles.emptyMessage}>
          {emptyMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  // Victory's container would otherwise capture the drag that scrolls the page.
  canvas: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  emptyMessage: {
    marginBottom: PADDING.bottom - PADDING.top,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
  },
});
