import { z } from 'zod';

import { i18n } from '../../i18n';
import type { SchoolResponse } from '../../services/api/schema';
import { isEmailAddress } from '../../utils/email';
import { createRequiredTextSchema, createTextSchema } from '../../utils/textSchema';

// The return type is inferred, because the form's value type derives from it.
export function createSchoolProfileSchema() {
  return z.object({
    name: createRequiredTextSchema(100),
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
