import type { Page } from '@playwright/test';

import { openDataScreen } from '../support/data';
import { expect, getApiUrl, test } from '../support/fixtures';
import { openToday } from '../support/frontDesk';

/** Holds the requests whose path starts with `path`. The returned function fails them, and all later ones. */
async function holdRequests(page: Page, path: string): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(`${getApiUrl()}${path}*`, async (route) => {
    await promise;
    await route.abort();
  });
  return resolve;
}

test('roster', async ({ app, page, account, saveScreenshot }) => {
  const failRequests = await holdRequests(page, '/students');
  await app.openStaffTab(account, 'Students');
  await saveScreenshot('students-loading', { isLoading: true });
  failRequests();
  await expect(app.getButton(app.t('common:retry'))).toBeVisible();
  await saveScreenshot('students-error');
});

test('today', async ({ app, page, account, saveScreenshot }) => {
  await page.route(/\/today\b/, () => undefined);
  await openToday(app, account);
  await saveScreenshot('today-loading', { isLoading: true });
});

test('outbox and templates', async ({ app, page, account, saveScreenshot }) => {
  await holdRequests(page, '/messages');
  const failRequests = await holdRequests(page, '/templates');
  await app.openStaffTab(account, 'Mail');
  await app.getTab(app.t('mail:segments.outbox')).click();
  await saveScreenshot('mail-outbox-loading', { isLoading: true });
  await app.getTab(app.t('mail:segments.templates')).click();
  await saveScreenshot('mail-templates-loading', { isLoading: true });
  failRequests();
  await expect(app.getButton(app.t('common:retry'))).toBeVisible();
  await saveScreenshot('mail-templates-error');
});

test('data', async ({ app, page, account, saveScreenshot }) => {
  const failRequests = await holdRequests(page, '/datasets');
  await openDataScreen(app, account);
  await saveScreenshot('data-loading', { isLoading: true });
  failRequests();
  await expect(app.getButton(app.t('common:retry'))).toBeVisible();
  await saveScreenshot('data-offline');
});
