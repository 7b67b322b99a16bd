import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '../../../components/ui';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { toApiError } from '../../../services/api/errors';

interface PreviewErrorProps {
  error: Error;
  onRetry: () => void;
  onPickFile: () => void;
}

export function PreviewError({ error, onRetry, onPickFile }: PreviewErrorProps): ReactElement {
  const { t } = useTranslation('csvImport');
  const { code, field, isRetryable } = toApiError(error);
  if (isRetryable) return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;

  function getMessage(): string {
    if (code === 'request_too_large') return t('tooLarge');
    if (code === 'csv_malformed' && field) return t('malformedRow', { row: field.replace('rows.', '') });
    return getErrorMessage(error);
  }

  return (
    <EmptyState
      icon="file-excel"
      tone="danger"
      title={t('unreadable')}
      message={getMessage()}
      action={{ label: t('pickAnother'), onPress: onPickFile }}
    />
  );
}
