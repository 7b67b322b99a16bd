import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchDatasetCounts } from '../../services/api/datasets';
import type { DatasetCounts } from '../../services/api/schema';
import { COUNTS_QUERY_KEY } from './datasets';

/** Counting is too slow to repeat on every check-in, so the counts are refetched on mount instead. */
export function useDatasetCounts(): UseQueryResult<DatasetCounts> {
  return useQuery({ queryKey: COUNTS_QUERY_KEY, queryFn: fetchDatasetCounts, staleTime: 0 });
}
