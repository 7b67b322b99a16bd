import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Banner, Button, Card, ListRow, Section } from '../../../../components/ui';
import { useDates } from '../../../../hooks/useDates';
import { useMailStatus } from '../../../../hooks/useMailStatus';
import { retryFailedDeliveries } from '../../../../services/api/messages';
import { listWaitingEntries } from '../../../../services/sync/queueEntry';
import { useQueueStore } from '../../../../store/queueStore';
import { spacing } from '../../../../styles/theme';
import { cancelWaitingMessage, reportRetry } from '../actions';

/** The failed deliveries on the server, and the messages that have not left this device. */
export function UnsentMail(): ReactElement | null {
  const { t } = useTranslation('outbox');
  const { formatTime } = useDates();
  const failedCount = useMailStatus()?.failedDeliveryCount ?? 0;
  const entries = useQueueStore((state) => state.entries);
  const waitingEntries = listWaitingEntries(entries, 'message');
  if (failedCount === 0 && waitingEntries.length === 0) return null;

  return (
    <View style={styles.container}>
      {failedCount > 0 && (
        <Banner
          message={t('failedNotice', { count: failedCount })}
          action={{ label: t('retryAll'), onPress: () => reportRetry(retryFailedDeliveries()) }}
        />
      )}
      {waitingEntries.length > 0 && (
        <Section muted title={t('onDevice')}>
          <Card divided>
            {waitingEntries.map((entry) => (
              <ListRow
                key={entry.id}
                leading={<Avatar icon="cloud-upload-alt" tone="warning" />}
                title={entry.request.label}
                subtitle={`${formatTime(entry.createdAt)} ・ ${t('waiting')}`}
                trailing={
                  <Button
                    variant="dangerLink"
                    label={t('confirmCancel')}
                    onPress={() => void cancelWaitingMessage(entry)}
                  />
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md, paddingBottom: spacing.md } });
