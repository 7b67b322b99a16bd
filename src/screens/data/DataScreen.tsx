import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TWO_COLUMN_MAX_WIDTH, TwoColumns } from '../../components/common/TwoColumns';
import { Avatar, Banner, Card, ListRow, Screen, Section } from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { Dataset } from '../../services/api/schema';
import { DatasetCard } from './components/DatasetCard';
import { ResetSheet } from './components/ResetSheet';
import { DATASETS } from './datasets';
import { useDatasetCounts } from './useDatasetCounts';

export function DataScreen({ navigation }: StaffScreenProps<'Data'>): ReactElement {
  const { t } = useTranslation(['data', 'common']);
  const counts = useDatasetCounts();
  const [datasetToReset, setDatasetToReset] = useState<Dataset | null>(null);
  const refetchCounts = (): void => void counts.refetch();

  const transferSection = (
    <Section title={t('transferTitle')}>
      {DATASETS.map((dataset) => (
        <DatasetCard
          key={dataset}
          dataset={dataset}
          count={counts.data?.[dataset]}
          isLoading={counts.isPending}
          onImport={() => navigation.navigate('Import', { dataset })}
        />
      ))}
    </Section>
  );
  const resetSection = (
    <Section title={t('reset.title')}>
      <Card divided>
        {DATASETS.map((dataset) => (
          <ListRow
            key={dataset}
            title={t(`${dataset}.reset`)}
            accessibilityLabel={t(`${dataset}.reset`)}
            subtitle={t(`${dataset}.resetHint`)}
            leading={<Avatar icon="trash-alt" tone="danger" size={36} />}
            chevron
            onPress={() => setDatasetToReset(dataset)}
          />
        ))}
      </Card>
    </Section>
  );

  return (
    <Screen title={t('title')} scroll maxWidth={TWO_COLUMN_MAX_WIDTH} onRefresh={refetchCounts}>
      {counts.isError && (
        <Banner
          tone="danger"
          message={getErrorMessage(counts.error)}
          action={{ label: t('common:retry'), onPress: refetchCounts }}
        />
      )}
      <TwoColumns first={transferSection} second={resetSection} />
      {datasetToReset && <ResetSheet dataset={datasetToReset} onClose={() => setDatasetToReset(null)} />}
    </Screen>
  );
}
