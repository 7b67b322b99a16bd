import type { ReactElement } from 'react';
import { type UseFormReturn, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeField, SwitchRow } from '../../../../components/ui';
import { useLayout } from '../../../../hooks/useLayout';
import { spacing } from '../../../../styles/theme';
import {
  countMinutesBetween,
  getClockTime,
  getDatePart,
  shiftByMinutes,
  type WallClock,
} from '../../../../utils/calendarDates';
import { hasOrderedTimes, type ItemFormValues } from '../itemForm';

export function TimeFields({ form }: { form: UseFormReturn<ItemFormValues> }): ReactElement {
  const { t } = useTranslation('schedule');
  const { isTablet } = useLayout();
  const { control } = form;
  const allDay = useController({ control, name: 'allDay', rules: { deps: ['end'] } }).field;
  const start = useController({ control, name: 'start', rules: { deps: ['end', 'repeatUntil'] } });
  const end = useController({ control, name: 'end' });

  /** The end follows the start, unless the user is moving the start to correct their order. */
  function changeStart(value: WallClock): void {
    const values = form.getValues();
    const shiftMinutes = countMinutesBetween(values.start, value);
    if (hasOrderedTimes(values) && Number.isFinite(shiftMinutes))
      end.field.onChange(shiftByMinutes(values.end, shiftMinutes));
    start.field.onChange(value);
  }

  function renderField(name: 'start' | 'end', onChange: (value: WallClock) => void): ReactElement {
    const { field, fieldState } = name === 'start' ? start : end;
    const props = {
      label: t(`editor.${name}`),
      error: fieldState.error?.message,
      style: isTablet && styles.column,
    };
    return allDay.value ? (
      <DateTimeField
        {...props}
        mode="date"
        value={getDatePart(field.value)}
        onChange={(date) => onChange(`${date}T${getClockTime(field.value)}`)}
      />
    ) : (
      <DateTimeField {...props} mode="datetime" value={field.value} onChange={onChange} />
    );
  }

  return (
    <View>
      <SwitchRow label={t('allDay')} value={allDay.value} onChange={allDay.onChange} />
      <View style={[styles.fields, isTablet && styles.row]}>
        {renderField('start', changeStart)}
        {renderField('end', end.field.onChange)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingBottom: spacing.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
