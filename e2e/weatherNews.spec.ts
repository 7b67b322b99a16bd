import { failFeeds, openMoreEntry, serveArticles } from './support/feeds';
import { expect, test } from './support/fixtures';

test('choosing a prefecture and forecast area gives five days for that area', async ({ app, account }) => {
  await openMoreEntry(app, account, 'weatherNews');
  await expect(app.page.getByText('Set school address')).toBeVisible();

  await app.getButton('Open school profile').click();
  await app.page.getByRole('combobox', { name: 'Prefecture' }).click();
  await app.page.getByRole('radio', { name: 'Hokkaido' }).click();
  await app.page.getByRole('combobox', { name: 'Forecast area' }).click();
  await app.getField('Search').fill('Hakodate');
  await app.page.getByRole('radio', { name: 'Hakodate' }).click();
  await app.getButton('Save').click();

  await expect(app.page.getByText('Today in Hakodate')).toBeVisible();
  await expect(app.page.getByRole('listitem', { name: /chance of rain \d+%/ })).toHaveCount(5);
  await expect(app.page.getByText('出典：気象庁ホームページ')).toBeVisible();
});

test('a news item opens in the web view', async ({ app, account }) => {
  await serveArticles(app);
  await openMoreEntry(app, account, 'weatherNews');

  await app.page.getByRole('button', { name: /小学校の英語学習/ }).click();

  const article = app.page.getByTitle(/小学校の英語学習/).contentFrame();
  await expect(article.getByText('https://example.com/news/1')).toBeVisible();
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
});

test('feeds that are down, with nothing cached, show the unavailable texts', async ({ app, account }) => {
  await account.send('PATCH', '/school', { prefecture: '東京都' });
  await failFeeds(app);
  await openMoreEntry(app, account, 'weatherNews');

  await expect(app.page.getByText('Weather unavailable')).toBeVisible();
  await expect(app.page.getByText('No news right now')).toBeVisible();
});

test('offline, the cached forecast and news show with their age until the connection returns', async ({
  app,
  account,
}) => {
  await account.send('PATCH', '/school', { prefecture: '東京都' });
  await openMoreEntry(app, account, 'weatherNews');
  const content = app.page.getByText(/Today in Tokyo|大学入学共通テスト/);
  const ages = app.page.getByText(/^Updated \d+ minutes? ago$/);
  await expect(content).toHaveCount(2);

  await app.setOffline(true);
  await app.restart();
  await app.unlock();
  await app.openTab('More');
  await app.page.getByRole('button', { name: 'Weather and News' }).click();
  await expect(ages).toHaveCount(2);
  await expect(content).toHaveCount(2);

  await app.setOffline(false);
  await expect(ages).toHaveCount(0);
});
