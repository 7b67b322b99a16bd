import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EVENT_APPEARANCE } from '../../../components/common/eventAppearance';
import { STATUS_TONES } from '../../../components/common/mailAppearance';
import { Avatar, Badge, Divider, ListRow, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import type { HistoryEvent, HistoryPoints } from '../../../services/api/schema';
import type { HistoryItem } from '../../../services/api/students';
import { colors, radius, spacing } from '../../../styles/theme';
import { MINUTES_PER_HOUR } from '../../../utils/calendarDates';

interface HistoryRowProps {
  item: HistoryItem;
  /** The first and last rows round the corners of the card that the rows form. */
  isFirst: boolean;
  isLast: boolean;
  /** The calendar date in the school's zone, as `YYYY-MM-DD`. */
  today: string;
  onPress: (item: HistoryItem) => void;
}

interface RowContentProps<Item> {
  item: Item;
  timeLabel: string;
  onPress: () => void;
}

export function HistoryRow({ item, isFirst, isLast, today, onPress }: HistoryRowProps): ReactElement {
  const { t } = useTranslation('studentDetail');
  const { toDateKey, formatTime, formatDateTime } = useDates();
  const date = toDateKey(item.at);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const timeLabel =
    date === today
      ? t('history.today', { time: formatTime(item.at) })
      : formatDateTime(item.at, isThisYear ? 'monthDayWeekday' : 'full');
  const contentProps = { timeLabel, onPress: () => onPress(item) };

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {item.type === 'points' ? (
        <PointsRow item={item} {...contentProps} />
      ) : (
        <EventRow item={item} {...contentProps} />
      )}
    </View>
  );
}

function EventRow({ item, timeLabel, onPress }: RowContentProps<HistoryEvent>): ReactElement {
  const { t } = useTranslation('studentDetail');
  const { type, stayMinutes, mailStatus } = item;
  const hours = Math.floor((stayMinutes ?? 0) / MINUTES_PER_HOUR);
  const minutes = (stayMinutes ?? 0) % MINUTES_PER_HOUR;
  const details = [
    timeLabel,
    stayMinutes !== null && t(hours > 0 ? 'history.stay' : 'history.shortStay', { hours, minutes }),
    item.source === 'manual' && t('history.manual'),
  ].filter(Boolean);

  return (
    <ListRow
      title={t(`history.${type}`)}
      leading={<Avatar {...EVENT_APPEARANCE[type]} />}
      subtitle={
        <View style={styles.details}>
          {details.map((detail, index) => (
            <Text key={index} variant="caption" muted>
              {detail}
            </Text>
          ))}
          {item.isCheckOutMissing && (
            <Text variant="caption" bold color={colors.warningText}>
              {t('history.noCheckOut')}
            </Text>
          )}
        </View>
      }
      trailing={
        mailStatus && <Badge tone={STATUS_TONES[mailStatus]} label={t(`history.mail.${mailStatus}`)} />
      }
      onPress={onPress}
    />
  );
}

function PointsRow({ item, timeLabel, onPress }: RowContentProps<HistoryPoints>): ReactElement {
  const { t } = useTranslation(['studentDetail', 'students']);
  const isAward = item.amount > 0;
  return (
    <ListRow
      title={item.reason || t(`history.pointKinds.${item.kind}`)}
      leading={isAward ? <Avatar icon="star" tone="warning" /> : <Avatar icon="gift" tone="neutral" />}
      subtitle={timeLabel}
      trailing={
        <Text variant="label" color={isAward ? colors.warningText : colors.textSecondary}>
          {t('students:points', { points: isAward ? `+${item.amount}` : item.amount })}
        </Text>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
