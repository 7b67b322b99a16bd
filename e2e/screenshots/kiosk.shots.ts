import { expect, getApiUrl, test } from '../support/fixtures';
import { confirmTap, getTile, withPausedClock } from '../support/kiosk';

const LONG_NAME = 'アレクサンドラ・マリア・ゴンザレス 由美子';

test('kiosk', async ({ app, demoAccount, saveScreenshot }) => {
  const { page } = app;
  await demoAccount.createStudent({ name: '相沢 凛', reading: 'あいざわ りん', grade: '小5' });
  await app.openKiosk(demoAccount);
  const tile = getTile(app, '相沢 凛');
  await expect(tile).toBeVisible();
  await saveScreenshot('kiosk');

  await withPausedClock(app, async () => {
    await tile.click();
    await page.clock.runFor(1100);
    await saveScreenshot('kiosk-confirm-arrive');
    await app.getButton(app.t('kiosk:switchTo.leave')).click();
    await saveScreenshot('kiosk-confirm-leave');
    await page.clock.runFor(3100);
    await saveScreenshot('kiosk-not-recorded');
    await tile.click();
    await app.getButton(app.t('kiosk:confirm.arrive')).click();
    await saveScreenshot('kiosk-toast');
    await tile.click();
    await saveScreenshot('kiosk-duplicate');
  });

  await app.getTab('さ').click();
  await expect(tile).toBeHidden();
  await saveScreenshot('kiosk-filtered');

  await app.getButton(app.t('kiosk:exit')).click();
  await app.enterPin('0000');
  await expect(page.getByText(app.t('kiosk:pin.wrong', { count: 4 }))).toBeVisible();
  await saveScreenshot('kiosk-pin-wrong');
  await app.getButton(app.t('kiosk:pin.forgot')).click();
  await saveScreenshot('kiosk-pin-forgotten');
});

test('offline and unsent entries', async ({ app, account, saveScreenshot }) => {
  const deleted = await account.createStudent({ name: '青木 陽菜', reading: 'あおき ひな', grade: '小5' });
  await account.createStudent({
    name: LONG_NAME,
    reading: 'あれくさんどら まりあ ごんざれす ゆみこ',
    grade: 'インターナショナル G7',
  });
  await account.createStudent({ name: 'Emma Smith' });
  await account.createStudent({ name: '渡辺 蓮' });
  await app.openKiosk(account);
  await expect(getTile(app, deleted.name)).toBeVisible();
  await app.setOffline(true);
  await confirmTap(app, deleted.name, 'arrive');
  await account.send('DELETE', `/students/${deleted.id}`);
  await app.setOffline(false);
  await expect(app.page.getByText(app.t('sync:askStaff', { count: 1 }))).toBeVisible();
  await app.setOffline(true);
  await confirmTap(app, LONG_NAME, 'arrive');
  await saveScreenshot('kiosk-offline');

  await app.unlock();
  await saveScreenshot('staff-banners');
  await app.getButton(app.t('sync:review')).first().click();
  await expect(app.getButton(app.t('sync:unsent.resend'))).toBeVisible();
  await saveScreenshot('unsent-entries');
  await app.getButton(app.t('sync:unsent.reassign')).click();
  await saveScreenshot('unsent-reassign');
  await app.getButton(app.t('common:close')).click();
  await app.getButton(app.t('sync:unsent.discard')).click();
  await saveScreenshot('unsent-discard');
  await app.page.getByRole('dialog').getByText(app.t('sync:unsent.discard'), { exact: true }).click();
  await app.setOffline(false);
  await expect(app.page.getByText(app.t('sync:unsent.emptyTitle'))).toBeVisible();
  await saveScreenshot('unsent-empty');
});

test('loading, error and empty', async ({ app, account, saveScreenshot }) => {
  const rosterUrl = `${getApiUrl()}/students`;
  const { promise: released, resolve: release } = Promise.withResolvers<void>();
  await app.page.route(rosterUrl, async (route) => {
    await released;
    await route.abort();
  });
  await app.openKiosk(account);
  await saveScreenshot('kiosk-loading', { isLoading: true });

  release();
  await expect(app.page.getByText(app.t('kiosk:loadFailed'))).toBeVisible();
  await saveScreenshot('kiosk-error');

  await app.page.unroute(rosterUrl);
  await app.restart();
  await expect(app.page.getByText(app.t('kiosk:emptyTitle'))).toBeVisible();
  await saveScreenshot('kiosk-empty');
});

test('smallest phone', async ({ app, demoAccount, saveScreenshot }) => {
  test.skip(app.isTablet);
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.openKiosk(demoAccount);
  const tile = app.page.getByRole('button', { name: `, ${app.t('kiosk:absent')}` }).first();
  await expect(tile).toBeVisible();
  await saveScreenshot('kiosk-small');
  await withPausedClock(app, async () => {
    await tile.click();
    await saveScreenshot('kiosk-small-confirm');
    await app.getButton(app.t('kiosk:cancel')).click();
    await saveScreenshot('kiosk-small-not-recorded');
  });
  await app.getButton(app.t('kiosk:exit')).click();
  await saveScreenshot('kiosk-small-pin');
});
