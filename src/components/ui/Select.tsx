import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { colors, radius, sizes, spacing } from '../../styles/theme';
import { EmptyState } from './EmptyState';
import { controlStyles, Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { List } from './List';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

type SelectProps<Value> = FieldProps &
  Pick<OptionSheetProps<Value>, 'options' | 'value' | 'onChange'> & {
    placeholder?: string;
    disabled?: boolean;
  };

export function Select<Value extends string | number | null>({
  options,
  value,
  onChange,
  placeholder,
  disabled,
  ...fieldProps
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const displayText = selectedOption?.label ?? placeholder ?? t('select');
  return (
    <Field {...fieldProps}>
      <Touchable
        role="combobox"
        aria-label={fieldProps.label}
        aria-valuetext={displayText}
        aria-expanded={isOpen}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[controlStyles.frame, styles.trigger, Boolean(fieldProps.error) && controlStyles.invalid]}
      >
        <Text variant="bodyLarge" muted={!selectedOption} numberOfLines={1} style={styles.fill}>
          {displayText}
        </Text>
        <Icon name="chevron-down" size={13} color={colors.textMuted} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/** The list that Select opens. A long list is searchable and virtualized. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const [query, setQuery] = useState('');

  function renderOption(option: SelectOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <View style={styles.fill}>
          <Text variant="bodyLarge" bold={isSelected} color={isSelected ? colors.primary : colors.text}>
            {option.label}
          </Text>
          {option.description ? (
            <Text variant="caption" color={colors.textSecondary} numberOfLines={2}>
              {option.description}
            </Text>
          ) : null}
        </View>
        {isSelected && <Icon name="check" size={14} color={colors.primary} />}
      </Touchable>
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View role="radiogroup">{options.map(renderOption)}</View>
      </Sheet>
    );
  }

  const searchText = query.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchText),
  );
  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('search')}
        style={{ marginHorizontal: gutter }}
      />
      <List
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: spacing.sm }}
        ListEmptyComponent={<EmptyState compact icon="search" title={t('noMatches')} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  trigger: { gap: spacing.sm, paddingHorizontal: spacing.md },
  fill: { flex: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  selectedOption: { backgroundColor: colors.primaryTint },
});
