import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TwoColumns } from '../../../components/common/TwoColumns';
import { Badge, Card, EmptyState, Section, Text } from '../../../components/ui';
import { useCsvDownload } from '../../../hooks/useCsvExport';
import { getLanguage } from '../../../i18n';
import type { CsvField, Dataset } from '../../../services/api/schema';
import { spacing } from '../../../styles/theme';
import { datasetInfo } from '../datasets';

interface ImportGuideProps {
  dataset: Dataset;
  onPickFile: () => void;
}

/** What the import screen shows until a file is chosen. */
export function ImportGuide({ dataset, onPickFile }: ImportGuideProps): ReactElement {
  const { t } = useTranslation(['csvImport', 'csvFields']);
  const { shareDownload, isDownloading } = useCsvDownload();
  const { guideFields } = datasetInfo[dataset];

  function shareTemplate(): void {
    shareDownload(`/import/${dataset}/template?language=${getLanguage()}`, `kitayo-${dataset}-template.csv`);
  }

  const picker = (
    <Card>
      <EmptyState
        compact
        icon="file-csv"
        tone="success"
        title={t('pickTitle')}
        message={t('pickMessage')}
        action={{ label: t('pick'), icon: 'folder-open', variant: 'primary', onPress: onPickFile }}
        secondaryAction={{
          label: t('template'),
          icon: 'file-download',
          variant: 'link',
          loading: isDownloading,
          onPress: shareTemplate,
        }}
      />
    </Card>
  );
  const guide = (
    <Section title={t('guideTitle')}>
      <Text muted>{t(`guide.${dataset}`)}</Text>
      <Card divided>
        {(Object.keys(guideFields) as CsvField[]).map((field) => {
          const requirement = guideFields[field] ?? 'optional';
          return (
            <View key={field} style={styles.row}>
              <Text>{t(`csvFields:${field}.label`)}</Text>
              {requirement !== 'optional' && <Badge tone="primary" label={t(requirement)} />}
              <Text variant="caption" muted style={styles.example}>
                {t(`csvFields:${field}.example`)}
              </Text>
            </View>
          );
        })}
      </Card>
    </Section>
  );
  return <TwoColumns first={picker} second={guide} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 40 },
  example: { flex: 1, textAlign: 'right' },
});
