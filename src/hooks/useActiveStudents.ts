import { useMemo } from 'react';

import type { StudentResponse } from '../services/api/schema';
import { useRosterStore } from '../store/rosterStore';

export function useActiveStudents(): StudentResponse[] {
  const students = useRosterStore((state) => state.students);
  return useMemo(() => students.filter((student) => student.active), [students]);
}
