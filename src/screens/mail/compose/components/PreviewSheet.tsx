import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Sheet, Skeleton, Text } from '../../../../components/ui';
import { getErrorCodeMessage, getErrorMessage } from '../../../../services/api/errorMessages';
import { toApiError } from '../../../../services/api/errors';
import { spacing } from '../../../../styles/theme';
import { hasUnfilledBlank } from '../../mailText';
import type { Draft } from '../draft';
import { usePreview } from '../usePreview';
import { PreviewContent } from './PreviewContent';

interface PreviewSheetProps {
  draft: Draft;
  isSending: boolean;
  onSend: () => void;
  onClose: () => void;
}

export function PreviewSheet({ draft, isSending, onSend, onClose }: PreviewSheetProps): ReactElement {
  const { t } = useTranslation('mail');
  const { data: preview, error, isPending } = usePreview(draft);
  const hasMistake = hasUnfilledBlank(draft) || Boolean(preview?.unknownPlaceholders.length);

  function getRefusalMessage(): string | null {
    if (error && !toApiError(error).isRetryable) return getErrorMessage(error);
    return preview?.recipientCount === 0 ? getErrorCodeMessage('no_recipients') : null;
  }
  const refusalMessage = getRefusalMessage();

  const footer = (
    <View style={styles.buttons}>
      <Button variant="secondary" label={t('backToEditing')} onPress={onClose} style={styles.button} />
      <Button
        icon="paper-plane"
        label={hasMistake ? t('sendAnyway') : t('send', { ns: 'common' })}
        disabled={isPending || refusalMessage !== null}
        loading={isSending}
        onPress={onSend}
        style={styles.button}
      />
    </View>
  );

  return (
    <Sheet title={t('preview')} maxWidth={600} footer={footer} onClose={onClose}>
      {refusalMessage && <Banner tone="danger" message={refusalMessage} />}
      {preview && !refusalMessage && (
        <Text>
          <Text bold>{t('recipientCount', { count: preview.recipientCount })}</Text>
          <Text muted>{` ・ ${t('studentCount', { count: preview.studentCount })}`}</Text>
        </Text>
      )}
      {isPending && <Skeleton height={240} />}
      {!isPending && (preview || !refusalMessage) && <PreviewContent draft={draft} preview={preview} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
