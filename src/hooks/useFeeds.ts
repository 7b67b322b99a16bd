import { fetchNews } from '../services/api/news';
import type { Forecast, News } from '../services/api/schema';
import { fetchForecast } from '../services/api/weather';
import { getWeatherCache, newsCache } from '../services/storage/feedCaches';
import { useSchoolStore } from '../store/schoolStore';
import { type CachedQuery, useCachedQuery } from './useCachedQuery';

export interface ForecastQuery extends CachedQuery<Forecast> {
  hasLocation: boolean;
}

/** Returns the school's forecast from `today` on. A new `today` fetches it again. */
export function useForecast(today: string): ForecastQuery {
  const prefecture = useSchoolStore((state) => state.school?.prefecture ?? null);
  const forecastArea = useSchoolStore((state) => state.school?.forecastArea ?? null);
  const location = { prefecture, forecastArea };
  const hasLocation = Boolean(prefecture);
  const query = useCachedQuery({
    queryKey: ['weather', location, today],
    fetchValue: () => fetchForecast(location),
    cache: getWeatherCache(location),
    enabled: hasLocation,
  });

  const days = query.data?.days.filter((day) => day.date >= today) ?? [];
  return { ...query, hasLocation, data: query.data && days.length > 0 ? { ...query.data, days } : null };
}

/** A new `today` fetches the news again. */
export function useNews(today: string): CachedQuery<News> {
  return useCachedQuery({ queryKey: ['news', today], fetchValue: fetchNews, cache: newsCache });
}
