import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EVENT_APPEARANCE } from '../../../components/common/eventAppearance';
import { Avatar, Button, Card, type IconName, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { getErrorCodeMessage } from '../../../services/api/errorMessages';
import type { EventCreate, EventType, MessageCreate } from '../../../services/api/schema';
import { canReassign } from '../../../services/sync/queue';
import type { QueueEntry, QueueRequest } from '../../../services/sync/queueEntry';
import { colors, spacing } from '../../../styles/theme';

type EntryKind = Exclude<QueueRequest['kind'], 'event'> | EventType;

const ICONS: Record<EntryKind, IconName> = {
  arrive: EVENT_APPEARANCE.arrive.icon,
  leave: EVENT_APPEARANCE.leave.icon,
  correction: 'pen',
  student: 'user-graduate',
  points: 'star',
  schedule: 'calendar-alt',
  template: 'file-alt',
  message: 'envelope',
  school: 'cog',
};

export function getEntryKind({ request }: QueueEntry): EntryKind {
  return request.kind === 'event' ? (request.body as EventCreate).type : request.kind;
}

interface UnsentEntryCardProps {
  entry: QueueEntry;
  onResend: () => void;
  onReassign: () => void;
  onDiscard: () => void;
}

export function UnsentEntryCard({
  entry,
  onResend,
  onReassign,
  onDiscard,
}: UnsentEntryCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useDates();
  const { request, failureCode, createdAt } = entry;
  const kind = getEntryKind(entry);
  const time = request.kind === 'event' ? (request.body as EventCreate).at : createdAt;
  // The draft was cleared when the mail was queued, so this is the only copy of its text.
  const mailBody = request.kind === 'message' && (request.body as Partial<MessageCreate>).body;

  return (
    <Card accentColor={failureCode ? colors.danger : colors.warning} style={styles.card}>
      <View style={styles.summary}>
        <Avatar icon={ICONS[kind]} tone={failureCode ? 'danger' : 'warning'} size={40} />
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={2}>
            {request.label}
          </Text>
          <Text muted>{`${t(`kinds.${kind}`)} ・ ${formatDateTime(time, 'monthDay')}`}</Text>
        </View>
        {!failureCode && <Button variant="dangerLink" label={t('unsent.cancel')} onPress={onDiscard} />}
      </View>
      {mailBody && <Text selectable>{mailBody}</Text>}
      {failureCode && (
        <>
          <Text color={colors.dangerText}>{getErrorCodeMessage(failureCode)}</Text>
          <View style={styles.actions}>
            <Button size="small" label={t('unsent.resend')} onPress={onResend} />
            {canReassign(entry) && (
              <Button size="small" variant="secondary" label={t('unsent.reassign')} onPress={onReassign} />
            )}
            <Button size="small" variant="dangerOutline" label={t('unsent.discard')} onPress={onDiscard} />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
