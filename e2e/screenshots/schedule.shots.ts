import { expect, getApiUrl, test } from '../support/fixtures';
import { fillTime, getItemButtons, getSchoolDate, openView } from '../support/schedule';

test('views', async ({ app, demoAccount, saveScreenshot }) => {
  async function saveView(view: 'month' | 'week' | 'hour' | 'upcoming', suffix = ''): Promise<void> {
    await openView(app, view);
    await saveScreenshot(`schedule-${view}${suffix}`);
  }

  await app.openStaffTab(demoAccount, 'Schedule');
  for (const view of ['upcoming', 'hour', 'month'] as const) await saveView(view);
  await openView(app, 'week');
  await app.getButton(app.t('schedule:previous.week')).click();
  await saveView('week');

  const otherSize = app.isTablet ? { width: 768, height: 1024 } : { width: 320, height: 568 };
  await app.page.setViewportSize(otherSize);
  await app.getButton(app.t('schedule:next.week')).click();
  for (const view of ['week', 'hour', 'month'] as const) await saveView(view, '-narrow');
});

test('editor', async ({ app, demoAccount, saveScreenshot }) => {
  await app.openStaffTab(demoAccount, 'Schedule');
  await openView(app, 'upcoming');
  await getItemButtons(app, '中3 数学').first().click();
  await expect(app.getButton(app.t('schedule:editor.delete'))).toBeVisible();
  await saveScreenshot('schedule-edit');
  await app.getButton(app.t('schedule:editor.delete')).click();
  await expect(app.getButton(app.t('schedule:scope.following'))).toBeVisible();
  await saveScreenshot('schedule-scope');
  await app.getButton(app.t('common:close')).last().click();
  await app.getButton(app.t('common:back')).click();

  await app.getButton(app.t('schedule:add')).click();
  await app.page.getByRole('switch', { name: app.t('schedule:editor.repeat') }).click();
  await fillTime(app, 'end', getSchoolDate(-1), '09:00');
  await app.getButton(app.t('common:save')).click();
  await expect(app.page.getByText(app.t('errors:end_before_start'))).toBeVisible();
  await saveScreenshot('schedule-add-errors');
});

test('empty and offline', async ({ app, account, saveScreenshot }) => {
  await app.openStaffTab(account, 'Schedule');
  await openView(app, 'upcoming');
  await expect(app.page.getByText(app.t('schedule:upcomingEmpty.title'))).toBeVisible();
  await saveScreenshot('schedule-upcoming-empty');
  await openView(app, 'month');
  await expect(app.page.getByText(app.t('schedule:noItems'))).toBeVisible();
  await saveScreenshot('schedule-month-empty');

  await app.setOffline(true);
  await app.getButton(app.t('schedule:add')).click();
  await app
    .getField(app.t('schedule:editor.title'))
    .fill('中学3年生 都立高校入試直前 数学・理科 特別演習（振替分）');
  await app.page.getByRole('switch', { name: app.t('schedule:editor.repeat') }).click();
  await app.getButton(app.t('common:save')).click();
  await expect(app.page.getByText(app.t('sync:editWaiting'))).toBeVisible();
  await expect(app.page.getByText(app.t('sync:editWaiting'))).toBeHidden();
  await saveScreenshot('schedule-offline');
});

test('loading and error', async ({ app, account, saveScreenshot }) => {
  const response = Promise.withResolvers<void>();
  await app.page.route(`${getApiUrl()}/schedule?*`, async (route) => {
    await response.promise;
    await route.fulfill({
      status: 500,
      json: { code: 'internal_error' },
      headers: { 'access-control-allow-origin': '*' },
    });
  });
  await app.openStaffTab(account, 'Schedule');
  await expect(app.page.getByRole('progressbar').first()).toBeVisible();
  await saveScreenshot('schedule-loading', { isLoading: true });
  response.resolve();
  await expect(app.getButton(app.t('common:retry'))).toBeVisible();
  await saveScreenshot('schedule-error');
});
