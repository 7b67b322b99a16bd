import { z } from 'zod';

import { i18n } from '../../i18n';
import type { SchoolResponse } from '../../services/api/schema';
import { PIN_LENGTH } from '../../store/lockStore';
import { createDigitsSchema } from '../../utils/credentialSchemas';
import { isEmailAddress } from '../../utils/email';
import { createTextSchema } from '../../utils/textSchema';

export function createPinSchema(): z.ZodString {
  return createDigitsSchema(PIN_LENGTH, i18n.t('pin.invalid', { ns: 'settings' }));
}

export function createSchoolProfileSchema() {
  return z.object({
    name: createTextSchema(100).min(1, i18n.t('validation.required')),
    address: createTextSchema(200),
    prefecture: z.string().nullable(),
    forecastArea: z.string().nullable(),
    timeZone: z.string(),
    senderName: createTextSchema(100),
    replyTo: z
      .string()
      .trim()
      .refine((address) => address === '' || isEmailAddress(address), i18n.t('validation.email')),
    language: z.enum(['ja', 'en']),
  });
}

export type SchoolProfileValues = z.infer<ReturnType<typeof createSchoolProfileSchema>>;

export function toProfileValues(school: SchoolResponse): SchoolProfileValues {
  const { name, address, prefecture, forecastArea, timeZone, senderName, replyTo, language } = school;
  return { name, address, prefecture, forecastArea, timeZone, senderName, replyTo: replyTo ?? '', language };
}
