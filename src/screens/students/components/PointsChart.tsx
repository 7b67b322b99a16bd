import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VictoryArea } from 'victory-native/lib/components/victory-area';

import { useDates } from '../../../hooks/useDates';
import type { BalanceSample } from '../../../services/api/schema';
import { colors } from '../../../styles/theme';
import { DAY_MS } from '../../../utils/dates';
import { getBalanceSteps } from '../chartScales';
import { ChartFrame } from './ChartFrame';

// Beyond this range a month and day are ambiguous. Year-and-month labels are wider, so there are fewer.
const MAX_DAY_LABEL_RANGE_MS = 365 * DAY_MS;
const DAY_LABELS = { style: 'numeric', positions: [0.1, 0.5, 0.9] } as const;
const MONTH_LABELS = { style: 'yearMonth', positions: [0.2, 0.8] } as const;

const areaStyle = {
  data: { fill: colors.warningTint, fillOpacity: 0.7, stroke: colors.warningStrong, strokeWidth: 2 },
};

export function PointsChart({ samples, now }: { samples: BalanceSample[]; now: number }): ReactElement {
  const { t } = useTranslation('studentDetail');
  const { formatDate } = useDates();
  const steps = getBalanceSteps(samples, now);
  const times = steps.map(({ x }) => x);
  const [start, end] = [Math.min(...times), Math.max(...times)];
  const labels = end - start > MAX_DAY_LABEL_RANGE_MS ? MONTH_LABELS : DAY_LABELS;

  return (
    <ChartFrame
      summary={t('pointsChart.summary', {
        date: formatDate(samples[0]?.at ?? now, 'full'),
        balance: samples.at(-1)?.balance ?? 0,
      })}
      emptyMessage={samples.length > 0 ? null : t('pointsChart.empty')}
      values={steps.map(({ y }) => y)}
      xDomain={[start, end]}
      xTicks={labels.positions.map((position) => start + (end - start) * position)}
      formatXTick={(time) => formatDate(time, labels.style)}
    >
      <VictoryArea data={steps} interpolation="stepAfter" y0={() => 0} style={areaStyle} />
    </ChartFrame>
  );
}
