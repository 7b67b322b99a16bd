import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Fab, SplitView } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { useRosterStore } from '../../../store/rosterStore';
import { RosterList } from './RosterList';
import { RosterPlaceholder } from './RosterPlaceholder';
import { StudentDetail } from './StudentDetail';

interface RosterProps {
  /** The student in the tablet's detail pane. Defaults to the first active student. */
  selectedId: string | undefined;
  onOpenStudent: (studentId: string) => void;
}

/** The list of students, with the selected student's detail beside it on a tablet. */
export function Roster({ selectedId, onOpenStudent }: RosterProps): ReactElement {
  const { t } = useTranslation('students');
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const { students, status } = useRosterStore();
  const addStudent = (): void => navigation.navigate('StudentEdit');
  const selectedStudent =
    students.find(({ id }) => id === selectedId) ?? students.find(({ active }) => active) ?? students[0];

  if (!selectedStudent) {
    if (status === 'loading') return <SplitView list={<RosterPlaceholder status={status} />} detail={null} />;
    if (status === 'error') return <RosterPlaceholder status={status} />;
    return (
      <EmptyState
        icon="user-graduate"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('importCsv'),
          icon: 'file-import',
          onPress: () => navigation.navigate('Import', { dataset: 'students' }),
        }}
        secondaryAction={{ label: t('add'), onPress: addStudent }}
      />
    );
  }

  return (
    <>
      <SplitView
        list={
          <RosterList
            students={students}
            selectedId={isTablet ? selectedStudent.id : undefined}
            onOpenStudent={onOpenStudent}
          />
        }
        detail={<StudentDetail key={selectedStudent.id} student={selectedStudent} />}
      />
      {!isTablet && <Fab label={t('add')} onPress={addStudent} />}
    </>
  );
}
