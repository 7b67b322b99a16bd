import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { StudentStatistics } from '../../services/api/schema';
import { fetchStudentHistory, fetchStudentStatistics, type HistoryItem } from '../../services/api/students';
import { useRosterStore } from '../../store/rosterStore';

export interface StudentActivity {
  /** False while the request that creates the student is still in the queue. Neither query runs then. */
  isSaved: boolean;
  statistics: UseQueryResult<StudentStatistics>;
  history: UseInfiniteQueryResult<HistoryItem[]>;
}

export function useStudentActivity(studentId: string): StudentActivity {
  const isSaved = useRosterStore((state) => state.savedStudents.some(({ id }) => id === studentId));
  const statistics = useQuery({
    queryKey: ['attendance', 'statistics', studentId],
    meta: { topics: ['points'] },
    queryFn: () => fetchStudentStatistics(studentId),
    enabled: isSaved,
  });
  const history = useInfiniteQuery({
    queryKey: ['attendance', 'history', studentId],
    meta: { topics: ['points', 'messages'] },
    queryFn: ({ pageParam }) => fetchStudentHistory(studentId, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    enabled: isSaved,
  });
  return { isSaved, statistics, history };
}
