import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import type { MailComposer } from './types';

export const mailComposer: MailComposer = {
  async compose({ to, subject, body }) {
    if (!(await isAvailableAsync())) return 'unavailable';
    const { status } = await composeAsync({ recipients: [to], subject, body });
    return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'opened';
  },
};
