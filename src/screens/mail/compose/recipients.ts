import type { StudentResponse } from '../../../services/api/schema';

interface ChosenRecipient {
  studentId: string;
  /** The student's name, followed by the chosen guardians when only some of them are. */
  label: string;
  guardianIds: string[];
}

export function listChosenRecipients(students: StudentResponse[], guardianIds: string[]): ChosenRecipient[] {
  const chosenIds = new Set(guardianIds);
  return students.flatMap(({ id, name, guardians }) => {
    const chosen = guardians.filter((guardian) => chosenIds.has(guardian.id));
    if (chosen.length === 0) return [];
    const guardianNames = chosen.map((guardian) => guardian.name || guardian.email).join(', ');
    const label = chosen.length === guardians.length ? name : `${name} (${guardianNames})`;
    return { studentId: id, label, guardianIds: chosen.map((guardian) => guardian.id) };
  });
}
