import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLanguage } from '../../i18n';
import type { ForecastDay } from '../../services/api/schema';
import { signageColors, spacing, weatherColors } from '../../styles/theme';
import { MISSING_VALUE } from '../../utils/text';
import { describeWeather, formatRainPct } from '../../utils/weather';
import { Icon } from '../ui';
import { ScaledText, useDisplayScale } from './ScaledText';

const palette = weatherColors.onDark;

interface TodayWeatherProps {
  day: ForecastDay;
  /** Shown after the chance of rain. */
  accessory?: ReactNode;
}

/** One day's icon, description, temperatures and chance of rain, for a dark background. */
export function TodayWeather({ day, accessory }: TodayWeatherProps): ReactElement {
  const { t } = useTranslation('feeds');
  const scale = useDisplayScale();
  const weather = describeWeather(day.code, getLanguage());
  return (
    <View style={styles.container}>
      <View style={[styles.row, styles.summary, { gap: spacing.xl * scale }]}>
        <Icon name={weather.icon} size={96 * scale} color={palette[weather.colorKey]} />
        <View style={styles.details}>
          <ScaledText size={24} bold numberOfLines={2}>
            {weather.text}
          </ScaledText>
          <View style={[styles.temperatures, { columnGap: spacing.lg * scale }]}>
            <Temperature label={t('weather.high')} degrees={day.high} color={palette.high} />
            <Temperature label={t('weather.low')} degrees={day.low} color={palette.low} />
          </View>
        </View>
      </View>
      <View style={[styles.row, styles.wrapping]}>
        <Icon name="umbrella" size={20 * scale} color={palette.rain} />
        <ScaledText size={20}>{t('weather.rain')}</ScaledText>
        <ScaledText size={20} bold>
          {formatRainPct(day.rainPct)}
        </ScaledText>
        {accessory}
      </View>
    </View>
  );
}

interface TemperatureProps {
  label: string;
  degrees: number | null;
  color: string;
}

function Temperature({ label, degrees, color }: TemperatureProps): ReactElement {
  return (
    <View style={styles.temperature}>
      <ScaledText size={15} color={signageColors.heading}>
        {label}
      </ScaledText>
      <ScaledText size={54} lineHeightRatio={1.2} bold color={color}>
        {degrees ?? MISSING_VALUE}
      </ScaledText>
      {degrees !== null && (
        <ScaledText size={24} bold color={color}>
          °C
        </ScaledText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  summary: { flexGrow: 1, paddingTop: spacing.sm },
  details: { flex: 1 },
  temperatures: { flexDirection: 'row', flexWrap: 'wrap' },
  temperature: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
});
