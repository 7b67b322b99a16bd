import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import { useStudent } from '../../store/rosterStore';
import { MissingStudent } from './components/MissingStudent';
import { StudentEditor } from './components/StudentEditor';

export function StudentEditScreen({ route }: StaffScreenProps<'StudentEdit'>): ReactElement {
  const { t } = useTranslation('studentEdit');
  const studentId = route.params?.studentId;
  const student = useStudent(studentId);
  // The first value is kept, so that a change or a pending delete in the roster does not replace the form.
  const [initialStudent, setInitialStudent] = useState(student);
  if (student && !initialStudent) setInitialStudent(student);

  if (studentId === undefined || initialStudent) return <StudentEditor student={initialStudent} />;
  return (
    <Screen title={t('editTitle')}>
      <MissingStudent />
    </Screen>
  );
}
