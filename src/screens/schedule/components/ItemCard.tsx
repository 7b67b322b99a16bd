import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Text } from '../../../components/ui';
import type { ScheduleItem } from '../../../services/sync/pendingSchedule';
import { colors, spacing } from '../../../styles/theme';
import { type CalendarDate, getClockTime, getDatePart } from '../../../utils/calendarDates';
import { getCategoryColors } from '../../../utils/categoryColors';
import { isInProgress } from '../../../utils/scheduleItems';
import { useScheduleContext } from '../ScheduleContext';
import { useItemText } from '../useItemText';

/** An item in a list. Its times are clipped to `date`. */
export function ItemCard({ item, date }: { item: ScheduleItem; date: CalendarDate }): ReactElement {
  const { t } = useTranslation('schedule');
  const { now, today, openItem } = useScheduleContext();
  const { period, isMultiDay, accessibilityLabel } = useItemText(item);
  const startTime = getDatePart(item.start) === date ? getClockTime(item.start) : '00:00';
  const endTime = getDatePart(item.end) === date ? getClockTime(item.end) : '24:00';
  const details = [item.category, isMultiDay && period, item.notes.split('\n', 1)[0]]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      accentColor={getCategoryColors(item.category).accent}
      accessibilityLabel={accessibilityLabel}
      onPress={() => openItem(item)}
      style={styles.card}
    >
      <View style={styles.times}>
        <Text variant="label">{item.allDay ? t('allDay') : startTime}</Text>
        {!item.allDay && (
          <Text variant="caption" muted>
            {endTime}
          </Text>
        )}
      </View>
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {item.title}
        </Text>
        {details !== '' && (
          <Text variant="caption" muted numberOfLines={1}>
            {details}
          </Text>
        )}
      </View>
      <View style={styles.badges}>
        {item.closed && <Badge tone="danger" label={t('closed')} />}
        {item.isWaiting && <Badge tone="warning" icon="clock" label={t('waiting')} />}
        {date === today && isInProgress(item, now) && <Badge tone="success" label={t('inProgress')} />}
      </View>
      {item.seriesId !== null && <Icon name="sync-alt" size={11} color={colors.textMuted} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 58, padding: spacing.md },
  times: { minWidth: 48 },
  text: { flex: 1 },
  badges: { alignItems: 'flex-end', gap: spacing.xs },
});
