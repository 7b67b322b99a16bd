import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { colors, spacing } from '../../styles/theme';
import type { DateTimeInputProps } from './types';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A time is placed on a day without a daylight saving transition, so that every wall-clock time exists.
const TIME_REFERENCE_DATE = new Date(2000, 0, 12);

/** The system picker. It reads and writes the device's wall clock, so no time zone conversion happens. */
export function NativeDateTimeInput({
  mode,
  value,
  onChange,
  accessibilityLabel,
}: DateTimeInputProps): ReactElement {
  const { t, i18n } = useTranslation();
  const parsedValue = parse(value, VALUE_PATTERNS[mode], TIME_REFERENCE_DATE);
  const pickerProps = {
    mode,
    value: isValid(parsedValue) ? parsedValue : new Date(),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, VALUE_PATTERNS[mode])),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        locale={i18n.language}
        themeVariant="light"
        accentColor={colors.primary}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  const displayText = value.replaceAll('-', '/') || t('select');
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-valuetext={displayText}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      style={styles.trigger}
    >
      <Text variant="bodyLarge" muted={!value} numberOfLines={1}>
        {displayText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.md },
});
