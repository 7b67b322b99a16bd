import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_TONES } from '../../../../components/common/mailAppearance';
import { Badge, Button, Card, ListRow, Text } from '../../../../components/ui';
import { useDates } from '../../../../hooks/useDates';
import { retryDelivery } from '../../../../services/api/messages';
import type { DeliveryResponse } from '../../../../services/api/schema';
import { spacing, tones } from '../../../../styles/theme';
import { reportRetry } from '../actions';

interface DeliveryCardProps {
  delivery: DeliveryResponse;
  /** False once the message was cancelled. */
  canRetry: boolean;
  onPress: () => void;
}

export function DeliveryCard({ delivery, canRetry, onPress }: DeliveryCardProps): ReactElement {
  const { t } = useTranslation('outbox');
  const { formatTime } = useDates();
  const navigation = useNavigation();
  const { id, status, cause, retryAt, studentId, email } = delivery;
  const tone = STATUS_TONES[status];

  return (
    <Card style={styles.card}>
      <ListRow
        title={delivery.studentNames.join(t('listSeparator', { ns: 'mail' })) || email}
        subtitle={[delivery.guardianName, email].filter(Boolean).join(' ・ ')}
        trailing={<Badge tone={tone} label={t(`statuses.${status}`)} />}
        onPress={onPress}
      />
      {cause && status !== 'queued' && (
        <View style={styles.failure}>
          <View style={styles.cause}>
            <Text color={tones[tone].text}>{t(`causes.${cause}`)}</Text>
            {retryAt && (
              <Text variant="caption" muted>
                {t('retryAt', { time: formatTime(retryAt) })}
              </Text>
            )}
          </View>
          <View style={styles.actions}>
            {status === 'bounced' && studentId && (
              <Button
                variant="secondary"
                size="small"
                label={t('fixAddress')}
                onPress={() => navigation.navigate('StudentEdit', { studentId })}
              />
            )}
            {status !== 'cancelled' && canRetry && (
              <Button
                variant="secondary"
                size="small"
                icon="redo"
                label={t('retry')}
                accessibilityLabel={t('retryFor', { name: email })}
                onPress={() => reportRetry(retryDelivery(id))}
              />
            )}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: 0 },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  cause: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
