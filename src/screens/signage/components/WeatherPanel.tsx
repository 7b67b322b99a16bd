import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TodayWeather } from '../../../components/common/TodayWeather';
import { useCacheAge } from '../../../hooks/useCacheAge';
import { useForecast } from '../../../hooks/useFeeds';
import { getLanguage } from '../../../i18n';
import { CacheAge } from './CacheAge';
import { Panel, PanelMessage, PanelSkeleton } from './Panel';

export function WeatherPanel({ today }: { today: string }): ReactElement {
  const { t } = useTranslation('feeds');
  const query = useForecast(today);
  const age = useCacheAge(query);
  const day = query.data?.days.find(({ date }) => date === today);

  if (query.data && day) {
    const title = t('weather.todayAt', { location: query.data.location[getLanguage()] });
    return (
      <Panel title={title} caption={t('weather.credit')}>
        <TodayWeather day={day} accessory={age && <CacheAge text={age} />} />
      </Panel>
    );
  }

  const message = query.hasLocation ? (
    <PanelMessage icon="cloud" text={t('weather.unavailable')} />
  ) : (
    <PanelMessage icon="map-marker-alt" text={t('weather.noAddress')} />
  );
  return <Panel title={t('weather.today')}>{query.isLoading ? <PanelSkeleton /> : message}</Panel>;
}
