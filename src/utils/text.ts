/** Shown instead of a number or a time that is unknown. */
export const MISSING_VALUE = '–';

/** Compares by code unit, so the order is the same in every locale. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
