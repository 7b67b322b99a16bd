import type { StudentResponse, Today, TodayExpectation, TodayVisit } from '../../../services/api/schema';

export type SectionName = 'expected' | 'present' | 'left' | 'absent' | 'missedCheckOuts';

export interface BoardEntry {
  section: SectionName;
  student: StudentResponse;
  visit?: TodayVisit;
  expectation?: TodayExpectation;
}

export type Board = Record<SectionName, BoardEntry[]>;

/**
 * Joins the server's view of the day with the roster. The roster decides who is present, because it includes
 * this device's unsent taps and is available offline; without `today` only that section is filled.
 */
export function buildBoard(students: StudentResponse[], today: Today | undefined): Board {
  const studentsById = new Map(students.map((student) => [student.id, student]));
  const openVisits = new Map(today?.present.map((visit) => [visit.studentId, visit]));

  function joinStudents<Item extends { studentId: string }>(
    section: SectionName,
    items: Item[] | undefined,
    getDetails: (item: Item) => Partial<BoardEntry> = () => ({}),
  ): BoardEntry[] {
    return (items ?? []).flatMap((item) => {
      const student = studentsById.get(item.studentId);
      return student ? { section, student, ...getDetails(item) } : [];
    });
  }

  const isOut = ({ student }: BoardEntry): boolean => student.presence === 'out';
  return {
    present: students
      .filter((student) => student.presence === 'in')
      .map((student) => ({ section: 'present', student, visit: openVisits.get(student.id) })),
    expected: joinStudents('expected', today?.expected, (expectation) => ({ expectation })).filter(isOut),
    left: joinStudents('left', today?.left, (visit) => ({ visit })).filter(isOut),
    absent: joinStudents('absent', today?.absent).filter(isOut),
    missedCheckOuts: joinStudents('missedCheckOuts', today?.missedCheckOuts, (visit) => ({ visit })),
  };
}
