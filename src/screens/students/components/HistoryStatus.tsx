import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NextPageStatus } from '../../../components/common/NextPageStatus';
import { Card, EmptyState, ErrorState, SkeletonList } from '../../../components/ui';
import type { PagedQuery } from '../../../hooks/usePagedQuery';
import { getErrorMessage } from '../../../services/api/errorMessages';

/** The loading, error or empty state under the loaded history rows. */
export function HistoryStatus({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const { t } = useTranslation('studentDetail');
  if (query.items.length > 0) return <NextPageStatus query={query} />;
  if (query.error) {
    return (
      <ErrorState
        compact
        title={t('history.failed')}
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <Card>
      {query.isPending ? (
        <SkeletonList rowCount={3} />
      ) : (
        <EmptyState compact icon="history" title={t('history.empty')} message={t('history.emptyHint')} />
      )}
    </Card>
  );
}
