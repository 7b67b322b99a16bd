import { type ReactElement, useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, FormTextField } from '../../../components/ui';
import { useRosterStore } from '../../../store/rosterStore';
import { spacing } from '../../../styles/theme';
import { listGrades } from '../../../utils/grades';
import type { StudentFormValues } from '../studentForm';
import { SuggestionChips } from './SuggestionChips';

const MAX_GRADE_SUGGESTIONS = 20;

export function ProfileFields({ control }: { control: Control<StudentFormValues> }): ReactElement {
  const { t } = useTranslation('studentEdit');
  const students = useRosterStore((state) => state.students);
  const grades = useMemo(() => listGrades(students).slice(0, MAX_GRADE_SUGGESTIONS), [students]);

  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="reading"
        label={t('reading')}
        placeholder={t('readingPlaceholder')}
        hint={t('readingHint')}
      />
      <FormTextField control={control} name="grade" label={t('grade')} placeholder={t('gradePlaceholder')} />
      <SuggestionChips control={control} name="grade" suggestions={grades} />
      <FormTextField
        control={control}
        name="studentNo"
        label={t('studentNo')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
