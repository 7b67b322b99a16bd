import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { z } from 'zod';

import { FormErrorBanner } from '../../components/common/FormErrorBanner';
import { AppLogo, Button, FormTextField, ScrollContent, Text } from '../../components/ui';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import type { AuthScreenProps } from '../../navigation/types';
import { fetchAuthOptions, signIn } from '../../services/api/auth';
import { startSession } from '../../services/sync/session';
import { spacing } from '../../styles/theme';
import { createAccountEmailSchema, createPasswordSchema } from '../../utils/credentialSchemas';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const options = useQuery({ queryKey: ['authOptions'], queryFn: fetchAuthOptions });
  const form = useForm({
    resolver: zodResolver(z.object({ email: createAccountEmailSchema(), password: createPasswordSchema() })),
    defaultValues: { email: '', password: '' },
  });
  const submit = useOnlineSubmit(form, async (values) => startSession(await signIn(values)));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollContent maxWidth={400}>
          <View style={styles.form}>
            <View style={styles.brand}>
              <AppLogo size={88} />
              <Text role="heading" variant="display" style={styles.appName}>
                {t('appName')}
              </Text>
              <Text muted centered>
                {t('tagline')}
              </Text>
            </View>
            <FormErrorBanner control={form.control} />
            <FormTextField
              control={form.control}
              name="email"
              kind="email"
              label={t('email')}
              placeholder={t('emailPlaceholder')}
              autoComplete="username"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <FormTextField
              control={form.control}
              name="password"
              kind="password"
              label={t('password')}
              autoComplete="current-password"
              returnKeyType="go"
              onSubmitEditing={submit}
            />
            <Button
              variant="link"
              label={t('forgotPassword')}
              onPress={() => navigation.navigate('PasswordRecovery', { email: form.getValues('email') })}
              style={styles.forgotPassword}
            />
            <Button label={t('signIn')} loading={form.formState.isSubmitting} onPress={submit} />
            {options.data?.signupEnabled && (
              <Button
                variant="secondary"
                label={t('createAccount')}
                onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
              />
            )}
          </View>
        </ScrollContent>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingHorizontal: spacing.sm },
  brand: { alignItems: 'center', marginBottom: spacing.lg },
  appName: { marginTop: spacing.lg, fontSize: 32, lineHeight: 44 },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
