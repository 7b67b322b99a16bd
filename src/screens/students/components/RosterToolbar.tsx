import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, OptionSheet, SearchField } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { colors, spacing } from '../../../styles/theme';
import { ROSTER_FILTERS, ROSTER_SORTS, type RosterView } from '../rosterView';

interface RosterToolbarProps {
  view: RosterView;
  onChange: (view: RosterView) => void;
}

export function RosterToolbar({ view, onChange }: RosterToolbarProps): ReactElement {
  const { t } = useTranslation('students');
  const { isTablet } = useLayout();
  const [openSheet, setOpenSheet] = useState<'sort' | 'filter' | null>(null);
  const sortLabel = t(`sort.${view.sort}`);
  const filterLabel = t(`filter.${view.filter}`);

  return (
    <View style={[styles.toolbar, !isTablet && styles.belowSegments]}>
      <SearchField
        value={view.query}
        onChangeText={(query) => onChange({ ...view, query })}
        placeholder={t('search')}
      />
      <View style={styles.chips}>
        <Chip
          icon="sort-amount-down"
          trailingIcon="chevron-down"
          label={sortLabel}
          accessibilityLabel={`${t('sort.title')}: ${sortLabel}`}
          onPress={() => setOpenSheet('sort')}
        />
        <Chip
          icon="filter"
          trailingIcon="chevron-down"
          tone={view.filter === 'all' ? 'neutral' : 'primary'}
          label={filterLabel}
          accessibilityLabel={`${t('filter.title')}: ${filterLabel}`}
          onPress={() => setOpenSheet('filter')}
        />
      </View>
      {openSheet === 'sort' && (
        <OptionSheet
          title={t('sort.title')}
          options={ROSTER_SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={view.sort}
          onChange={(sort) => onChange({ ...view, sort })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'filter' && (
        <OptionSheet
          title={t('filter.title')}
          options={ROSTER_FILTERS.map((value) => ({
            value,
            label: t(`filter.${value}`),
            description: t(`filterHints.${value}`),
          }))}
          value={view.filter}
          onChange={(filter) => onChange({ ...view, filter })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
  },
  belowSegments: {
    paddingTop: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
