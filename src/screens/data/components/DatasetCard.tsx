import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Button, Card, ListRow, Skeleton } from '../../../components/ui';
import { useCsvExport } from '../../../hooks/useCsvExport';
import type { Dataset } from '../../../services/api/schema';
import { colors, radius, spacing } from '../../../styles/theme';
import { datasetInfo } from '../datasets';

interface DatasetCardProps {
  dataset: Dataset;
  count: number | undefined;
  isLoading: boolean;
  onImport: () => void;
}

export function DatasetCard({ dataset, count, isLoading, onImport }: DatasetCardProps): ReactElement {
  const { t } = useTranslation('data');
  const { exportCsv, isExporting } = useCsvExport(dataset);
  const { icon, tone } = datasetInfo[dataset];
  return (
    <Card style={styles.card}>
      <ListRow
        title={t(`${dataset}.name`)}
        subtitle={t(`${dataset}.description`)}
        leading={<Avatar icon={icon} tone={tone} />}
        trailing={
          count === undefined ? (
            isLoading && <Skeleton width={56} height={24} borderRadius={radius.pill} />
          ) : (
            <Badge label={t(`${dataset}.count`, { count })} />
          )
        }
        style={styles.heading}
      />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          icon="file-import"
          iconColor={colors.primary}
          label={t('import')}
          accessibilityLabel={t(`${dataset}.import`)}
          onPress={onImport}
          style={styles.action}
        />
        <Button
          variant="secondary"
          size="small"
          icon="file-export"
          iconColor={colors.primary}
          label={t('export')}
          accessibilityLabel={t(`${dataset}.export`)}
          loading={isExporting}
          onPress={exportCsv}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { minHeight: 0, paddingVertical: 0 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
