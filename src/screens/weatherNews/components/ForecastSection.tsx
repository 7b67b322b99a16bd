import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  DisplayScaleContext,
  ScaledText,
  useCompactDisplayScale,
} from '../../../components/common/ScaledText';
import { TodayWeather } from '../../../components/common/TodayWeather';
import { Card, EmptyState, ErrorState, Section, SkeletonList, Text } from '../../../components/ui';
import type { ForecastQuery } from '../../../hooks/useFeeds';
import { getLanguage } from '../../../i18n';
import { colors, signageColors, spacing } from '../../../styles/theme';
import { CacheAgeBanner } from './CacheAgeBanner';
import { ForecastRow } from './ForecastRow';

interface ForecastSectionProps {
  query: ForecastQuery;
  today: string;
  onOpenProfile: () => void;
}

export function ForecastSection({ query, today, onOpenProfile }: ForecastSectionProps): ReactElement {
  const { t } = useTranslation('feeds');
  const scale = useCompactDisplayScale();
  const forecast = query.data;
  if (!forecast) {
    return (
      <Section title={t('weather.title')}>
        <Card>
          <MissingForecast query={query} onOpenProfile={onOpenProfile} />
        </Card>
      </Section>
    );
  }

  const todaysForecast = forecast.days.find((day) => day.date === today);
  return (
    <Section title={t('weather.title')}>
      <CacheAgeBanner query={query} />
      {todaysForecast && (
        <DisplayScaleContext value={scale}>
          <Card style={styles.today}>
            <ScaledText size={20} bold color={signageColors.heading}>
              {t('weather.todayAt', { location: forecast.location[getLanguage()] })}
            </ScaledText>
            <TodayWeather day={todaysForecast} />
          </Card>
        </DisplayScaleContext>
      )}
      <Card divided>
        {forecast.days.map((day) => (
          <ForecastRow key={day.date} day={day} today={today} />
        ))}
      </Card>
      <Text variant="caption" muted>
        {`${t('weather.unit')}\n${t('weather.credit')}`}
      </Text>
    </Section>
  );
}

function MissingForecast({ query, onOpenProfile }: Omit<ForecastSectionProps, 'today'>): ReactElement {
  const { t } = useTranslation('feeds');
  if (!query.hasLocation) {
    return (
      <EmptyState
        compact
        icon="map-marker-alt"
        title={t('weather.noAddress')}
        message={t('weather.noAddressHint')}
        action={{ label: t('weather.openProfile'), onPress: onOpenProfile }}
      />
    );
  }
  if (query.isLoading) return <SkeletonList rowCount={5} />;
  return (
    <ErrorState
      compact
      title={t('weather.unavailable')}
      message={t('weather.unavailableHint')}
      onRetry={() => void query.refetch()}
    />
  );
}

const styles = StyleSheet.create({
  today: { gap: spacing.sm, marginBottom: spacing.xs, backgroundColor: colors.signageBackground },
});
