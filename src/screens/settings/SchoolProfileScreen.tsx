import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorBanner } from '../../components/common/FormErrorBanner';
import { showSubmitToast } from '../../components/common/showSubmitToast';
import { Button, FormScreen, useDiscardGuard } from '../../components/ui';
import { setFormError } from '../../services/api/errorMessages';
import { pickChangedFields } from '../../utils/changedFields';
import { SchoolProfileFields } from './components/SchoolProfileFields';
import { createSchoolProfileSchema, toProfileValues, type SchoolProfileValues } from './schoolForm';
import { useSchoolEditor } from './useSchoolEditor';

export function SchoolProfileScreen(): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  const { school, updateSchool } = useSchoolEditor();
  const [initialValues] = useState(() => (school ? toProfileValues(school) : undefined));
  const form = useForm({ resolver: zodResolver(createSchoolProfileSchema()), defaultValues: initialValues });
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  if (!initialValues) return null;

  const save = async (values: SchoolProfileValues): Promise<void> => {
    const changes = pickChangedFields(initialValues, values);
    if (Object.keys(changes).length > 0) {
      const result = await updateSchool(changes);
      if (result.status === 'refused') return setFormError(form, result.error);
      showSubmitToast(result, t('common:saved'));
    }
    closeScreen();
  };

  return (
    <FormScreen
      title={t('profile.title')}
      footer={
        <>
          <FormErrorBanner control={form.control} />
          <Button
            label={t('common:save')}
            loading={form.formState.isSubmitting}
            onPress={form.handleSubmit(save)}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <SchoolProfileFields />
      </FormProvider>
    </FormScreen>
  );
}
