import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';

import { useDates } from '../../../hooks/useDates';
import type { WeeklyAttendance } from '../../../services/api/schema';
import { colors } from '../../../styles/theme';
import { ChartFrame } from './ChartFrame';

const LABELLED_WEEK_INDEXES = [0, 4, 8];
// The distance, in weeks, from the centre of the first and last bars to the edges of the plot.
const EDGE_MARGIN = 0.7;

export function AttendanceChart({ weeks }: { weeks: WeeklyAttendance[] }): ReactElement {
  const { t } = useTranslation('studentDetail');
  const { formatDateKey } = useDates();
  const counts = weeks.map(({ arrivalCount }) => arrivalCount);
  const weekLabels = weeks.map(({ weekStart }) => formatDateKey(weekStart, 'numeric'));
  const currentIndex = weeks.length - 1;

  return (
    <ChartFrame
      summary={t('attendanceChart.summary', { counts: counts.join(', ') })}
      emptyMessage={counts.some((count) => count > 0) ? null : t('attendanceChart.empty')}
      values={counts}
      xDomain={[-EDGE_MARGIN, currentIndex + EDGE_MARGIN]}
      xTicks={LABELLED_WEEK_INDEXES}
      formatXTick={(index) => weekLabels[index] ?? ''}
    >
      <VictoryBar
        data={counts.map((count, index) => ({ x: index, y: count }))}
        barRatio={0.8}
        cornerRadius={{ top: ({ datum }) => (datum.y > 0 ? 3 : 0) }}
        style={{
          data: { fill: ({ datum }) => (datum.x === currentIndex ? colors.primary : colors.primarySoft) },
        }}
      />
    </ChartFrame>
  );
}
