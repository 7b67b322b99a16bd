import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PrefectureList } from '../services/api/schema';
import { fetchPrefectures } from '../services/api/weather';

export function usePrefectures(): UseQueryResult<PrefectureList> {
  return useQuery({ queryKey: ['prefectures'], queryFn: fetchPrefectures, staleTime: Infinity });
}
