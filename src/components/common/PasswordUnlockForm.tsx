import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { verifyPassword } from '../../services/api/auth';
import { getErrorMessage } from '../../services/api/errorMessages';
import { Button, FormTextField, Text } from '../ui';

interface PasswordUnlockFormProps {
  onVerified: () => void;
  onInput: () => void;
}

export function PasswordUnlockForm({ onVerified, onInput }: PasswordUnlockFormProps): ReactElement {
  const { t } = useTranslation(['kiosk', 'common']);
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { password: '' } });

  const submit = handleSubmit(async ({ password }) => {
    if (password === '') return setError('password', { message: t('common:validation.required') });
    try {
      await verifyPassword(password);
      onVerified();
    } catch (error) {
      setError('password', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <Text muted>{t('pin.passwordHint')}</Text>
      <FormTextField
        control={control}
        name="password"
        kind="password"
        label={t('pin.password')}
        autoFocus
        // A saved password would let a student unlock the kiosk with one tap.
        autoComplete="off"
        enterKeyHint="go"
        onKeyPress={onInput}
        onSubmitEditing={() => submit()}
      />
      <Button label={t('pin.unlock')} icon="unlock" loading={formState.isSubmitting} onPress={submit} />
    </>
  );
}
