import { expect, test } from '../support/fixtures';
import { openRosterTool, openToday } from '../support/frontDesk';

test('today', async ({ app, page, demoAccount, saveScreenshot }) => {
  await openToday(app, demoAccount);
  await expect(page.getByText(app.t('frontDesk:mailGuardians')).first()).toBeVisible();
  await saveScreenshot('today');

  await page
    .getByText(new RegExp(app.t('frontDesk:late', { time: '.+' })))
    .first()
    .click();
  await expect(app.getButton(app.t('frontDesk:actions.markAbsent'))).toBeVisible();
  await saveScreenshot('today-actions');
  await app.getButton(app.t('common:close')).click();

  await app.setOffline(true);
  await app.restart();
  await app.unlock();
  await app.getTab(app.t('frontDesk:segments.today')).click();
  await expect(page.getByText(app.t('frontDesk:offline'))).toBeVisible();
  await saveScreenshot('today-offline');

  await app.getButton(app.t('frontDesk:rollCall.title')).click();
  for (const index of [0, 1, 3]) await page.getByRole('checkbox').nth(index).click();
  await saveScreenshot('today-roll-call');
});

test('today without students', async ({ app, page, account, saveScreenshot }) => {
  await openToday(app, account);
  await expect(page.getByText(app.t('frontDesk:empty.expected'))).toBeVisible();
  await saveScreenshot('today-empty');
});

test('roster tools', async ({ app, page, demoAccount, saveScreenshot }) => {
  await demoAccount.createStudent({ name: 'Emily Carter', grade: '英会話' });
  await app.openStaffTab(demoAccount, 'Students');
  await app.getButton(app.t('frontDesk:tools')).click();
  await saveScreenshot('tools-menu');
  await app.getButton(app.t('common:close')).click();

  await openRosterTool(app, 'report');
  await saveScreenshot('tools-report');
  await app.getButton(app.t('common:close')).click();

  await openRosterTool(app, 'promotion');
  await expect(page.getByText('小6 → 中1')).toBeVisible();
  await saveScreenshot('tools-promotion');
  await page.getByRole('button', { name: app.t('frontDesk:promotion.withdrawals') }).click();
  await saveScreenshot('tools-withdrawals');
  await app.getButton(app.t('common:close')).click();
  await app.getButton(app.t('common:back')).click();

  await openRosterTool(app, 'expectedDays');
  for (const index of [1, 3]) await page.getByRole('checkbox').nth(index).click();
  await page.getByRole('checkbox', { name: '小5', exact: true }).click();
  await saveScreenshot('tools-expected-days');
});
