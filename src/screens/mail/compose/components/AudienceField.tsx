import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Field, SegmentedControl, Text } from '../../../../components/ui';
import { useActiveStudents } from '../../../../hooks/useActiveStudents';
import { useRosterStore } from '../../../../store/rosterStore';
import { spacing } from '../../../../styles/theme';
import { listGrades } from '../../../../utils/grades';
import { toggleIds } from '../../../../utils/selection';
import type { AudienceChoice, Draft } from '../draft';
import { listChosenRecipients } from '../recipients';
import { RecipientSheet } from './RecipientSheet';

const AUDIENCE_TYPES = ['all', 'grade', 'guardians'] as const;
const MAX_CHIP_COUNT = 8;

export function AudienceField(): ReactElement {
  const { t } = useTranslation('mail');
  const { field, fieldState } = useController<Draft, 'audience'>({ name: 'audience' });
  const { type, grade, guardianIds } = field.value;
  const students = useRosterStore((state) => state.students);
  const activeStudents = useActiveStudents();
  const grades = useMemo(() => listGrades(activeStudents), [activeStudents]);
  const recipients = useMemo(() => listChosenRecipients(students, guardianIds), [students, guardianIds]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function updateAudience(changes: Partial<AudienceChoice>): void {
    field.onChange({ ...field.value, ...changes });
  }

  return (
    <Field
      label={t('recipients')}
      hint={type === 'all' ? t('allHint') : undefined}
      error={fieldState.error?.message}
    >
      <SegmentedControl
        accessibilityLabel={t('recipients')}
        options={AUDIENCE_TYPES.map((value) => ({ value, label: t(`audiences.${value}`) }))}
        value={type}
        onChange={(value) => updateAudience({ type: value })}
      />
      {type === 'grade' && (
        <View style={styles.chips}>
          {grades.length === 0 && <Text muted>{t('noGrades')}</Text>}
          {grades.map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === grade}
              onPress={() => updateAudience({ grade: name })}
            />
          ))}
        </View>
      )}
      {type === 'guardians' && (
        <View style={styles.chips}>
          {recipients.slice(0, MAX_CHIP_COUNT).map((recipient) => (
            <Chip
              key={recipient.studentId}
              label={recipient.label}
              accessibilityLabel={t('removeRecipient', { name: recipient.label })}
              trailingIcon="times"
              onPress={() => updateAudience({ guardianIds: toggleIds(guardianIds, recipient.guardianIds) })}
            />
          ))}
          {recipients.length > MAX_CHIP_COUNT && (
            <Text muted>{t('moreRecipients', { count: recipients.length - MAX_CHIP_COUNT })}</Text>
          )}
          <Chip
            tone="primary"
            icon="user-plus"
            label={t('chooseRecipients')}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {isSheetOpen && (
        <RecipientSheet
          guardianIds={guardianIds}
          onChange={(ids) => updateAudience({ guardianIds: ids })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
