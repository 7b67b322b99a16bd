import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KIND_AVATARS, STATUS_TONES } from '../../../../components/common/mailAppearance';
import { Avatar, Badge, Button, ListRow, ProgressBar } from '../../../../components/ui';
import { useDates } from '../../../../hooks/useDates';
import { retryMessage } from '../../../../services/api/messages';
import type { MessageResponse } from '../../../../services/api/schema';
import { spacing } from '../../../../styles/theme';
import { MailCard } from '../../components/MailCard';
import { cancelUnsentDeliveries, reportRetry } from '../actions';

/** A message's text and overall status, with the actions that apply to all of its deliveries. */
export function MessageSummary({ message }: { message: MessageResponse }): ReactElement {
  const { t } = useTranslation('outbox');
  const { formatDateTime } = useDates();
  const { id, kind, status, counts, recipientCount: total } = message;
  const doneCount = total - counts.queued;
  const canRetry = !message.cancelledAt && counts.failed + counts.bounced > 0;
  const canCancel = counts.queued + counts.failed > 0;

  return (
    <View style={styles.summary}>
      <ListRow
        leading={<Avatar {...KIND_AVATARS[kind]} size={48} />}
        title={t(`kinds.${kind}`)}
        subtitle={`${formatDateTime(message.createdAt)} ・ ${t('recipientCount', { count: total })}`}
        trailing={<Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />}
        style={styles.heading}
      />
      {status === 'queued' && (
        <ProgressBar
          progress={doneCount / total}
          accessibilityLabel={t('progress', { done: doneCount, total })}
        />
      )}
      <MailCard subject={message.subject} body={message.body} />
      {(canRetry || canCancel) && (
        <View style={styles.actions}>
          {canRetry && (
            <Button
              icon="redo"
              label={t('retryUndelivered')}
              onPress={() => reportRetry(retryMessage(id))}
              style={styles.action}
            />
          )}
          {canCancel && (
            <Button
              variant="dangerOutline"
              label={t('cancelUnsent')}
              onPress={() => void cancelUnsentDeliveries(id)}
              style={styles.action}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.sm },
  heading: { minHeight: 0, paddingVertical: 0 },
  action: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
