import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { getLanguage } from '../../../i18n';
import type { ForecastDay } from '../../../services/api/schema';
import { spacing, weatherColors } from '../../../styles/theme';
import { shiftByDays } from '../../../utils/calendarDates';
import { describeWeather, formatRainPct, formatTemperature } from '../../../utils/weather';

const palette = weatherColors.onLight;

export function ForecastRow({ day, today }: { day: ForecastDay; today: string }): ReactElement {
  const { t } = useTranslation('feeds');
  const { formatDateKey } = useDates();
  const weather = describeWeather(day.code, getLanguage());
  const relativeLabels = { [today]: t('today'), [shiftByDays(today, 1)]: t('tomorrow') };
  const label = relativeLabels[day.date] ?? formatDateKey(day.date);
  const high = formatTemperature(day.high);
  const low = formatTemperature(day.low);
  const rain = formatRainPct(day.rainPct);

  return (
    <View
      accessible
      role="listitem"
      aria-label={t('weather.daySummary', { day: label, weather: weather.text, high, low, rain })}
      style={styles.row}
    >
      <View style={styles.icon}>
        <Icon name={weather.icon} size={26} color={palette[weather.colorKey]} />
      </View>
      <View style={styles.description}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" muted>
          {weather.text}
        </Text>
      </View>
      <View style={styles.rain}>
        <Icon name="umbrella" size={11} color={palette.rain} />
        <Text variant="caption">{rain}</Text>
      </View>
      <Text variant="subheading" color={palette.high} style={styles.temperature}>
        {high}
      </Text>
      <Text variant="subheading" color={palette.low} style={styles.temperature}>
        {low}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  icon: { width: 36, alignItems: 'center', marginRight: spacing.sm },
  description: { flex: 1 },
  rain: { minWidth: 46, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  temperature: { minWidth: 34, textAlign: 'right' },
});
