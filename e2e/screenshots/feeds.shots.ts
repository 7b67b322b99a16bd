import { shiftByDays } from '../../src/utils/calendarDates';
import type { Account } from '../support/api';
import type { App } from '../support/app';
import {
  failFeeds,
  getPanel,
  openMoreEntry,
  openSignage,
  serveArticles,
  setDeviceTime,
} from '../support/feeds';
import { expect, getApiUrl, test } from '../support/fixtures';
import { createItem } from '../support/schedule';

const ITEMS = [
  [0, '16:30', '17:50', '小学生 算数', '授業'],
  [0, '18:00', '19:20', '中1・中2 英語', '授業'],
  [0, '19:30', '21:00', '中3 入試対策', 'テスト'],
  [0, '21:00', '21:30', '保護者面談', '面談'],
  [1, '15:00', '16:30', '自習室 開放', 'イベント'],
  [1, '17:00', '18:00', '漢字検定 対策', 'テスト'],
  [1, '19:00', '20:20', '中2 数学', '授業'],
] as const;

/** Sets the device's clock to 17:02, and reports that time in the API's responses so that no warning appears. */
async function arrangeAfternoon(app: App, account: Account): Promise<string> {
  const today = await setDeviceTime(app, '17:02');
  const now = new Date(`${today}T17:02:00+09:00`);
  await app.page.route(`${getApiUrl()}/**`, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/"fetchedAt":"[^"]+"/, `"fetchedAt":"${now.toISOString()}"`);
    await route.fulfill({ response, body, headers: { ...response.headers(), date: '' } });
  });
  await account.send('PATCH', '/school', { prefecture: '東京都' });
  for (const [dayOffset, start, end, title, category] of ITEMS) {
    const date = shiftByDays(today, dayOffset);
    await createItem(account, date, { title, category, start: `${date}T${start}`, end: `${date}T${end}` });
  }
  return today;
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('Signage', async ({ app, account, saveScreenshot, viewport }) => {
  const today = await arrangeAfternoon(app, account);
  await openSignage(app, account);
  await expect(app.page.getByText(/小学生 算数|大学入学共通テスト|10%/)).toHaveCount(3);
  await saveScreenshot('signage');

  await app.page.setViewportSize({ width: viewport!.height, height: viewport!.width });
  await expect(app.page.getByText('小学生 算数')).toBeVisible();
  await saveScreenshot('signage-rotated');
  await app.page.setViewportSize(viewport!);

  for (let index = 1; index <= 9; index++) {
    const title = `個別指導 ${index}：高校受験に向けた数学と理科の総復習コース`;
    await createItem(account, today, {
      title,
      start: `${today}T18:${10 + 5 * index}`,
      end: `${today}T20:00`,
    });
  }
  await expect(getPanel(app, app.t('signage:today'))).toContainText(/\d \/ \d/);
  await saveScreenshot('signage-many-items');

  await app.setOffline(true);
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.page.clock.fastForward('02:00:00');
  await expect(app.page.getByText(app.t('feeds:age.hours', { count: 2 }))).toHaveCount(2);
  await saveScreenshot('signage-offline');
});

test('Signage of a new school', async ({ app, account, saveScreenshot }) => {
  await failFeeds(app);
  await openSignage(app, account);
  await saveScreenshot('signage-empty');
});

test('Signage while loading', async ({ app, account, saveScreenshot }) => {
  await account.send('PATCH', '/school', { prefecture: '東京都' });
  await app.page.route(/\/(weather|news|schedule)\b/, () => undefined);
  await openSignage(app, account);
  await saveScreenshot('signage-loading', { isLoading: true });
});

test('Weather and News', async ({ app, account, saveScreenshot }) => {
  await arrangeAfternoon(app, account);
  await serveArticles(app);
  await openMoreEntry(app, account, 'weatherNews');
  const headline = app.page.getByRole('button', { name: /大学入学共通テスト/ });
  await expect(app.page.getByRole('listitem')).toHaveCount(5);
  await expect(headline).toBeVisible();
  await saveScreenshot('weather-news');
  await headline.click();
  await saveScreenshot('article');
  await app.getButton(app.t('common:back')).click();

  await app.setOffline(true);
  await app.page.unroute(`${getApiUrl()}/**`);
  await app.page.clock.fastForward('02:00:00');
  await expect(app.page.getByText(app.t('feeds:age.hours', { count: 2 }))).toHaveCount(2);
  await saveScreenshot('weather-news-offline');

  await headline.click();
  await expect(app.page.getByText(app.t('feeds:article.failed'))).toBeVisible();
  await saveScreenshot('article-error');
});

test('Weather and News without data', async ({ app, account, saveScreenshot }) => {
  await failFeeds(app);
  await openMoreEntry(app, account, 'weatherNews');
  await expect(app.page.getByText(app.t('feeds:news.empty'))).toBeVisible();
  await saveScreenshot('weather-news-no-address');

  await account.send('PATCH', '/school', { prefecture: '東京都' });
  await expect(app.page.getByText(app.t('feeds:weather.unavailable'))).toBeVisible();
  await saveScreenshot('weather-news-unavailable');
});

test('Inquiry', async ({ app, account, saveScreenshot }) => {
  await openMoreEntry(app, account, 'inquiry');
  await saveScreenshot('inquiry');

  await app.getField(app.t('inquiry:message')).fill('名簿を印刷する方法を教えてください。');
  await app.getButton(app.t('inquiry:send')).click();
  await expect(app.getButton(app.t('inquiry:copyAddress'))).toBeVisible();
  await saveScreenshot('inquiry-no-mail-app');
});
