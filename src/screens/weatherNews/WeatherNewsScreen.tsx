import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoColumns } from '../../components/common/TwoColumns';
import { Screen } from '../../components/ui';
import { useForecast, useNews } from '../../hooks/useFeeds';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useToday } from '../../hooks/useToday';
import { ForecastSection } from './components/ForecastSection';
import { NewsSection } from './components/NewsSection';

export function WeatherNewsScreen(): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation('feeds');
  const today = useToday();
  const forecast = useForecast(today);
  const news = useNews(today);
  const refreshProps = usePullToRefresh(() =>
    Promise.all([forecast.hasLocation && forecast.refetch(), news.refetch()]),
  );

  return (
    <Screen title={t('title')} scroll {...refreshProps}>
      <TwoColumns
        first={
          <ForecastSection
            query={forecast}
            today={today}
            onOpenProfile={() => navigation.navigate('SchoolProfile')}
          />
        }
        second={
          <NewsSection
            query={news}
            onOpenItem={({ url, title }) => navigation.navigate('Article', { url, title })}
          />
        }
      />
    </Screen>
  );
}
