import { i18n } from '../i18n';
import type { StudentResponse } from '../services/api/schema';

export function formatStudentNo(studentNo: string): string {
  return i18n.t('studentNo', { ns: 'students', studentNo });
}

/** Returns the grade and the student number, which tell two students with one name apart. */
export function formatGradeAndNumber({
  grade,
  studentNo,
}: Pick<StudentResponse, 'grade' | 'studentNo'>): string {
  return [grade, studentNo && formatStudentNo(studentNo)].filter(Boolean).join('・');
}
