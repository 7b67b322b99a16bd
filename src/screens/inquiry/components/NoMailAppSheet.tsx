import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Sheet, showToast, Text } from '../../../components/ui';
import { colors, radius, spacing } from '../../../styles/theme';
import type { InquiryMail } from '../inquiryMail';

interface NoMailAppSheetProps {
  mail: InquiryMail;
  onClose: () => void;
}

export function NoMailAppSheet({ mail, onClose }: NoMailAppSheetProps): ReactElement {
  const { t } = useTranslation('inquiry');

  async function copyText(text: string): Promise<void> {
    if (await setStringAsync(text)) showToast({ message: t('copied') });
  }

  return (
    <Sheet title={t('noMailApp')} onClose={onClose}>
      <Text muted>{t('noMailAppHint')}</Text>
      <Text variant="subheading" color={colors.primary} centered selectable style={styles.address}>
        {mail.to}
      </Text>
      <Button label={t('copyAddress')} icon="copy" onPress={() => void copyText(mail.to)} />
      <Button
        label={t('copyMessage')}
        variant="secondary"
        onPress={() => void copyText(`${mail.subject}\n\n${mail.body}`)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  address: { padding: spacing.lg, borderRadius: radius.control, backgroundColor: colors.primaryTint },
});
