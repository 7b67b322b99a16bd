import { chooseFile, openDataScreen, openImportScreen } from '../support/data';
import { expect, test } from '../support/fixtures';
import { openRosterTool, openToday } from '../support/frontDesk';

test.beforeEach(({ app }) =>
  app.page.setViewportSize(app.isTablet ? { width: 768, height: 1024 } : { width: 320, height: 568 }),
);

test('mail', async ({ app, page, demoAccount, saveScreenshot }) => {
  await app.openStaffTab(demoAccount, 'Mail');
  await saveScreenshot('narrow-mail-compose');
  await app.getTab(app.t('mail:segments.templates')).click();
  await saveScreenshot('narrow-mail-templates');
  await app.getTab(app.t('mail:segments.outbox')).click();
  await saveScreenshot('narrow-mail-outbox');
  await page
    .getByRole('button', { name: /入試対策講座/ })
    .first()
    .click();
  await saveScreenshot('narrow-mail-detail');
});

test('today and roster tools', async ({ app, page, demoAccount, saveScreenshot }) => {
  await openToday(app, demoAccount);
  await saveScreenshot('narrow-today');
  await app.getTab(app.t('frontDesk:segments.roster')).click();
  await saveScreenshot('narrow-roster');
  await openRosterTool(app, 'promotion');
  await saveScreenshot('narrow-promotion');
  await app.getButton(app.t('common:back')).click();
  await openRosterTool(app, 'expectedDays');
  await page.getByRole('checkbox').nth(1).click();
  await saveScreenshot('narrow-expected-days');
});

test('data', async ({ app, account, saveScreenshot }) => {
  await openDataScreen(app, account);
  await saveScreenshot('narrow-data');
  await openImportScreen(app, 'students');
  await saveScreenshot('narrow-import-guide');
  await chooseFile(
    app,
    '生徒番号,氏名,保護者メール\n12,青木 陽菜,aoki@example.jp\n13,上田 湊,ueda.example.jp',
  );
  await expect(app.getButton(app.t('csvImport:commit', { count: 1 }))).toBeVisible();
  await saveScreenshot('narrow-import-preview');
});
