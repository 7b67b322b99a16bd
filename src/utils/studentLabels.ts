import { i18n } from '../i18n';
import type { StudentResponse } from '../services/api/schema';

/** Returns the grade and the student number, which tell two students with one name apart. */
export function formatGradeAndNumber({
  grade,
  studentNo,
}: Pick<StudentResponse, 'grade' | 'studentNo'>): string {
  return [grade, studentNo && i18n.t('studentNo', { ns: 'students', studentNo })].filter(Boolean).join('・');
}
