import { apiClient } from './client';
import type { Forecast, PrefectureList } from './schema';

export interface WeatherLocation {
  prefecture: string | null;
  /** Null selects the area of the prefectural capital. */
  forecastArea: string | null;
}

export async function fetchForecast(location: WeatherLocation): Promise<Forecast> {
  return (await apiClient.get<Forecast>('/weather', { params: location })).data;
}

export async function fetchPrefectures(): Promise<PrefectureList> {
  return (await apiClient.get<PrefectureList>('/prefectures')).data;
}
