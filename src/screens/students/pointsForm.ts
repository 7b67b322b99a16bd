import { z } from 'zod';

import { i18n } from '../../i18n';
import type { HistoryPoints } from '../../services/api/schema';
import { createRequiredTextSchema } from '../../utils/textSchema';

const MAX_AMOUNT = 1000;

export interface PointsFormValues {
  direction: 'award' | 'spend';
  /** Unsigned, because the iOS number pad has no minus key. */
  amount: string;
  reason: string;
}

/** Returns the signed amount, or null unless the text is a whole number from 1 to 1000 in either width. */
export function parseAmount({ direction, amount }: Omit<PointsFormValues, 'reason'>): number | null {
  const digits = amount.normalize('NFKC').trim();
  const magnitude = Number(digits);
  if (!/^\d+$/.test(digits) || magnitude < 1 || magnitude > MAX_AMOUNT) return null;
  return direction === 'spend' ? -magnitude : magnitude;
}

export function createPointsSchema(): z.ZodType<PointsFormValues, PointsFormValues> {
  const amountMessage = i18n.t('points.amountRange', { ns: 'studentDetail', max: MAX_AMOUNT });
  return z.object({
    direction: z.enum(['award', 'spend']),
    amount: z
      .string()
      .refine((amount) => parseAmount({ direction: 'award', amount }) !== null, amountMessage),
    reason: createRequiredTextSchema(200),
  });
}

/** Returns the values of a blank form if `entry` is undefined. */
export function toPointsFormValues(entry: HistoryPoints | undefined): PointsFormValues {
  if (!entry) return { direction: 'award', amount: '', reason: '' };
  return {
    direction: entry.amount < 0 ? 'spend' : 'award',
    amount: String(Math.abs(entry.amount)),
    reason: entry.reason,
  };
}
