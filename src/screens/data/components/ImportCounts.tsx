import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatCard, Text } from '../../../components/ui';
import type { ImportResult } from '../../../services/api/schema';
import { spacing } from '../../../styles/theme';

export function ImportCounts({ result }: { result: ImportResult }): ReactElement {
  const { t, i18n } = useTranslation('csvImport');
  const formatCount = (count: number): string => count.toLocaleString(i18n.language);
  return (
    <View style={styles.counts}>
      <View style={styles.row}>
        <StatCard tone="success" label={t('created')} value={formatCount(result.createdCount)} />
        <StatCard tone="primary" label={t('updated')} value={formatCount(result.updatedCount)} />
        <StatCard
          tone={result.errorCount > 0 ? 'danger' : 'neutral'}
          label={t('errors')}
          value={formatCount(result.errorCount)}
        />
      </View>
      {result.unchangedCount > 0 && (
        <Text variant="caption" muted>
          {t('unchanged', { count: result.unchangedCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
});
