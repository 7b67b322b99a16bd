import type { App } from '../../../e2e/support/app';
import { getApiUrl } from '../../../e2e/support/api';
import type { Forecast } from '../../../src/services/api/schema';
import { shiftByDays } from '../../../src/utils/calendarDates';
import { toDateKey } from '../../../src/utils/dates';

/** Makes the forecast start on the current date in `timeZone`, which can differ from the date in Japan. */
export async function alignForecastDates(app: App, timeZone: string): Promise<void> {
  await app.page.route(`${getApiUrl()}/weather?*`, async (route) => {
    const response = await route.fetch();
    const weather = (await response.json()) as Forecast;
    const today = toDateKey(Date.now(), timeZone);
    const days = weather.days.map((day, index) => ({ ...day, date: shiftByDays(today, index) }));
    await route.fulfill({ response, json: { ...weather, days } });
  });
}
