import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWeekdayNames } from '../../hooks/useWeekdayNames';
import type { ExpectedDay } from '../../services/api/schema';
import { colors, radius, sizes, spacing } from '../../styles/theme';
import { DateTimeField, FieldMessage, Text, Touchable } from '../ui';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const DEFAULT_START_TIME = '17:00';

interface ExpectedDaysFieldProps {
  /** Ordered by weekday. */
  value: ExpectedDay[];
  onChange: (days: ExpectedDay[]) => void;
}

/** Edits the weekdays on which a student attends, each with its start time. */
export function ExpectedDaysField({ value, onChange }: ExpectedDaysFieldProps): ReactElement {
  const { t } = useTranslation('students');
  const getWeekdayName = useWeekdayNames();

  /** A `startTime` of null removes the day. */
  function setDay(weekday: number, startTime: string | null): void {
    const otherDays = value.filter((day) => day.weekday !== weekday);
    const days = startTime === null ? otherDays : [...otherDays, { weekday, startTime }];
    onChange(days.sort((first, second) => first.weekday - second.weekday));
  }

  return (
    <View style={styles.field}>
      <View style={styles.weekdays}>
        {ISO_WEEKDAYS.map((weekday) => {
          const isSelected = value.some((day) => day.weekday === weekday);
          const startTime = value.at(-1)?.startTime ?? DEFAULT_START_TIME;
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => setDay(weekday, isSelected ? null : startTime)}
              style={[styles.weekday, isSelected && styles.selectedWeekday]}
            >
              <Text
                variant="label"
                color={isSelected ? colors.onPrimary : colors.textSecondary}
                maxFontSizeMultiplier={1.2}
              >
                {getWeekdayName(weekday)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {value.length > 0 && (
        <View style={styles.times}>
          {value.map(({ weekday, startTime }) => (
            <DateTimeField
              key={weekday}
              mode="time"
              label={t('expectedDays.startTime', { weekday: getWeekdayName(weekday) })}
              value={startTime}
              onChange={(newTime) => setDay(weekday, newTime)}
              style={styles.time}
            />
          ))}
        </View>
      )}
      <FieldMessage hint={t('expectedDays.hint')} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  weekdays: { flexDirection: 'row', gap: 2 },
  weekday: {
    flex: 1,
    maxWidth: 2 * sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  selectedWeekday: { backgroundColor: colors.primary },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  time: { width: 132 },
});
