import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../services/device/DeviceContext';
import type { DateTimeInputProps } from '../../services/device/types';
import { spacing } from '../../styles/theme';
import { controlStyles, Field, type FieldProps } from './Field';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time' | 'datetime';
  /** A wall-clock value without a time zone: `yyyy-MM-dd`, `HH:mm` or `yyyy-MM-ddTHH:mm`, by `mode`. */
  value: string;
  onChange: (value: string) => void;
}

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const [date = '', time = ''] = value.split('T');
  const isInvalid = Boolean(error);
  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        {mode === 'datetime' ? (
          <>
            <FramedInput
              mode="date"
              value={date}
              onChange={(newDate) => onChange(`${newDate}T${time}`)}
              accessibilityLabel={t('dateOf', { label })}
              isInvalid={isInvalid}
            />
            <FramedInput
              mode="time"
              value={time}
              onChange={(newTime) => onChange(`${date}T${newTime}`)}
              accessibilityLabel={t('timeOf', { label })}
              isInvalid={isInvalid}
            />
          </>
        ) : (
          <FramedInput
            mode={mode}
            value={value}
            onChange={onChange}
            accessibilityLabel={label}
            isInvalid={isInvalid}
          />
        )}
      </View>
    </Field>
  );
}

function FramedInput({ isInvalid, ...props }: DateTimeInputProps & { isInvalid: boolean }): ReactElement {
  const { DateTimeInput } = useDevice();
  return (
    <View style={[controlStyles.frame, styles[props.mode], isInvalid && controlStyles.invalid]}>
      <DateTimeInput {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  date: { flex: 4 },
  time: { flex: 3 },
});
