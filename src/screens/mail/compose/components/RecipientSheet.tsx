import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  Divider,
  EmptyState,
  Icon,
  SearchField,
  Sheet,
  Text,
  Touchable,
} from '../../../../components/ui';
import { useLayout } from '../../../../hooks/useLayout';
import type { StudentResponse } from '../../../../services/api/schema';
import { useRosterStore } from '../../../../store/rosterStore';
import { colors, sizes, spacing } from '../../../../styles/theme';
import { searchRecipients, toggleGuardians } from '../recipients';

interface RecipientSheetProps {
  guardianIds: string[];
  onChange: (guardianIds: string[]) => void;
  onClose: () => void;
}

export function RecipientSheet({ guardianIds, onChange, onClose }: RecipientSheetProps): ReactElement {
  const { t } = useTranslation('mail');
  const { gutter } = useLayout();
  const students = useRosterStore((state) => state.students);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () =>
      searchRecipients(
        students.filter((student) => student.active),
        query,
      ),
    [students, query],
  );

  function renderCheckbox(ids: string[], content: ReactElement): ReactElement {
    const chosenCount = ids.filter((id) => guardianIds.includes(id)).length;
    const isChecked = chosenCount > 0 && chosenCount === ids.length;
    return (
      <Touchable
        role="checkbox"
        aria-checked={chosenCount > 0 && !isChecked ? 'mixed' : isChecked}
        disabled={ids.length === 0}
        onPress={() => onChange(toggleGuardians(guardianIds, ids))}
        style={styles.checkbox}
      >
        <View style={[styles.box, chosenCount > 0 && styles.checkedBox]}>
          {chosenCount > 0 && (
            <Icon name={isChecked ? 'check' : 'minus'} size={12} color={colors.onPrimary} />
          )}
        </View>
        <View style={styles.fill}>{content}</View>
      </Touchable>
    );
  }

  function renderStudent({ name, grade, studentNo, guardians }: StudentResponse): ReactElement {
    const details = [grade, studentNo && t('studentNo', { ns: 'kiosk', studentNo })].filter(Boolean);
    return (
      <View style={styles.student}>
        <View style={styles.row}>
          <View style={styles.fill}>
            {renderCheckbox(
              guardians.map(({ id }) => id),
              <Text variant="label">
                {name}
                <Text variant="caption" muted>{`  ${details.join(' ・ ')}`}</Text>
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
    <View style={styles.row}>
      <Text variant="label" style={styles.fill}>
        {t('selectedGuardians', { count: guardianIds.length })}
      </Text>
      <Button label={t('done', { ns: 'common' })} onPress={onClose} style={styles.doneButton} />
    </View>
  );

  return (
    <Sheet title={t('chooseRecipients')} scroll={false} footer={footer} onClose={onClose}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('searchRecipients')}
        style={{ marginHorizontal: gutter }}
      />
      <FlashList
        data={matches}
        extraData={guardianIds}
        keyExtractor={(student) => student.id}
        renderItem={({ item }) => renderStudent(item)}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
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
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.textMuted,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  doneButton: { minWidth: 120 },
});
