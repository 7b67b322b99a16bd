import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/common/ActionBar';
import { ExpectedDaysField } from '../../components/common/ExpectedDaysField';
import { showSubmitToast } from '../../components/common/showSubmitToast';
import { askConfirmation, Card, Screen, ScrollContent, Section, useDiscardGuard } from '../../components/ui';
import { useActiveStudents } from '../../hooks/useActiveStudents';
import { useLayout } from '../../hooks/useLayout';
import { useSubmit } from '../../hooks/useSubmit';
import { useWeekdayNames } from '../../hooks/useWeekdayNames';
import { buildExpectedDaysRequest } from '../../services/api/frontDesk';
import type { ExpectedDay, StudentResponse } from '../../services/api/schema';
import { formatGradeAndNumber } from '../../utils/studentLabels';
import { StudentChecklist } from './components/StudentChecklist';

export function ExpectedDaysScreen(): ReactElement {
  const { t } = useTranslation('frontDesk');
  const { isTablet } = useLayout();
  const getWeekdayName = useWeekdayNames();
  const students = useActiveStudents();
  const [expectedDays, setExpectedDays] = useState<ExpectedDay[]>([]);
  const [studentIds, setStudentIds] = useState<string[]>([]);
  const { submit, isSubmitting } = useSubmit();
  useDiscardGuard(studentIds.length > 0);

  function describeStudent(student: StudentResponse): string {
    const days = student.expectedDays.map((day) => `${getWeekdayName(day.weekday)} ${day.startTime}`);
    return [formatGradeAndNumber(student), ...days].filter(Boolean).join('・');
  }

  async function confirmOverwrite(): Promise<boolean> {
    const selectedIds = new Set(studentIds);
    const count = students.filter(
      ({ id, expectedDays: days }) => selectedIds.has(id) && days.length > 0,
    ).length;
    if (count === 0) return true;
    return askConfirmation({
      title: t('expectedDays.confirmTitle', { count }),
      message: t('expectedDays.confirmMessage'),
      confirmLabel: t('replace', { ns: 'mail' }),
    });
  }

  async function applyDays(): Promise<void> {
    if (!(await confirmOverwrite())) return;
    const result = await submit(
      buildExpectedDaysRequest({ studentIds, expectedDays }, t('expectedDays.title')),
    );
    showSubmitToast(result, t('expectedDays.saved', { count: studentIds.length }));
    // The screen stays open, since the next class usually follows.
    if (result.status !== 'refused') setStudentIds([]);
  }

  const daysSection = (
    <Section title={t('expectedDays.days')}>
      <Card>
        <ExpectedDaysField value={expectedDays} onChange={setExpectedDays} />
      </Card>
    </Section>
  );

  return (
    <Screen
      title={t('expectedDays.title')}
      footer={
        <ActionBar
          summary={t('selectedCount', { count: studentIds.length })}
          label={t(
            expectedDays.length === 0 && studentIds.length > 0 ? 'expectedDays.clear' : 'expectedDays.apply',
          )}
          disabled={studentIds.length === 0}
          loading={isSubmitting}
          onPress={() => void applyDays()}
        />
      }
    >
      <View style={styles.panes}>
        {isTablet && (
          <View style={styles.pane}>
            <ScrollContent>{daysSection}</ScrollContent>
          </View>
        )}
        <View style={styles.pane}>
          <StudentChecklist
            hasGroupChips
            students={students}
            selectedIds={studentIds}
            onChange={setStudentIds}
            header={!isTablet && daysSection}
            describeStudent={describeStudent}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});
