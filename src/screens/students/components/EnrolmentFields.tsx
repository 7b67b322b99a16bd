import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExpectedDaysField } from '../../../components/common/ExpectedDaysField';
import { Card, FormTextField, Section, SwitchRow } from '../../../components/ui';
import { spacing } from '../../../styles/theme';
import type { StudentFormValues } from '../studentForm';

/** The expected days, notes and active switch. */
export function EnrolmentFields({ control }: { control: Control<StudentFormValues> }): ReactElement {
  const { t } = useTranslation(['studentEdit', 'students']);
  return (
    <>
      <Section title={t('students:expectedDays.title')}>
        <Card>
          <Controller
            control={control}
            name="expectedDays"
            render={({ field }) => <ExpectedDaysField value={field.value} onChange={field.onChange} />}
          />
        </Card>
      </Section>
      <Card style={styles.card}>
        <FormTextField control={control} name="notes" label={t('notes')} hint={t('notesHint')} multiline />
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <SwitchRow
              label={t('active')}
              hint={t('activeHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
});
