import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Section, Text } from '../../../components/ui';
import { useStudent } from '../../../store/rosterStore';
import { createGuardianValues, type StudentFormValues } from '../studentForm';
import { GuardianCard } from './GuardianCard';

interface GuardianListProps {
  control: Control<StudentFormValues>;
  /** Undefined for a new student. */
  studentId: string | undefined;
}

export function GuardianList({ control, studentId }: GuardianListProps): ReactElement {
  const { t } = useTranslation('studentEdit');
  const { fields, append, remove } = useFieldArray({ control, name: 'guardians' });
  const storedGuardians = useStudent(studentId)?.guardians;

  return (
    <Section title={t('guardians.title')}>
      {fields.length === 0 && <Text muted>{t('guardians.none')}</Text>}
      {fields.map((field, index) => (
        <GuardianCard
          key={field.id}
          control={control}
          index={index}
          storedGuardian={storedGuardians?.find(({ id }) => id === field.guardianId)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t('guardians.add')}
        onPress={() => append(createGuardianValues(), { focusName: `guardians.${fields.length}.name` })}
      />
    </Section>
  );
}
