import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PagedQuery } from '../../hooks/usePagedQuery';
import { getErrorMessage } from '../../services/api/errorMessages';
import { spacing } from '../../styles/theme';
import { ErrorState, SkeletonList } from '../ui';

/** The footer of a paged list while its next page is loading or has failed. */
export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  if (query.isFetchingNextPage) return <SkeletonList rowCount={2} style={styles.skeleton} />;
  if (!query.isFetchNextPageError) return null;
  return <ErrorState compact message={getErrorMessage(query.error)} onRetry={query.loadNextPage} />;
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.lg } });
