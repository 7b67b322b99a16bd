import type { StudentResponse } from '../../services/api/schema';
import { getInitial, type Initial, INITIALS } from '../../utils/kana';

interface KioskRoster {
  /** In the order of the letter bar. */
  activeStudents: StudentResponse[];
  studentsByInitial: Map<Initial, StudentResponse[]>;
  /** The students whose name another active student has too. Their tiles show the student number. */
  namesakeIds: Set<string>;
  presentCount: number;
}

export function buildKioskRoster(students: StudentResponse[]): KioskRoster {
  const studentsByInitial = new Map<Initial, StudentResponse[]>();
  const idsByName = new Map<string, string>();
  const namesakeIds = new Set<string>();

  for (const student of students) {
    if (!student.active) continue;
    const initial = getInitial(student.reading || student.name);
    const group = studentsByInitial.get(initial) ?? [];
    group.push(student);
    studentsByInitial.set(initial, group);

    const name = student.name.replace(/\s/g, '');
    const namesakeId = idsByName.get(name);
    if (namesakeId) namesakeIds.add(namesakeId).add(student.id);
    idsByName.set(name, student.id);
  }

  const activeStudents = INITIALS.flatMap((initial) => studentsByInitial.get(initial) ?? []);
  const presentCount = activeStudents.filter(({ presence }) => presence === 'in').length;
  return { activeStudents, studentsByInitial, namesakeIds, presentCount };
}
