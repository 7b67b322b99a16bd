import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../../components/common/ActionBar';
import {
  Badge,
  Checkbox,
  Divider,
  EmptyState,
  List,
  SearchField,
  Sheet,
  Text,
} from '../../../../components/ui';
import { useActiveStudents } from '../../../../hooks/useActiveStudents';
import { useLayout } from '../../../../hooks/useLayout';
import type { StudentResponse } from '../../../../services/api/schema';
import { spacing } from '../../../../styles/theme';
import { getSelectionState, toggleIds } from '../../../../utils/selection';
import { formatGradeAndNumber } from '../../../../utils/studentLabels';
import { searchStudentsAndGuardians } from '../../../../utils/studentSearch';

interface RecipientSheetProps {
  guardianIds: string[];
  onChange: (guardianIds: string[]) => void;
  onClose: () => void;
}

export function RecipientSheet({ guardianIds, onChange, onClose }: RecipientSheetProps): ReactElement {
  const { t } = useTranslation('mail');
  const { gutter } = useLayout();
  const students = useActiveStudents();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchStudentsAndGuardians(students, query), [students, query]);

  function renderCheckbox(ids: string[], content: ReactElement): ReactElement {
    return (
      <Checkbox
        checked={getSelectionState(guardianIds, ids)}
        disabled={ids.length === 0}
        onPress={() => onChange(toggleIds(guardianIds, ids))}
      >
        {content}
      </Checkbox>
    );
  }

  function renderStudent(student: StudentResponse): ReactElement {
    const { name, guardians } = student;
    return (
      <View style={styles.student}>
        <View style={styles.row}>
          <View style={styles.fill}>
            {renderCheckbox(
              guardians.map(({ id }) => id),
              <Text variant="label">
                {name}
                <Text variant="caption" muted>{`  ${formatGradeAndNumber(student)}`}</Text>
              </Text>,
            )}
          </View>
          {guardians.length === 0 && <Badge tone="warning" label={t('noAddress')} />}
        </View>
        {guardians.map((guardian) => (
          <View key={guardian.id} style={styles.guardian}>
            {renderCheckbox(
              [guardian.id],
              <>
                {guardian.name !== '' && <Text numberOfLines={1}>{guardian.name}</Text>}
                <Text variant="caption" muted numberOfLines={1}>
                  {guardian.email}
                </Text>
              </>,
            )}
          </View>
        ))}
      </View>
    );
  }

  const footer = (
    <ActionBar
      summary={t('selectedGuardians', { count: guardianIds.length })}
      label={t('done', { ns: 'common' })}
      onPress={onClose}
    />
  );

  return (
    <Sheet title={t('chooseRecipients')} scroll={false} footer={footer} onClose={onClose}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('searchRecipients')}
        style={{ marginHorizontal: gutter }}
      />
      <List
        data={matches}
        extraData={guardianIds}
        keyExtractor={(student) => student.id}
        renderItem={({ item }) => renderStudent(item)}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{ paddingHorizontal: gutter }}
        ListEmptyComponent={
          <EmptyState
            compact
            icon="search"
            title={query ? t('noMatches', { ns: 'common' }) : t('noStudents')}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  student: { paddingVertical: spacing.xs },
  guardian: { paddingLeft: 34 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
