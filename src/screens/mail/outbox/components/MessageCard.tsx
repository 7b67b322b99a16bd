import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KIND_AVATARS, STATUS_TONES } from '../../../../components/common/mailAppearance';
import { Avatar, Badge, Banner, Button, Card, ListRow, ProgressBar, Text } from '../../../../components/ui';
import { useDates } from '../../../../hooks/useDates';
import { retryMessage } from '../../../../services/api/messages';
import type { MessageResponse } from '../../../../services/api/schema';
import { colors, spacing } from '../../../../styles/theme';
import { reportRetry } from '../actions';

interface MessageCardProps {
  message: MessageResponse;
  selected: boolean;
  onPress: () => void;
}

export function MessageCard({ message, selected, onPress }: MessageCardProps): ReactElement {
  const { t } = useTranslation('outbox');
  const { formatTime } = useDates();
  const navigation = useNavigation();
  const { status, cause, student, recipientCount: total } = message;
  const doneCount = total - message.counts.queued;
  const isInProgress = status === 'queued' && total > 2;
  const progressText = t('progress', { done: doneCount, total });
  const countText = isInProgress ? progressText : t('recipientCount', { count: total });

  function openContact(): void {
    if (student) navigation.navigate('StudentEdit', { studentId: student.id });
    else onPress();
  }

  return (
    <Card style={[styles.card, selected && styles.selected]}>
      <ListRow
        leading={<Avatar {...KIND_AVATARS[message.kind]} />}
        title={message.subject}
        subtitle={`${formatTime(message.createdAt)} ・ ${countText}`}
        trailing={<Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />}
        onPress={onPress}
      />
      {isInProgress && (
        <View style={styles.footer}>
          <ProgressBar progress={doneCount / total} accessibilityLabel={progressText} />
        </View>
      )}
      {status === 'bounced' && cause && (
        <Banner
          tone="danger"
          message={t(`causes.${cause}`)}
          action={{ label: t('fixAddress'), onPress: openContact }}
          style={styles.footer}
        />
      )}
      {status === 'failed' && cause && (
        <View style={[styles.footer, styles.failure]}>
          <Text variant="caption" color={colors.textSecondary} style={styles.cause}>
            {t(`causes.${cause}`)}
          </Text>
          <Button
            variant="secondary"
            size="small"
            icon="redo"
            label={t('retry')}
            onPress={() => reportRetry(retryMessage(message.id))}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
  footer: { marginBottom: spacing.md },
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cause: { flex: 1 },
});
