import type { Forecast, News } from '../../src/services/api/schema';
import { shiftByDays } from '../../src/utils/calendarDates';

/** Returns five days for Tokyo from `firstDate`. The highs are 11, 12, 13, 14 and 15 degrees. */
export function createForecast(firstDate: string, fetchedAt: Date): Forecast {
  return {
    fetchedAt: fetchedAt.toISOString(),
    location: { ja: '東京都', en: 'Tokyo' },
    days: ['101', '200', '300', '400', '100'].map((code, index) => ({
      date: shiftByDays(firstDate, index),
      code,
      high: 11 + index,
      low: index,
      rainPct: 10 * (index + 1),
    })),
  };
}

/** Returns the items "Headline 1" to "Headline 4". */
export function createNews(fetchedAt: Date): News {
  return {
    fetchedAt: fetchedAt.toISOString(),
    items: [1, 2, 3, 4].map((number) => ({
      title: `Headline ${number}`,
      url: `https://news.test/${number}`,
      published: fetchedAt.toISOString(),
      source: 'Education Times',
    })),
  };
}
