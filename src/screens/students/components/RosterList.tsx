import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, FAB_CLEARANCE, List } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { getErrorMessage } from '../../../services/api/errorMessages';
import type { StudentResponse } from '../../../services/api/schema';
import { refreshRoster } from '../../../services/sync/rosterSync';
import { colors } from '../../../styles/theme';
import { applyRosterView, DEFAULT_ROSTER_VIEW } from '../rosterView';
import { useDeclines } from '../useDeclines';
import { RosterPlaceholder } from './RosterPlaceholder';
import { RosterToolbar } from './RosterToolbar';
import { StudentRow } from './StudentRow';

interface RosterListProps {
  students: StudentResponse[];
  selectedId: string | undefined;
  onOpenStudent: (studentId: string) => void;
}

export function RosterList({ students, selectedId, onOpenStudent }: RosterListProps): ReactElement {
  const { t } = useTranslation('students');
  const { isTablet } = useLayout();
  const [view, setView] = useState(DEFAULT_ROSTER_VIEW);
  const isDecliningView = view.filter === 'declining';
  const declines = useDeclines(isDecliningView);
  const declinesById = isDecliningView ? declines.data : undefined;
  const visibleStudents = useMemo(
    () => applyRosterView(students, view, declinesById),
    [students, view, declinesById],
  );
  const refreshProps = usePullToRefresh(() =>
    Promise.all([refreshRoster(), isDecliningView && declines.refetch()]),
  );

  function renderEmptyList(): ReactElement {
    if (isDecliningView && declines.isPending) return <RosterPlaceholder status="loading" />;
    if (isDecliningView && declines.isLoadingError) {
      return (
        <ErrorState
          compact
          message={getErrorMessage(declines.error)}
          onRetry={() => void declines.refetch()}
        />
      );
    }
    return (
      <EmptyState
        compact
        icon="search"
        title={t('noMatches')}
        action={{ label: t('showAll'), onPress: () => setView({ ...view, query: '', filter: 'all' }) }}
      />
    );
  }

  return (
    <View style={styles.pane}>
      <RosterToolbar view={view} onChange={setView} />
      <List
        // A new order or filter starts at the top.
        key={`${view.sort} ${view.filter}`}
        data={visibleStudents}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <StudentRow
            student={item}
            decline={declinesById?.get(item.id)}
            isSelected={item.id === selectedId}
            onPress={onOpenStudent}
          />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={isTablet ? undefined : styles.aboveFab}
        ListEmptyComponent={renderEmptyList()}
        {...refreshProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: colors.surface },
  aboveFab: { paddingBottom: FAB_CLEARANCE },
});
