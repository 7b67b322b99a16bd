import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DELIVERY_STATUSES, MESSAGE_KINDS } from '../../../../components/common/mailAppearance';
import { Chip, OptionSheet, type SelectOption } from '../../../../components/ui';
import type { MessageFilter } from '../../../../services/api/messages';
import { spacing } from '../../../../styles/theme';

interface OutboxFiltersProps {
  filter: MessageFilter;
  onChange: (filter: MessageFilter) => void;
}

export function OutboxFilters({ filter, onChange }: OutboxFiltersProps): ReactElement {
  const { t } = useTranslation('outbox');
  return (
    <View style={styles.row}>
      <FilterChip
        title={t('status')}
        options={[
          { value: null, label: t('anyStatus') },
          ...DELIVERY_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) })),
        ]}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <FilterChip
        title={t('kind')}
        options={[
          { value: null, label: t('anyKind') },
          ...MESSAGE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) })),
        ]}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    </View>
  );
}

interface FilterChipProps<Value> {
  title: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function FilterChip<Value extends string | null>(props: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={props.options.find(({ value }) => value === props.value)?.label ?? props.title}
        tone={props.value === null ? 'neutral' : 'primary'}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
