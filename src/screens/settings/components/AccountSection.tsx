import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListRow, Section } from '../../../components/ui';
import { useAuthStore } from '../../../store/authStore';
import { colors } from '../../../styles/theme';
import { confirmSignOut } from '../confirmSignOut';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { ChangePinSheet } from './ChangePinSheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const email = useAuthStore((state) => state.account?.email);
  const [openSheet, setOpenSheet] = useState<'pin' | 'password' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title={t('sections.account')}>
      <Card divided>
        <ListRow
          title={t('pin.change')}
          leading={<Avatar icon="lock" />}
          chevron
          onPress={() => setOpenSheet('pin')}
        />
        <ListRow
          title={t('password.change')}
          leading={<Avatar icon="key" />}
          chevron
          onPress={() => setOpenSheet('password')}
        />
        <ListRow
          title={t('signOut.action')}
          titleColor={colors.dangerText}
          subtitle={email}
          leading={<Avatar icon="power-off" tone="danger" />}
          onPress={confirmSignOut}
        />
      </Card>
      {openSheet === 'pin' && <ChangePinSheet onClose={closeSheet} />}
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
    </Section>
  );
}
