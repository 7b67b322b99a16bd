import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import { useStudent } from '../../store/rosterStore';
import { MissingStudent } from './components/MissingStudent';
import { StudentDetail } from './components/StudentDetail';

export function StudentDetailScreen({ route }: StaffScreenProps<'StudentDetail'>): ReactElement {
  const { t } = useTranslation('studentDetail');
  const student = useStudent(route.params.studentId);
  return (
    <Screen title={t('title')}>{student ? <StudentDetail student={student} /> : <MissingStudent />}</Screen>
  );
}
