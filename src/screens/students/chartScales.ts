import type { BalanceSample } from '../../services/api/schema';
import { DAY_MS } from '../../utils/dates';

const MAX_INTERVAL_COUNT = 3;
const MIN_VALUE_RANGE = 4;
const MIN_TIME_RANGE_MS = 7 * DAY_MS;
// The share of the time axis on each side of the data, which makes the first and last steps visible.
const TIME_MARGIN = 0.06;

interface ChartPoint {
  x: number;
  y: number;
}

/** Returns ascending, evenly spaced integers that include 0 and enclose `values`. */
export function getValueTicks(values: number[]): number[] {
  const min = Math.min(0, ...values);
  const max = Math.max(0, min + MIN_VALUE_RANGE, ...values);
  const minStep = (max - min) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  return Array.from(
    { length: Math.ceil(max / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Returns the vertices of a step line that starts at 0 before the first sample and continues past `now`. */
export function getBalanceSteps(samples: BalanceSample[], now: number): ChartPoint[] {
  const points = samples.map(({ at, balance }) => ({ x: Date.parse(at), y: balance }));
  const end = Math.max(now, points.at(-1)?.x ?? now);
  const start = Math.min(end - MIN_TIME_RANGE_MS, points[0]?.x ?? end);
  const margin = (end - start) * TIME_MARGIN;
  return [{ x: start - margin, y: 0 }, ...points, { x: end + margin, y: points.at(-1)?.y ?? 0 }];
}
