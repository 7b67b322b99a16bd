import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedScreen } from '../../components/common/SegmentedScreen';
import { Button } from '../../components/ui';
import { useActiveStudents } from '../../hooks/useActiveStudents';
import { useLayout } from '../../hooks/useLayout';
import type { TabScreenProps } from '../../navigation/types';
import { useRosterStore } from '../../store/rosterStore';
import { RosterTools } from '../frontDesk/components/RosterTools';
import { TodayView } from '../frontDesk/today/TodayView';
import { Roster } from './components/Roster';

const SEGMENTS = ['roster', 'today'] as const;

export function StudentsScreen({ navigation, route }: TabScreenProps<'Students'>): ReactElement {
  const { t } = useTranslation('students');
  const { isTablet } = useLayout();

  const segment = route.params?.segment ?? 'roster';
  const hasStudents = useRosterStore((state) => state.students.length > 0);
  const activeCount = useActiveStudents().length;

  function openStudent(studentId: string): void {
    if (isTablet) navigation.setParams({ studentId });
    else navigation.navigate('StudentDetail', { studentId });
  }

  return (
    <SegmentedScreen
      segments={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`, { ns: 'frontDesk' }) }))}
      segment={segment}
      onSegmentChange={(value) => navigation.setParams({ segment: value })}
      title={t('title')}
      subtitle={hasStudents ? t('studentCount', { count: activeCount }) : undefined}
      actions={
        hasStudents && (
          <>
            <RosterTools />
            {isTablet && (
              <Button icon="plus" label={t('add')} onPress={() => navigation.navigate('StudentEdit')} />
            )}
          </>
        )
      }
    >
      {segment === 'today' ? (
        <TodayView />
      ) : (
        <Roster selectedId={route.params?.studentId} onOpenStudent={openStudent} />
      )}
    </SegmentedScreen>
  );
}
