import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '../../hooks/usePagedQuery';
import type { StudentStatistics } from '../../services/api/schema';
import { fetchStudentHistory, fetchStudentStatistics, type HistoryItem } from '../../services/api/students';
import { useRosterStore } from '../../store/rosterStore';

interface StudentActivity {
  /** False while the request that creates the student is still in the queue. Neither query runs then. */
  isSaved: boolean;
  statistics: UseQueryResult<StudentStatistics>;
  history: PagedQuery<HistoryItem>;
}

export function useStudentActivity(studentId: string): StudentActivity {
  const isFocused = useIsFocused();
  const isSaved = useRosterStore((state) => state.savedStudents.some(({ id }) => id === studentId));
  const statistics = useQuery({
    queryKey: ['attendance', 'statistics', studentId],
    meta: { topics: ['points'] },
    queryFn: () => fetchStudentStatistics(studentId),
    enabled: isSaved && isFocused,
  });
  const history = usePagedQuery({
    queryKey: ['attendance', 'history', studentId],
    topics: ['points', 'messages'],
    fetchPage: (cursor) => fetchStudentHistory(studentId, cursor),
    enabled: isSaved,
  });
  return { isSaved, statistics, history };
}
