import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormErrorBanner } from '../../../components/common/FormErrorBanner';
import { showSubmitToast } from '../../../components/common/showSubmitToast';
import {
  askConfirmation,
  Button,
  Card,
  FormScreen,
  FormTextField,
  Select,
  SwitchRow,
  useDiscardGuard,
} from '../../../components/ui';
import { useSubmit } from '../../../hooks/useSubmit';
import { useTemplates } from '../../../hooks/useTemplates';
import type { StaffScreenProps } from '../../../navigation/types';
import { setFormError } from '../../../services/api/errorMessages';
import type { TemplateResponse } from '../../../services/api/schema';
import {
  buildCreateTemplateRequest,
  buildDeleteTemplateRequest,
  buildUpdateTemplateRequest,
} from '../../../services/api/templates';
import type { QueueRequest } from '../../../services/sync/queueEntry';
import { pickChangedFields } from '../../../utils/changedFields';
import { MailTextFields } from '../components/MailTextFields';
import { createMailTextShape } from '../mailText';
import { isAttendanceCategory, TEMPLATE_CATEGORIES } from './categories';

export function TemplateEditScreen({ route }: StaffScreenProps<'TemplateEdit'>): ReactElement {
  const { t } = useTranslation('templates');
  const templates = useTemplates().data;
  // The form compares against the template as it was opened, not against later refetches.
  const [template] = useState(() => templates?.find(({ id }) => id === route.params.templateId));
  const form = useForm({
    resolver: zodResolver(
      z.object({ ...createMailTextShape(), category: z.enum(TEMPLATE_CATEGORIES), inUse: z.boolean() }),
    ),
    defaultValues: {
      category: template?.category ?? 'broadcast',
      subject: template?.title ?? '',
      body: template?.body ?? '',
      inUse: template?.inUse ?? false,
    },
  });
  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const { submit, isSubmitting } = useSubmit();

  async function submitAndClose(request: QueueRequest, savedMessage: string): Promise<void> {
    const result = await submit(request);
    if (result.status === 'refused') return setFormError(form, result.error);
    showSubmitToast(result, savedMessage);
    closeScreen();
  }

  const saveTemplate = form.handleSubmit(({ subject, body, inUse }) => {
    const fields = { category, title: subject, body, inUse: inUse && isAttendanceCategory(category) };
    const request = template
      ? buildUpdateTemplateRequest(template, pickChangedFields(template, fields))
      : buildCreateTemplateRequest(fields);
    return submitAndClose(request, t('saved'));
  });

  async function deleteTemplate(deleted: TemplateResponse): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('deleteTitle'),
      message: deleted.inUse ? t('deleteInUse') : deleted.title,
      confirmLabel: t('delete', { ns: 'common' }),
      destructive: true,
    });
    if (isConfirmed) await submitAndClose(buildDeleteTemplateRequest(deleted), t('deleted'));
  }

  return (
    <FormScreen
      title={t(template ? 'edit' : 'add')}
      footer={
        <Button
          label={t('save', { ns: 'common' })}
          loading={isSubmitting}
          onPress={() => void saveTemplate()}
        />
      }
    >
      <FormErrorBanner control={control} />
      <Select
        label={t('category')}
        hint={template?.builtIn ? t('builtInHint') : undefined}
        disabled={template?.builtIn}
        options={TEMPLATE_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
        value={category}
        onChange={(value) => form.setValue('category', value, { shouldDirty: true })}
      />
      {category === 'schedule' ? (
        <>
          <FormTextField control={control} name="subject" label={t('scheduleTitle')} />
          <FormTextField control={control} name="body" label={t('scheduleBody')} multiline />
        </>
      ) : (
        <FormProvider {...form}>
          <MailTextFields />
        </FormProvider>
      )}
      {isAttendanceCategory(category) && (
        <Card divided>
          <Controller
            control={control}
            name="inUse"
            render={({ field }) => (
              <SwitchRow
                label={t('useThis')}
                hint={t(template?.inUse ? 'inUseHint' : 'useThisHint')}
                disabled={template?.inUse}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      )}
      {template && !template.builtIn && (
        <Button
          variant="dangerOutline"
          icon="trash-alt"
          label={t('delete')}
          onPress={() => void deleteTemplate(template)}
        />
      )}
    </FormScreen>
  );
}
