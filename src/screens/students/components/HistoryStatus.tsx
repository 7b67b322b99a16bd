import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, EmptyState, ErrorState, SkeletonList } from '../../../components/ui';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { spacing } from '../../../styles/theme';
import type { StudentActivity } from '../useStudentActivity';

/** The loading, error or empty state under the loaded history rows. */
export function HistoryStatus({ query }: { query: StudentActivity['history'] }): ReactElement | null {
  const { t } = useTranslation('studentDetail');
  if (query.isFetchingNextPage) return <SkeletonList rowCount={2} style={styles.nextPage} />;
  if (query.isLoadingError || query.isFetchNextPageError) {
    const retry = query.isLoadingError ? query.refetch : query.fetchNextPage;
    return (
      <ErrorState
        compact
        title={t('history.failed')}
        message={getErrorMessage(query.error)}
        onRetry={() => void retry()}
      />
    );
  }
  if (query.data?.length) return null;
  return (
    <Card>
      {query.data ? (
        <EmptyState compact icon="history" title={t('history.empty')} message={t('history.emptyHint')} />
      ) : (
        <SkeletonList rowCount={3} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  nextPage: { paddingHorizontal: spacing.lg },
});
