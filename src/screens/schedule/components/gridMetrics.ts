import type { DimensionValue } from 'react-native';

/** The limit of system text scaling in cells of a fixed size. The lists show the same items at full scale. */
export const GRID_FONT_SCALE = 1.2;
export const COMPACT_DAY_HEIGHT = 46;
export const LANE_HEIGHT = 21;
export const TIME_GUTTER_WIDTH = 52;

export function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}
