import { z } from 'zod';

import { i18n } from '../i18n';

/** Returns the zod rule for trimmed text of at most `max` characters, with its message in the current language. */
export function createTextSchema(max: number): z.ZodString {
  return z.string().trim().max(max, i18n.t('validation.tooLong', { max }));
}

export function createRequiredTextSchema(max: number): z.ZodString {
  return createTextSchema(max).min(1, i18n.t('validation.required'));
}
