import type { Locator } from '@playwright/test';

import { type Account, getApiUrl } from './api';
import type { App } from './app';
import { createItem, getSchoolDate } from './schedule';

/** Starts the device's clock at `time` today and returns the date, so that no flow crosses midnight. */
export async function setDeviceTime(app: App, time: string): Promise<string> {
  const today = getSchoolDate();
  await app.page.clock.install({ time: `${today}T${time}:00+09:00` });
  return today;
}

/** Creates an all-day item from yesterday until the day after tomorrow, which is listed at any time of day. */
export function createOngoingItem(account: Account, title: string, notes = ''): Promise<void> {
  return createItem(account, getSchoolDate(-1), { title, notes, end: getSchoolDate(2), allDay: true });
}

export async function openSignage(app: App, account: Account): Promise<void> {
  await app.openKiosk(account);
  await app.getButton(app.t('kiosk:openSignage')).click();
}

export function getPanel(app: App, name: string): Locator {
  return app.page.getByRole('region', { name });
}

/** Gives the responses of a server whose feeds are down and whose caches are empty. */
export async function failFeeds(app: App): Promise<void> {
  await app.page.route(`${getApiUrl()}/weather?*`, (route) =>
    route.fulfill({ status: 503, json: { code: 'feed_unavailable', field: null, message: '' } }),
  );
  await app.page.route(`${getApiUrl()}/news`, (route) =>
    route.fulfill({ json: { items: [], fetchedAt: null } }),
  );
}

/** Answers the stand-in feed's links in the browser, so that no request leaves the machine. */
export async function serveArticles(app: App): Promise<void> {
  await app.page.route('https://example.com/**', (route) =>
    route.fulfill({
      contentType: 'text/html; charset=utf-8',
      body: `<h1>記事</h1><p>${route.request().url()}</p>`,
    }),
  );
}

export async function openMoreEntry(
  app: App,
  account: Account,
  entry: 'data' | 'weatherNews' | 'inquiry',
): Promise<void> {
  await app.openStaffTab(account, 'More');
  await app.page.getByText(app.t(`more:${entry}.title`), { exact: true }).click();
}
