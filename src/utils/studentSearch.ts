import type { StudentResponse } from '../services/api/schema';
import { normalizeForSearch } from './kana';

// Roster objects are immutable, so each student is normalized once and not on every keystroke.
const searchTexts = new WeakMap<StudentResponse, string>();

function getSearchText(student: StudentResponse): string {
  const searchText =
    searchTexts.get(student) ??
    [student.name, student.reading, student.studentNo ?? ''].map(normalizeForSearch).join('\n');
  searchTexts.set(student, searchText);
  return searchText;
}

/** Returns the students whose name, reading or number contains `query`, ignoring kana type, width and spaces. */
export function searchStudents(students: readonly StudentResponse[], query: string): StudentResponse[] {
  const normalizedQuery = normalizeForSearch(query);
  return students.filter((student) => !normalizedQuery || getSearchText(student).includes(normalizedQuery));
}
