import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Button, ListRow, showToast, Text } from '../../../components/ui';
import type { Dataset, ImportColumn, ImportResult, ImportRowError } from '../../../services/api/schema';
import { useDevice } from '../../../services/device/DeviceContext';
import { colors } from '../../../styles/theme';
import { formatSkippedRows, getRowErrorMessage, getRowTitle, readCell } from '../skippedRows';
import { TruncatedList } from './TruncatedList';

interface RowErrorListProps {
  title: string;
  dataset: Dataset;
  result: ImportResult;
}

export function RowErrorList({ title, dataset, result }: RowErrorListProps): ReactElement {
  const { t } = useTranslation('csvImport');
  const { files } = useDevice();
  const { columns, errors, errorCount } = result;

  function shareRows(): void {
    files
      .shareCsvText({ fileName: `kitayo-${dataset}-skipped.csv`, text: formatSkippedRows(result) })
      .catch(() => showToast({ message: t('shareFailed'), tone: 'danger' }));
  }

  return (
    <TruncatedList
      title={title}
      hint={errorCount > errors.length ? t('errorsTruncated', { count: errors.length }) : undefined}
      items={errors}
      getKey={(error) => error.row}
      renderItem={(error) => <RowErrorItem error={error} columns={columns} />}
      footer={
        <Button variant="secondary" icon="share-square" label={t('shareSkipped')} onPress={shareRows} />
      }
    />
  );
}

function RowErrorItem({ error, columns }: { error: ImportRowError; columns: ImportColumn[] }): ReactElement {
  const { t } = useTranslation('csvImport');
  const header = columns.find((column) => error.column !== null && column.field === error.column)?.header;
  const value = readCell(error, columns, error.column);
  return (
    <ListRow
      title={getRowTitle(error, columns)}
      leading={<Badge tone="danger" label={t('rowNumber', { row: error.row })} style={styles.rowNumber} />}
      subtitle={
        <>
          <Text variant="caption" color={colors.textSecondary}>
            {getRowErrorMessage(error)}
          </Text>
          {value !== '' && (
            <Text variant="caption" muted numberOfLines={1}>
              {header ? `${header}: ${value}` : value}
            </Text>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  rowNumber: { minWidth: 68, justifyContent: 'center' },
});
