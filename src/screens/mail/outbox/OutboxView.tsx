import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NextPageStatus } from '../../../components/common/NextPageStatus';
import { EmptyState, ErrorState, List, SectionTitle, SkeletonList, SplitView } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useLayout } from '../../../hooks/useLayout';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useToday } from '../../../hooks/useToday';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { fetchMessages, type MessageFilter } from '../../../services/api/messages';
import type { MessageResponse } from '../../../services/api/schema';
import { colors, sizes, spacing } from '../../../styles/theme';
import { MessageCard } from './components/MessageCard';
import { MessageDetail } from './components/MessageDetail';
import { OutboxFilters } from './components/OutboxFilters';
import { UnsentMail } from './components/UnsentMail';

const NO_FILTER: MessageFilter = { status: null, kind: null };

export function OutboxView({ onCompose }: { onCompose: () => void }): ReactElement {
  const { t } = useTranslation('outbox');
  const { isTablet } = useLayout();
  const navigation = useNavigation();
  const { toDateKey, formatDateKey } = useDates();
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const [selectedId, setSelectedId] = useState<string>();
  const messages = usePagedQuery({
    queryKey: ['messages', 'list', filter],
    fetchPage: (cursor) => fetchMessages(filter, cursor),
  });
  const refreshProps = usePullToRefresh(messages.refetch);
  // The first message is selected once, so that a newer one never replaces the detail that is being read.
  if (!selectedId && messages.items[0]) setSelectedId(messages.items[0].id);

  function renderMessage(message: MessageResponse, previous: MessageResponse | undefined): ReactElement {
    const dateKey = toDateKey(message.createdAt);
    const isFirstOfDay = !previous || toDateKey(previous.createdAt) !== dateKey;
    return (
      <View style={styles.row}>
        {isFirstOfDay && (
          <SectionTitle muted title={dateKey === today ? t('today') : formatDateKey(dateKey)} />
        )}
        <MessageCard
          message={message}
          selected={isTablet && message.id === selectedId}
          onPress={() =>
            isTablet
              ? setSelectedId(message.id)
              : navigation.navigate('MessageDetail', { messageId: message.id })
          }
        />
      </View>
    );
  }

  function renderEmptyList(): ReactElement {
    if (messages.error)
      return <ErrorState compact message={getErrorMessage(messages.error)} onRetry={messages.refetch} />;
    if (messages.isPending) return <SkeletonList />;
    if (filter.status ?? filter.kind) {
      const action = { label: t('clearFilters'), onPress: () => setFilter(NO_FILTER) };
      return <EmptyState compact icon="filter" title={t('noMatches', { ns: 'common' })} action={action} />;
    }
    const action = { label: t('compose'), onPress: onCompose };
    return <EmptyState icon="inbox" title={t('emptyTitle')} message={t('emptyMessage')} action={action} />;
  }

  const list = (
    <View style={styles.pane}>
      <OutboxFilters filter={filter} onChange={setFilter} />
      <List
        {...refreshProps}
        onEndReached={messages.loadNextPage}
        data={messages.items}
        extraData={selectedId}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => renderMessage(item, messages.items[index - 1])}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<UnsentMail />}
        ListFooterComponent={<NextPageStatus query={messages} />}
        ListEmptyComponent={renderEmptyList()}
      />
    </View>
  );

  if (!selectedId && !messages.isPending) return <View style={styles.singlePane}>{list}</View>;
  return (
    <SplitView list={list} detail={selectedId && <MessageDetail key={selectedId} messageId={selectedId} />} />
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: colors.background },
  singlePane: { flex: 1, width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center' },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: { gap: spacing.sm, paddingBottom: spacing.md },
});
