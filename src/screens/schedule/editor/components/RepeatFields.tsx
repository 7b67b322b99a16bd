import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeField, SwitchRow } from '../../../../components/ui';
import { useDates } from '../../../../hooks/useDates';
import { countOccurrences } from '../../../../services/sync/pendingSchedule';
import { spacing } from '../../../../styles/theme';
import { DAYS_PER_WEEK, getDatePart, shiftByDays } from '../../../../utils/calendarDates';
import { getDefaultRepeatUntil, isValidRepeatUntil, type ItemFormValues } from '../itemForm';

export function RepeatFields({ control }: { control: Control<ItemFormValues> }): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDateKey } = useDates();
  const start = useWatch({ control, name: 'start' });
  const repeats = useController({ control, name: 'repeats', rules: { deps: ['repeatUntil'] } }).field;
  const { field: repeatUntil, fieldState } = useController({ control, name: 'repeatUntil' });

  function changeRepeats(isOn: boolean): void {
    if (isOn) repeatUntil.onChange(getDefaultRepeatUntil(start));
    repeats.onChange(isOn);
  }

  function getSummary(): string | undefined {
    if (!isValidRepeatUntil(start, repeatUntil.value)) return undefined;
    const count = countOccurrences(start, repeatUntil.value);
    const lastDate = shiftByDays(getDatePart(start), (count - 1) * DAYS_PER_WEEK);
    return t('editor.repeatSummary', {
      count,
      weekday: formatDateKey(lastDate, 'weekday'),
      date: formatDateKey(lastDate, 'monthDay'),
    });
  }

  return (
    <View>
      <SwitchRow label={t('editor.repeat')} value={repeats.value} onChange={changeRepeats} />
      {repeats.value && (
        <DateTimeField
          mode="date"
          label={t('editor.repeatUntil')}
          hint={getSummary()}
          error={fieldState.error?.message}
          value={repeatUntil.value}
          onChange={repeatUntil.onChange}
          style={styles.field}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: spacing.lg },
});
