import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormErrorBanner } from '../../../components/common/FormErrorBanner';
import { Button, FormTextField } from '../../../components/ui';
import { useOnlineSubmit } from '../../../hooks/useOnlineSubmit';
import { createAccountEmailSchema } from '../../../utils/credentialSchemas';

interface EmailFormProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({ initialEmail, onSubmit }: EmailFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(z.object({ email: createAccountEmailSchema() })),
    defaultValues: { email: initialEmail },
  });
  const submit = useOnlineSubmit(form, ({ email }) => onSubmit(email));
  return (
    <>
      <FormErrorBanner control={form.control} />
      <FormTextField
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label={t('code.send')} loading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
