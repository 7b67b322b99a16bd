import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, OptionSheet, Section, Text, Touchable } from '../../../components/ui';
import type { CsvField, ImportColumn } from '../../../services/api/schema';
import { colors, sizes, spacing } from '../../../styles/theme';

interface ColumnListProps {
  columns: ImportColumn[];
  assignableFields: CsvField[];
  disabled: boolean;
  onAssign: (index: number, field: CsvField | null) => void;
}

/** The file's columns, each with its field and first value. Pressing one changes its field. */
export function ColumnList({ columns, assignableFields, disabled, onAssign }: ColumnListProps): ReactElement {
  const { t } = useTranslation(['csvImport', 'csvFields']);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const getHeader = (index: number): string =>
    columns[index]?.header || t('untitledColumn', { number: index + 1 });
  const getLabel = (field: CsvField | null): string =>
    field ? t(`csvFields:${field}.label`) : t('unassigned');

  return (
    <Section title={t('columnsTitle')}>
      <Card divided>
        {columns.map(({ field, sample }, index) => (
          <Touchable
            key={index}
            aria-label={`${getHeader(index)}: ${getLabel(field)}`}
            disabled={disabled}
            onPress={() => setEditedIndex(index)}
            style={styles.row}
          >
            <Text numberOfLines={2} muted={field === null} style={styles.header}>
              {getHeader(index)}
            </Text>
            <View style={styles.details}>
              <Badge label={getLabel(field)} tone={field ? 'primary' : 'neutral'} />
              <Text variant="caption" muted numberOfLines={1} style={styles.sample}>
                {sample}
              </Text>
              <Icon name="chevron-down" size={11} color={colors.textMuted} />
            </View>
          </Touchable>
        ))}
      </Card>
      {editedIndex !== null && (
        <OptionSheet
          title={t('assignTitle', { header: getHeader(editedIndex) })}
          options={[...assignableFields, null].map((field) => ({ value: field, label: getLabel(field) }))}
          value={columns[editedIndex]?.field}
          onChange={(field) => onAssign(editedIndex, field)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  header: { width: '32%' },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sample: { flex: 1, textAlign: 'right' },
});
