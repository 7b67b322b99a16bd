import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import { i18n } from '../../i18n';
import type { MailComposer } from '../../services/device/types';
import { createRequiredTextSchema } from '../../utils/textSchema';

export const INQUIRY_CATEGORIES = ['question', 'opinion', 'request', 'fault', 'other'] as const;
const MAX_MESSAGE_LENGTH = 10_000;

export interface InquiryValues {
  category: (typeof INQUIRY_CATEGORIES)[number];
  message: string;
}

export type InquiryMail = Parameters<MailComposer['compose']>[0];

export function createInquirySchema(): z.ZodType<InquiryValues, InquiryValues> {
  return z.object({
    category: z.enum(INQUIRY_CATEGORIES),
    message: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
  });
}

export function buildInquiryMail(
  { category, message }: InquiryValues,
  supportAddress: string,
  schoolName: string,
): InquiryMail {
  const t = i18n.getFixedT(null, 'inquiry');
  const appDescription = `Kitayo ${Constants.expoConfig?.version} (${Platform.OS} ${Platform.Version})`;
  return {
    to: supportAddress,
    subject: t('subject', { category: t(`categories.${category}`) }),
    body: `${message}\n\n--\n${schoolName}\n${appDescription}`,
  };
}
