import { chooseFile, readSharedFile } from '../support/data';
import { createAddress, expect, PIN, test } from '../support/fixtures';
import { confirmTap } from '../support/kiosk';
import { getHistoryRows, getStudentRow } from '../support/students';

test("a school's first week", async ({ app, page, newAccount, sink, saveScreenshot }) => {
  test.slow();
  const address = createAddress();
  const pressButton = (key: string, values = {}) => app.getButton(app.t(key, values)).last().click();
  const openStudent = async () => {
    await app.openTab('Students');
    await app.getTab(app.t('frontDesk:segments.roster')).click();
    await getStudentRow(app, '青木 陽菜').click();
  };

  await test.step('set up the school', async () => {
    await app.launch();
    await app.submitSignIn(newAccount);
    await app.getField(app.t('settings:profile.name')).fill('ひまわり塾');
    await app.getField(app.t('settings:pin.label')).fill(PIN);
    await app.getField(app.t('feeds:location.prefecture')).click();
    await page.getByRole('radio').nth(1).click();
    await pressButton('auth:setup.submit');
    await pressButton('kiosk:emptyAction');
    await app.enterPin();
  });

  await test.step('import the roster', async () => {
    await pressButton('students:importCsv');
    const rows = [
      `青木 陽菜,あおき ひな,小5,${address}`,
      `上田 湊,うえだ みなと,中1,${createAddress()}`,
      '森 結衣,,小5,',
    ];
    await chooseFile(app, ['氏名,ふりがな,学年,メール', ...rows].join('\n'));
    await pressButton('csvImport:commit', { count: 3 });
    await pressButton('common:done');
    await expect(getStudentRow(app, '森 結衣')).toBeVisible();
    await saveScreenshot('week-01-roster');
  });

  await test.step('send a test mail', async () => {
    await openStudent();
    await pressButton('studentDetail:edit');
    await pressButton('studentEdit:guardians.sendTest');
    await sink.waitForMails(address, 1);
    await saveScreenshot('week-02-test-mail');
    await pressButton('common:back');
    if (!app.isTablet) await pressButton('common:back');
  });

  await test.step('check in', async () => {
    await app.openTab('Kiosk');
    await confirmTap(app, '青木 陽菜', 'arrive');
    await sink.waitForMails(address, 2);
    await saveScreenshot('week-03-kiosk');
    await app.unlock();
    await app.getTab(app.t('frontDesk:segments.today')).click();
    await expect(app.getButton(app.t('frontDesk:setExpectedDays'))).toBeVisible();
    await saveScreenshot('week-04-today');
  });

  await test.step('send a broadcast', async () => {
    await app.openTab('Mail');
    await app.getField(app.t('mail:subject')).fill('入退室メールを始めました');
    await app
      .getField(app.t('mail:body'))
      .fill('{student}さんの保護者様\n\n{school}です。よろしくお願いいたします。');
    await pressButton('mail:preview');
    await saveScreenshot('week-05-broadcast');
    await pressButton('common:send');
    await sink.waitForMails(address, 3);
    await saveScreenshot('week-06-outbox');
  });

  await test.step('give points and praise', async () => {
    await openStudent();
    await pressButton('studentDetail:addPoints');
    await page.getByRole('checkbox', { name: '5', exact: true }).click();
    await page.getByRole('checkbox', { name: app.t('studentDetail:points.awardReasons.test') }).click();
    await pressButton('common:save');
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressButton('studentDetail:sendPraise');
    await saveScreenshot('week-07-praise-templates');
    await page
      .getByRole('button', { name: /\{student\}/ })
      .first()
      .click();
    await expect(page.getByText(app.t('mail:previewHint'))).toBeHidden();
    await saveScreenshot('week-08-praise');
    await pressButton('mail:preview');
    await pressButton('common:send');
    await sink.waitForMails(address, 4);
  });

  await test.step('schedule a lesson and open Signage', async () => {
    await app.openTab('Schedule');
    await pressButton('schedule:add');
    await pressButton('schedule:editor.insertTemplate');
    await saveScreenshot('week-09-schedule-templates');
    await pressButton('common:close');
    await app.getField(app.t('schedule:editor.title')).fill('小学生 算数');
    await pressButton('common:save');
    await expect(page.getByRole('button', { name: '小学生 算数, ' }).first()).toBeVisible();
    await saveScreenshot('week-10-schedule');
    await app.openTab('Kiosk');
    await pressButton('kiosk:openSignage');
    await saveScreenshot('week-11-signage');
    await pressButton('signage:exit');
    await app.enterPin();
  });

  await test.step('correct the check-in', async () => {
    await openStudent();
    await getHistoryRows(app, app.t('studentDetail:history.arrive')).click();
    await pressButton('corrections:remove.action');
    await pressButton('common:delete');
    await pressButton('corrections:correctionMail.send');
    await sink.waitForMails(address, 5);
    await saveScreenshot('week-12-corrected');
    if (!app.isTablet) await pressButton('common:back');
  });

  await test.step('export the roster', async () => {
    await app.openTab('More');
    await page.getByText(app.t('more:data.title'), { exact: true }).click();
    expect(await readSharedFile(app, app.getButton(app.t('data:students.export')))).toContain(address);
  });
});
