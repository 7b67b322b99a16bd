import { i18n } from '../../i18n';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { SubmitResult } from '../../services/sync/queue';
import { showToast } from '../ui';

/** Reports the result of `useSubmit`: `savedMessage`, that the edit is waiting, or the reason for the refusal. */
export function showSubmitToast(result: SubmitResult, savedMessage: string = i18n.t('saved')): void {
  if (result.status === 'saved') showToast({ message: savedMessage });
  else if (result.status === 'waiting')
    showToast({ message: i18n.t('editWaiting', { ns: 'sync' }), tone: 'warning' });
  else showToast({ message: getErrorMessage(result.error), tone: 'danger' });
}
