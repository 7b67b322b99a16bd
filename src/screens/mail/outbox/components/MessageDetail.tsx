import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DELIVERY_STATUSES } from '../../../../components/common/mailAppearance';
import { NextPageStatus } from '../../../../components/common/NextPageStatus';
import { Chip, EmptyState, ErrorState, List, SectionTitle, SkeletonList } from '../../../../components/ui';
import { useLayout } from '../../../../hooks/useLayout';
import { usePagedQuery } from '../../../../hooks/usePagedQuery';
import { usePullToRefresh } from '../../../../hooks/usePullToRefresh';
import { getErrorMessage } from '../../../../services/api/errorMessages';
import { fetchDeliveries, fetchMessage } from '../../../../services/api/messages';
import type { DeliveryStatus } from '../../../../services/api/schema';
import { spacing } from '../../../../styles/theme';
import { DeliveryCard } from './DeliveryCard';
import { DeliverySheet } from './DeliverySheet';
import { MessageSummary } from './MessageSummary';

export function MessageDetail({ messageId }: { messageId: string }): ReactElement {
  const { t } = useTranslation('outbox');
  const { gutter } = useLayout();
  const [status, setStatus] = useState<DeliveryStatus | null>(null);
  const [openDeliveryId, setOpenDeliveryId] = useState<string>();
  const {
    data: message,
    error,
    refetch,
  } = useQuery({
    queryKey: ['messages', 'detail', messageId],
    queryFn: () => fetchMessage(messageId),
    enabled: useIsFocused(),
  });
  const deliveries = usePagedQuery({
    queryKey: ['messages', 'deliveries', messageId, status],
    fetchPage: (cursor) => fetchDeliveries(messageId, status, cursor),
  });
  const refreshProps = usePullToRefresh(deliveries.refetch);

  if (!message && error)
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  if (!message) return <SkeletonList style={{ padding: gutter }} />;

  const openDelivery = deliveries.items.find(({ id }) => id === openDeliveryId);
  const filterStatuses = DELIVERY_STATUSES.filter((value) => message.counts[value] > 0 || value === status);

  const header = (
    <View style={styles.header}>
      <MessageSummary message={message} />
      <SectionTitle title={t('deliveries')} />
      {(filterStatuses.length > 1 || status) && (
        <View style={styles.filters}>
          <Chip
            label={`${t('all')} ${message.recipientCount}`}
            selected={!status}
            onPress={() => setStatus(null)}
          />
          {filterStatuses.map((value) => (
            <Chip
              key={value}
              label={`${t(`statuses.${value}`)} ${message.counts[value]}`}
              selected={value === status}
              onPress={() => setStatus(value)}
            />
          ))}
        </View>
      )}
    </View>
  );

  function renderEmptyList(): ReactElement {
    if (deliveries.error) {
      return <ErrorState compact message={getErrorMessage(deliveries.error)} onRetry={deliveries.refetch} />;
    }
    if (deliveries.isPending) return <SkeletonList rowCount={3} />;
    return <EmptyState compact icon="filter" title={t('noMatches', { ns: 'common' })} />;
  }

  return (
    <>
      <List
        {...refreshProps}
        onEndReached={deliveries.loadNextPage}
        data={deliveries.items}
        extraData={message}
        keyExtractor={(delivery) => delivery.id}
        renderItem={({ item }) => (
          <DeliveryCard
            delivery={item}
            canRetry={!message.cancelledAt}
            onPress={() => setOpenDeliveryId(item.id)}
          />
        )}
        contentContainerStyle={{ padding: gutter }}
        ListHeaderComponent={header}
        ListFooterComponent={<NextPageStatus query={deliveries} />}
        ListEmptyComponent={renderEmptyList()}
      />
      {openDelivery && <DeliverySheet delivery={openDelivery} onClose={() => setOpenDeliveryId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.sm },
});
