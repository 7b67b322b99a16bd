import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/ui';
import { useForecast, useNews } from '../../hooks/useFeeds';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles/theme';
import { ForecastSection } from './components/ForecastSection';
import { NewsSection } from './components/NewsSection';

export function WeatherNewsScreen(): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation('feeds');
  const { isTablet } = useLayout();
  const today = useToday();
  const forecast = useForecast(today);
  const news = useNews(today);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshFeeds(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([forecast.hasLocation && forecast.refetch(), news.refetch()]);
    setIsRefreshing(false);
  }

  return (
    <Screen title={t('title')} scroll refreshing={isRefreshing} onRefresh={() => void refreshFeeds()}>
      <View style={[styles.sections, isTablet && styles.columns]}>
        <View style={isTablet && styles.column}>
          <ForecastSection
            query={forecast}
            today={today}
            onOpenProfile={() => navigation.navigate('SchoolProfile')}
          />
        </View>
        <View style={isTablet && styles.column}>
          <NewsSection
            query={news}
            onOpenItem={({ url, title }) => navigation.navigate('Article', { url, title })}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
