import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorBanner } from '../../../components/common/FormErrorBanner';
import { showSubmitToast } from '../../../components/common/showSubmitToast';
import { askConfirmation, Button, FormScreen, useDiscardGuard } from '../../../components/ui';
import { useSubmit } from '../../../hooks/useSubmit';
import { setFormError } from '../../../services/api/errorMessages';
import type { StudentResponse } from '../../../services/api/schema';
import {
  buildCreateStudentRequest,
  buildDeleteStudentRequest,
  buildUpdateStudentRequest,
} from '../../../services/api/students';
import { findStudent } from '../../../store/rosterStore';
import {
  createStudentSchema,
  type StudentFormValues,
  toFormValues,
  toStudentFields,
  toStudentUpdate,
} from '../studentForm';
import { EnrolmentFields } from './EnrolmentFields';
import { GuardianList } from './GuardianList';
import { ProfileFields } from './ProfileFields';

/** Creates a student if `student` is undefined. */
export function StudentEditor({ student }: { student: StudentResponse | undefined }): ReactElement {
  const { t } = useTranslation(['studentEdit', 'common']);
  const navigation = useNavigation();
  const { submit, isSubmitting } = useSubmit();
  const [newStudentId] = useState(randomUUID);
  const [initialValues] = useState(() => toFormValues(student));
  const form = useForm({ defaultValues: initialValues, resolver: zodResolver(createStudentSchema()) });
  const { isDirty } = form.formState;
  const closeScreen = useDiscardGuard(isDirty);

  async function createStudent(values: StudentFormValues): Promise<void> {
    const result = await submit(buildCreateStudentRequest({ id: newStudentId, ...toStudentFields(values) }));
    if (result.status === 'refused') return setFormError(form, result.error);
    showSubmitToast(result, t('added', { name: values.name }));
    closeScreen(() =>
      navigation.navigate('Tabs', { screen: 'Students', params: { studentId: newStudentId } }, { pop: true }),
    );
  }

  async function updateStudent(target: StudentResponse, values: StudentFormValues): Promise<void> {
    const update = toStudentUpdate(initialValues, values, toFormValues(findStudent(target.id) ?? target));
    if (Object.keys(update).length > 0) {
      const result = await submit(buildUpdateStudentRequest(target, update));
      if (result.status === 'refused') return setFormError(form, result.error);
      showSubmitToast(result);
    }
    closeScreen();
  }

  async function deleteStudent(target: StudentResponse): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('remove.title', { name: target.name }),
      message: t('remove.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await submit(buildDeleteStudentRequest(target));
    showSubmitToast(result, t('remove.done', { name: target.name }));
    if (result.status === 'refused') return;
    closeScreen(() => navigation.navigate('Tabs', undefined, { pop: true }));
  }

  const save = form.handleSubmit((values) =>
    student ? updateStudent(student, values) : createStudent(values),
  );

  return (
    <FormScreen
      title={t(student ? 'editTitle' : 'addTitle')}
      footer={
        <>
          <FormErrorBanner control={form.control} />
          <Button label={t('common:save')} loading={isSubmitting} onPress={save} />
        </>
      }
    >
      <ProfileFields control={form.control} />
      <GuardianList control={form.control} studentId={student?.id} />
      <EnrolmentFields control={form.control} />
      {student && (
        <Button
          variant="dangerOutline"
          icon="trash-alt"
          label={t('remove.action')}
          disabled={isSubmitting}
          onPress={() => void deleteStudent(student)}
        />
      )}
    </FormScreen>
  );
}
