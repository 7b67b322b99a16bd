import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Checkbox, Chip, Divider, EmptyState, List, SearchField, Text } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import type { StudentResponse } from '../../../services/api/schema';
import { spacing } from '../../../styles/theme';
import { listGrades } from '../../../utils/grades';
import { getSelectionState, toggleIds } from '../../../utils/selection';
import { formatGradeAndNumber } from '../../../utils/studentLabels';
import { searchStudents } from '../../../utils/studentSearch';

interface StudentChecklistProps {
  students: StudentResponse[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Adds chips that select everyone or a whole grade. */
  hasGroupChips?: boolean;
  /** Scrolls with the list, above the search field. */
  header?: ReactNode;
  describeStudent?: (student: StudentResponse) => string;
}

export function StudentChecklist({
  students,
  selectedIds,
  onChange,
  hasGroupChips = false,
  header,
  describeStudent = formatGradeAndNumber,
}: StudentChecklistProps): ReactElement {
  const { t } = useTranslation('frontDesk');
  const { gutter } = useLayout();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchStudents(students, query), [students, query]);

  function renderGroupChip(label: string, members: StudentResponse[]): ReactElement {
    const ids = members.map(({ id }) => id);
    const isSelected = getSelectionState(selectedIds, ids) === true;
    return (
      <Chip
        key={label}
        label={label}
        selected={isSelected}
        onPress={() => onChange(toggleIds(selectedIds, ids))}
      />
    );
  }

  const listHeader = (
    <View style={styles.header}>
      {header}
      <SearchField value={query} onChangeText={setQuery} placeholder={t('searchStudents')} />
      {hasGroupChips && query === '' && students.length > 0 && (
        <View style={styles.chips}>
          {renderGroupChip(t('allStudents'), students)}
          {listGrades(students).map((grade) =>
            renderGroupChip(
              grade,
              students.filter((student) => student.grade === grade),
            ),
          )}
        </View>
      )}
    </View>
  );

  return (
    <List
      data={matches}
      extraData={selectedIds}
      keyExtractor={({ id }) => id}
      renderItem={({ item: student }) => (
        <Checkbox
          checked={selectedIds.includes(student.id)}
          onPress={() => onChange(toggleIds(selectedIds, [student.id]))}
          style={styles.row}
        >
          <Text variant="label">{student.name}</Text>
          <Text variant="caption" muted>
            {describeStudent(student)}
          </Text>
        </Checkbox>
      )}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{ paddingHorizontal: gutter }}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={<EmptyState compact icon="search" title={t('noMatches', { ns: 'common' })} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  row: { paddingVertical: spacing.sm },
});
