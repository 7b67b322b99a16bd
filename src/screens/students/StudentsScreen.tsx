import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import type { TabScreenProps } from '../../navigation/types';
import { useRosterStore } from '../../store/rosterStore';
import { Roster } from './components/Roster';

export function StudentsScreen({ navigation, route }: TabScreenProps<'Students'>): ReactElement {
  const { t } = useTranslation('students');
  const { isTablet } = useLayout();
  const students = useRosterStore((state) => state.students);
  const hasStudents = students.length > 0;
  const activeCount = students.filter(({ active }) => active).length;

  function openStudent(studentId: string): void {
    if (isTablet) navigation.setParams({ studentId });
    else navigation.navigate('StudentDetail', { studentId });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={hasStudents ? t('studentCount', { count: activeCount }) : undefined}
      actions={
        isTablet &&
        hasStudents && (
          <Button icon="plus" label={t('add')} onPress={() => navigation.navigate('StudentEdit')} />
        )
      }
    >
      <Roster selectedId={route.params?.studentId} onOpenStudent={openStudent} />
    </Screen>
  );
}
