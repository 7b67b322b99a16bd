import { askConfirmation, showToast } from '../../../components/ui';
import { i18n } from '../../../i18n';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { cancelMessage } from '../../../services/api/messages';
import type { RetryResult } from '../../../services/api/schema';
import { discardEntry } from '../../../services/sync/queue';
import type { QueueEntry } from '../../../services/sync/queueEntry';
import { refreshTopic } from '../../../services/sync/topics';

const t = i18n.getFixedT(null, 'outbox');

/** Shows the message that `action` resolves to, or the cause of its failure, and refetches the outbox. */
async function reportAction(action: Promise<string>): Promise<void> {
  try {
    showToast({ message: await action });
  } catch (error) {
    showToast({ message: getErrorMessage(error), tone: 'danger' });
  }
  refreshTopic('messages');
}

export function reportRetry(retry: Promise<RetryResult>): void {
  void reportAction(
    retry.then(({ retriedCount: count }) => (count > 0 ? t('retried', { count }) : t('nothingToRetry'))),
  );
}

function confirmCancellation(): Promise<boolean> {
  return askConfirmation({
    title: t('cancelTitle'),
    message: t('cancelMessage'),
    confirmLabel: t('confirmCancel'),
    cancelLabel: t('keep'),
    destructive: true,
  });
}

export async function cancelUnsentDeliveries(messageId: string): Promise<void> {
  if (await confirmCancellation()) await reportAction(cancelMessage(messageId).then(() => t('cancelled')));
}

export async function cancelWaitingMessage(entry: QueueEntry): Promise<void> {
  if (!(await confirmCancellation())) return;
  await reportAction(
    discardEntry(entry).then((isDiscarded) => t(isDiscarded ? 'cancelled' : 'alreadySending')),
  );
}
