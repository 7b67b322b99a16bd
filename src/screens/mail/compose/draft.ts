import { z } from 'zod';

import { i18n } from '../../../i18n';
import type { MessageCreate } from '../../../services/api/schema';
import { createMailTextShape } from '../mailText';

export const draftSchema = z.object({
  kind: z.enum(['broadcast', 'praise']),
  /** The grade and the guardians are both kept, so that switching `type` loses neither. */
  audience: z.object({
    type: z.enum(['all', 'grade', 'guardians']),
    grade: z.string(),
    guardianIds: z.array(z.string()),
  }),
  subject: z.string(),
  body: z.string(),
});

export type Draft = z.infer<typeof draftSchema>;

export type AudienceChoice = Draft['audience'];

export const EMPTY_DRAFT: Draft = {
  kind: 'broadcast',
  audience: { type: 'all', grade: '', guardianIds: [] },
  subject: '',
  body: '',
};

export function hasText({ subject, body }: Draft): boolean {
  return (subject + body).trim() !== '';
}

function isAudienceChosen({ type, grade, guardianIds }: AudienceChoice): boolean {
  if (type === 'grade') return grade !== '';
  return type === 'all' || guardianIds.length > 0;
}

export function toAudience({ type, grade, guardianIds }: AudienceChoice): MessageCreate['audience'] {
  if (type === 'grade') return { type, grade };
  return type === 'guardians' ? { type, guardianIds } : { type };
}

export function createSendableDraftSchema(): z.ZodType<Draft, Draft> {
  return draftSchema.extend({
    ...createMailTextShape(),
    audience: draftSchema.shape.audience.refine(isAudienceChosen, i18n.t('audienceRequired', { ns: 'mail' })),
  });
}
