import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DecliningStudent } from '../../services/api/schema';
import { fetchDecliningStudents } from '../../services/api/students';
import type { DeclinesById } from './rosterView';

function indexByStudentId(declines: DecliningStudent[]): DeclinesById {
  return new Map(declines.map((decline) => [decline.studentId, decline]));
}

/** Loads the students whose attendance has fallen. The report reads the whole school, so it runs on demand. */
export function useDeclines(enabled: boolean): UseQueryResult<DeclinesById> {
  return useQuery({
    queryKey: ['attendance', 'declining'],
    queryFn: fetchDecliningStudents,
    select: indexByStudentId,
    enabled: useIsFocused() && enabled,
  });
}
