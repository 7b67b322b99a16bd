import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FormErrorBanner } from '../../../components/common/FormErrorBanner';
import { Button, FormTextField, showToast } from '../../../components/ui';
import { useOnlineSubmit } from '../../../hooks/useOnlineSubmit';
import { setFormError } from '../../../services/api/errorMessages';
import { spacing } from '../../../styles/theme';
import {
  createDigitsSchema,
  createNewPasswordSchema,
  MIN_PASSWORD_LENGTH,
} from '../../../utils/credentialSchemas';

const CODE_LENGTH = 6;

interface CodeFormProps {
  passwordLabel: string;
  submitLabel: string;
  onSubmit: (values: { code: string; password: string }) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeForm({
  passwordLabel,
  submitLabel,
  onSubmit,
  onResend,
  onChangeEmail,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(
      z.object({
        code: createDigitsSchema(CODE_LENGTH, t('code.invalid')),
        password: createNewPasswordSchema(),
      }),
    ),
    defaultValues: { code: '', password: '' },
  });
  const submit = useOnlineSubmit(form, onSubmit);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast({ message: t('code.resent') }),
    onError: (error) => setFormError(form, error),
  });

  return (
    <>
      <FormErrorBanner control={form.control} />
      <FormTextField
        control={form.control}
        name="code"
        kind="digits"
        label={t('code.label')}
        hint={t('code.hint')}
        autoComplete="one-time-code"
      />
      <FormTextField
        control={form.control}
        name="password"
        kind="password"
        label={passwordLabel}
        hint={t('passwordHint', { min: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} loading={form.formState.isSubmitting} onPress={submit} />
      <View style={styles.links}>
        <Button variant="link" label={t('code.changeEmail')} onPress={onChangeEmail} />
        <Button variant="link" label={t('code.resend')} loading={resend.isPending} onPress={resend.mutate} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginTop: -spacing.sm },
});
