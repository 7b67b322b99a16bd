import { z } from 'zod';

import type { Forecast, News } from '../api/schema';
import type { WeatherLocation } from '../api/weather';
import { CACHE_KEY_PREFIX, createStoredValue, type StoredValue } from './storedValue';

const timestampSchema = z.iso.datetime({ offset: true });

const weatherCacheSchema: z.ZodType<Forecast> = z.object({
  fetchedAt: timestampSchema,
  location: z.object({ ja: z.string(), en: z.string() }),
  days: z.array(
    z.object({
      date: z.iso.date(),
      high: z.number().nullable(),
      low: z.number().nullable(),
      code: z.string(),
      rainPct: z.number().nullable(),
    }),
  ),
});

const newsCacheSchema: z.ZodType<News> = z.object({
  fetchedAt: timestampSchema.nullable(),
  items: z.array(
    z.object({
      title: z.string(),
      url: z.string(),
      published: timestampSchema.nullable(),
      source: z.string(),
    }),
  ),
});

/** The key includes the location, so a school that moves never sees the previous area's forecast. */
export function getWeatherCache({ prefecture, forecastArea }: WeatherLocation): StoredValue<Forecast> {
  return createStoredValue(`${CACHE_KEY_PREFIX}weather/${prefecture}/${forecastArea}`, weatherCacheSchema);
}

export const newsCache = createStoredValue(`${CACHE_KEY_PREFIX}news`, newsCacheSchema);
