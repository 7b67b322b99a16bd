import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/ui';
import { getLanguage } from '../../i18n';
import type { AuthScreenProps } from '../../navigation/types';
import { redeemCode, requestCode } from '../../services/api/auth';
import { startSession } from '../../services/sync/session';
import { CodeForm } from './components/CodeForm';
import { EmailForm } from './components/EmailForm';
import { Introduction } from './components/Introduction';

const purposes = { PasswordRecovery: 'reset-password', SignUp: 'signup' } as const;

/** Password recovery and sign-up: both confirm an address with a mailed code, set a password and sign in. */
export function MailedCodeScreen({ route }: AuthScreenProps<keyof typeof purposes>): ReactElement {
  const { t } = useTranslation('auth');
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const purpose = purposes[route.name];

  async function sendCode(address: string): Promise<void> {
    await requestCode(purpose, { email: address, language: getLanguage() });
    setEmail(address);
    setIsCodeSent(true);
  }

  return (
    <FormScreen title={t(`${route.name}.title`)} maxWidth={400}>
      {isCodeSent ? (
        <>
          <Introduction
            icon="envelope-open-text"
            heading={t('code.heading')}
            message={t(`${route.name}.codeSent`, { email })}
          />
          <CodeForm
            passwordLabel={t(`${route.name}.password`)}
            submitLabel={t(`${route.name}.submit`)}
            onSubmit={async (values) => startSession(await redeemCode(purpose, { email, ...values }))}
            onResend={() => sendCode(email)}
            onChangeEmail={() => setIsCodeSent(false)}
          />
        </>
      ) : (
        <>
          <Introduction
            icon="envelope"
            heading={t(`${route.name}.heading`)}
            message={t(`${route.name}.message`)}
          />
          <EmailForm initialEmail={email} onSubmit={sendCode} />
        </>
      )}
    </FormScreen>
  );
}
