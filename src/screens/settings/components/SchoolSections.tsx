import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListRow, Section, showToast, Stepper, SwitchRow } from '../../../components/ui';
import { getErrorMessage } from '../../../services/api/errorMessages';
import type { SchoolUpdate } from '../../../services/api/schema';
import { useSchoolEditor } from '../useSchoolEditor';

export function SchoolSections(): ReactElement | null {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { school, updateSchool } = useSchoolEditor();
  if (!school) return null;

  async function save(changes: SchoolUpdate): Promise<void> {
    const result = await updateSchool(changes);
    if (result.status === 'refused') showToast({ tone: 'danger', message: getErrorMessage(result.error) });
  }

  const formatMinutes = (count: number): string => (count === 0 ? t('off') : t('minutes', { count }));

  return (
    <>
      <Section title={t('sections.school')}>
        <Card divided>
          <ListRow
            title={t('profile.title')}
            subtitle={t('profile.description')}
            leading={<Avatar icon="school" />}
            chevron
            onPress={() => navigation.navigate('SchoolProfile')}
          />
        </Card>
      </Section>
      <Section title={t('sections.checkIn')}>
        <Card divided>
          <Stepper
            label={t('pointsPerArrival')}
            hint={t('pointsPerArrivalHint')}
            min={0}
            max={1000}
            value={school.pointsPerArrival}
            formatValue={(count) => t('points', { count })}
            onChange={(pointsPerArrival) => save({ pointsPerArrival })}
          />
          <Stepper
            label={t('dupWindowMin')}
            hint={t('dupWindowMinHint')}
            min={0}
            max={60}
            value={school.dupWindowMin}
            formatValue={formatMinutes}
            onChange={(dupWindowMin) => save({ dupWindowMin })}
          />
          <Stepper
            label={t('lateAlertMinutes')}
            hint={t('lateAlertMinutesHint')}
            min={1}
            max={180}
            step={5}
            value={school.lateAlertMinutes}
            formatValue={formatMinutes}
            onChange={(lateAlertMinutes) => save({ lateAlertMinutes })}
          />
        </Card>
      </Section>
      <Section title={t('sections.mail')}>
        <Card divided>
          <SwitchRow
            label={t('notifyArrive')}
            value={school.notifyArrive}
            onChange={(notifyArrive) => save({ notifyArrive })}
          />
          <SwitchRow
            label={t('notifyLeave')}
            value={school.notifyLeave}
            onChange={(notifyLeave) => save({ notifyLeave })}
          />
        </Card>
      </Section>
    </>
  );
}
