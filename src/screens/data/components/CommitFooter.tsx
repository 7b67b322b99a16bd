import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner, Button, ProgressBar, Text } from '../../../components/ui';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { toApiError } from '../../../services/api/errors';
import type { ImportResult } from '../../../services/api/schema';
import { colors, spacing } from '../../../styles/theme';

interface CommitFooterProps {
  preview: ImportResult;
  isPreviewStale: boolean;
  isCommitting: boolean;
  uploadProgress: number;
  error: Error | null;
  onCommit: () => void;
}

export function CommitFooter({
  preview,
  isPreviewStale,
  isCommitting,
  uploadProgress,
  error,
  onCommit,
}: CommitFooterProps): ReactElement {
  const { t } = useTranslation('csvImport');
  const count = preview.rowCount - preview.errorCount;
  const hasChanges = preview.createdCount + preview.updatedCount > 0;

  if (isCommitting) {
    const status =
      uploadProgress < 1
        ? t('uploading', { percent: Math.round(uploadProgress * 100) })
        : t('importing', { count });
    return (
      <>
        <View style={styles.status}>
          <ActivityIndicator size="small" color={colors.primary} />
          <Text variant="label">{status}</Text>
        </View>
        <ProgressBar progress={uploadProgress} accessibilityLabel={status} />
      </>
    );
  }
  return (
    <>
      {error && (
        <Banner
          tone="danger"
          message={toApiError(error).code === 'network_error' ? t('interrupted') : getErrorMessage(error)}
        />
      )}
      <Button
        label={
          hasChanges
            ? t('commit', { count })
            : t(preview.missingFields.length > 0 ? 'assignFirst' : 'nothingToImport')
        }
        loading={isPreviewStale}
        disabled={!hasChanges}
        onPress={onCommit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 34,
  },
});
