import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormErrorBanner } from '../../../components/common/FormErrorBanner';
import { Banner, Button, FormTextField, Sheet, showToast } from '../../../components/ui';
import { useOnlineSubmit } from '../../../hooks/useOnlineSubmit';
import { changePassword } from '../../../services/api/auth';
import { replaceToken } from '../../../store/authStore';
import {
  createNewPasswordSchema,
  createPasswordSchema,
  MIN_PASSWORD_LENGTH,
} from '../../../utils/credentialSchemas';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const form = useForm({
    resolver: zodResolver(
      z.object({ currentPassword: createPasswordSchema(), newPassword: createNewPasswordSchema() }),
    ),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submit = useOnlineSubmit(form, async (values) => {
    await replaceToken(await changePassword(values));
    onClose();
    showToast({ message: t('password.changed') });
  });

  return (
    <Sheet
      title={t('password.change')}
      onClose={onClose}
      isDirty={form.formState.isDirty}
      footer={<Button label={t('common:save')} loading={form.formState.isSubmitting} onPress={submit} />}
    >
      <FormErrorBanner control={form.control} />
      <FormTextField
        control={form.control}
        name="currentPassword"
        kind="password"
        label={t('password.current')}
        autoComplete="current-password"
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        kind="password"
        label={t('password.new')}
        hint={t('auth:passwordHint', { min: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <Banner tone="primary" message={t('password.notice')} />
    </Sheet>
  );
}
