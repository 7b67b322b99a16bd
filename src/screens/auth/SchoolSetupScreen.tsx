import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorBanner } from '../../components/common/FormErrorBanner';
import { Button, FormScreen, FormTextField } from '../../components/ui';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { getLanguage } from '../../i18n';
import { toApiError } from '../../services/api/errors';
import { createSchool } from '../../services/api/school';
import { refreshSchool, setSchool } from '../../store/schoolStore';
import { createPinSchema } from '../../utils/credentialSchemas';
import { DEFAULT_TIME_ZONE } from '../../utils/dates';
import { SchoolProfileFields } from '../settings/components/SchoolProfileFields';
import { confirmSignOut } from '../settings/confirmSignOut';
import { createSchoolProfileSchema } from '../settings/schoolForm';
import { Introduction } from './components/Introduction';

export function SchoolSetupScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'settings']);
  const form = useForm({
    resolver: zodResolver(createSchoolProfileSchema().extend({ kioskPin: createPinSchema() })),
    defaultValues: {
      name: '',
      kioskPin: '',
      address: '',
      prefecture: null,
      forecastArea: null,
      timeZone: DEFAULT_TIME_ZONE,
      senderName: '',
      replyTo: '',
      language: getLanguage(),
    },
  });
  const submit = useOnlineSubmit(form, async (values) => {
    try {
      await setSchool(await createSchool(values));
    } catch (error) {
      // The school exists if another device created it, or if the response to an earlier attempt was lost.
      if (toApiError(error).code !== 'school_exists') throw error;
      await refreshSchool();
    }
  });

  return (
    <FormScreen
      title={t('setup.title')}
      actions={<Button variant="link" label={t('settings:signOut.action')} onPress={confirmSignOut} />}
      footer={
        <>
          <FormErrorBanner control={form.control} />
          <Button label={t('setup.submit')} loading={form.formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <Introduction icon="school" heading={t('setup.heading')} message={t('setup.message')} />
      <FormProvider {...form}>
        <SchoolProfileFields>
          <FormTextField
            control={form.control}
            name="kioskPin"
            kind="pin"
            label={t('settings:pin.label')}
            hint={t('settings:pin.hint')}
          />
        </SchoolProfileFields>
      </FormProvider>
    </FormScreen>
  );
}
