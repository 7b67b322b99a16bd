import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  askConfirmation,
  Banner,
  EmptyState,
  List,
  OptionSheet,
  Screen,
  SectionTitle,
  showToast,
  Text,
} from '../../components/ui';
import { useActiveStudents } from '../../hooks/useActiveStudents';
import { useLayout } from '../../hooks/useLayout';
import { getErrorCodeMessage } from '../../services/api/errorMessages';
import { discardEntry, reassignEntry, resendEntry } from '../../services/sync/queue';
import { isWaiting, type QueueEntry } from '../../services/sync/queueEntry';
import { deleteUnreadableRows, useQueueStore } from '../../store/queueStore';
import { findStudent } from '../../store/rosterStore';
import { sizes, spacing } from '../../styles/theme';
import { formatGradeAndNumber } from '../../utils/studentLabels';
import { getEntryKind, UnsentEntryCard } from './components/UnsentEntryCard';

type Row = QueueEntry | 'failedSection' | 'waitingSection';

function buildRows(entries: QueueEntry[]): Row[] {
  const buildSection = (title: Row, items: QueueEntry[]): Row[] =>
    items.length > 0 ? [title, ...items] : [];
  return [
    ...buildSection(
      'failedSection',
      entries.filter((entry) => !isWaiting(entry)),
    ),
    ...buildSection('waitingSection', entries.filter(isWaiting)),
  ];
}

function showStorageError(): void {
  showToast({ message: getErrorCodeMessage('storage_error'), tone: 'danger' });
}

export function UnsentEntriesScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { gutter } = useLayout();
  const entries = useQueueStore((state) => state.entries);
  const unreadableCount = useQueueStore((state) => state.unreadableKeys.length);
  const students = useActiveStudents();
  const [entryToReassign, setEntryToReassign] = useState<QueueEntry | null>(null);

  async function discard(entry: QueueEntry): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('unsent.discardTitle'),
      message: t('unsent.discardMessage', {
        label: entry.request.label,
        kind: t(`kinds.${getEntryKind(entry)}`),
      }),
      confirmLabel: t('unsent.discard'),
      destructive: true,
    });
    if (isConfirmed && !(await discardEntry(entry)))
      showToast({ message: t('unsent.alreadySending'), tone: 'warning' });
  }

  async function discardUnreadableRows(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('unsent.discardTitle'),
      message: t('unsent.discardUnreadableMessage'),
      confirmLabel: t('unsent.discard'),
      destructive: true,
    });
    if (isConfirmed) await deleteUnreadableRows();
  }

  async function reassign(entry: QueueEntry, studentId: string): Promise<void> {
    const student = findStudent(studentId);
    if (!student) return;
    const isConfirmed = await askConfirmation({
      title: t('unsent.reassignConfirmTitle', { name: student.name }),
      message: t('unsent.reassignConfirmMessage'),
      confirmLabel: t('unsent.reassignConfirm'),
    });
    if (isConfirmed) await reassignEntry(entry, student);
  }

  function renderRow(row: Row): ReactElement {
    if (typeof row === 'string') {
      return (
        <>
          <SectionTitle title={t(`unsent.${row}`)} />
          {row === 'waitingSection' && <Text muted>{t('unsent.waitingHint')}</Text>}
        </>
      );
    }
    return (
      <UnsentEntryCard
        entry={row}
        onResend={() => resendEntry(row).catch(showStorageError)}
        onReassign={() => setEntryToReassign(row)}
        onDiscard={() => void discard(row).catch(showStorageError)}
      />
    );
  }

  return (
    <Screen title={t('unsent.title')}>
      {unreadableCount > 0 && (
        <Banner
          fullWidth
          tone="danger"
          message={t('unsent.unreadable', { count: unreadableCount })}
          action={{
            label: t('unsent.discard'),
            onPress: () => void discardUnreadableRows().catch(showStorageError),
          }}
        />
      )}
      {entries.length + unreadableCount === 0 ? (
        <EmptyState
          icon="check"
          tone="success"
          title={t('unsent.emptyTitle')}
          message={t('unsent.emptyMessage')}
        />
      ) : (
        <List
          data={buildRows(entries)}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          contentContainerStyle={{ padding: gutter }}
          renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        />
      )}
      {entryToReassign && (
        <OptionSheet
          title={t('unsent.reassignTitle')}
          options={students.map((student) => ({
            value: student.id,
            label: student.name,
            description: [student.reading, formatGradeAndNumber(student)].filter(Boolean).join('・'),
          }))}
          onChange={(studentId) => reassign(entryToReassign, studentId).catch(showStorageError)}
          onClose={() => setEntryToReassign(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center', paddingBottom: spacing.md },
});
