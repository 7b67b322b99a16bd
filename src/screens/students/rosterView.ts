import type { DecliningStudent, StudentResponse } from '../../services/api/schema';
import { listGrades } from '../../utils/grades';
import { searchStudents } from '../../utils/studentSearch';

export const ROSTER_SORTS = ['reading', 'grade', 'points'] as const;
export const ROSTER_FILTERS = ['all', 'declining', 'bounced', 'inactive'] as const;

export interface RosterView {
  query: string;
  sort: (typeof ROSTER_SORTS)[number];
  filter: (typeof ROSTER_FILTERS)[number];
}

export type DeclinesById = ReadonlyMap<string, DecliningStudent>;

export const DEFAULT_ROSTER_VIEW: RosterView = { query: '', sort: 'reading', filter: 'all' };

/** Returns a function whose result orders `students`, lowest first. */
function createRanker(
  students: StudentResponse[],
  sort: RosterView['sort'],
): (student: StudentResponse) => number {
  if (sort === 'reading') return () => 0;
  if (sort === 'points') return ({ pointsTotal }) => -pointsTotal;
  const ranksByGrade = new Map(listGrades(students).map((grade, index) => [grade, index]));
  return ({ grade }) => ranksByGrade.get(grade ?? '') ?? ranksByGrade.size;
}

export function hasBouncedAddress(student: StudentResponse): boolean {
  return student.guardians.some(({ bouncedAt }) => bouncedAt !== null);
}

/** `students` must be in reading order, which the stable sort keeps among ties. Inactive students come last. */
export function applyRosterView(
  students: StudentResponse[],
  view: RosterView,
  declinesById?: DeclinesById,
): StudentResponse[] {
  const predicates: Record<RosterView['filter'], (student: StudentResponse) => boolean> = {
    all: () => true,
    declining: ({ id }) => declinesById?.has(id) === true,
    bounced: hasBouncedAddress,
    inactive: (student) => !student.active,
  };
  const getRank = createRanker(students, view.sort);
  return searchStudents(students, view.query)
    .filter(predicates[view.filter])
    .sort(
      (first, second) => Number(second.active) - Number(first.active) || getRank(first) - getRank(second),
    );
}
