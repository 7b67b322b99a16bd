import type { StudentResponse } from '../services/api/schema';
import { normalizeForSearch } from './kana';

/** Returns the students with a text that contains `query`, ignoring kana type, width and spaces. */
type StudentSearch = (students: readonly StudentResponse[], query: string) => StudentResponse[];

function createSearch(listTexts: (student: StudentResponse) => string[]): StudentSearch {
  // Roster objects are immutable, so each student is normalized once and not on every keystroke.
  const searchTexts = new WeakMap<StudentResponse, string>();

  function getSearchText(student: StudentResponse): string {
    const searchText = searchTexts.get(student) ?? listTexts(student).map(normalizeForSearch).join('\n');
    searchTexts.set(student, searchText);
    return searchText;
  }

  return (students, query) => {
    const normalizedQuery = normalizeForSearch(query);
    return students.filter((student) => !normalizedQuery || getSearchText(student).includes(normalizedQuery));
  };
}

function listStudentTexts({ name, reading, studentNo }: StudentResponse): string[] {
  return [name, reading, studentNo ?? ''];
}

export const searchStudents = createSearch(listStudentTexts);

export const searchStudentsAndGuardians = createSearch((student) => [
  ...listStudentTexts(student),
  ...student.guardians.flatMap(({ name, email }) => [name, email]),
]);
