import { expect, test } from '../support/fixtures';

test('More and Settings', async ({ app, account, saveScreenshot }) => {
  const getRow = (key: string) => app.page.getByRole('button', { name: new RegExp(`^${app.t(key)}`) });

  await app.openStaffTab(account, 'More');
  await saveScreenshot('settings-more');

  await getRow('more:settings.title').click();
  await expect(getRow('settings:profile.title')).toBeVisible();
  await saveScreenshot('settings');

  await getRow('settings:profile.title').click();
  await expect(app.getField(app.t('feeds:location.prefecture'))).toBeEnabled();
  await saveScreenshot('settings-profile');
  await app.getButton(app.t('common:back')).click();

  await getRow('settings:pin.change').click();
  await app.getButton(app.t('common:save')).click();
  await expect(app.page.getByRole('alert')).toHaveCount(2);
  await saveScreenshot('settings-pin');
  await app.getButton(app.t('common:close')).click();

  await getRow('settings:password.change').click();
  await app.getButton(app.t('common:save')).hover();
  await saveScreenshot('settings-password');
  await app.getButton(app.t('common:close')).click();

  await app.setOffline(true);
  await app.page.getByRole('switch', { name: app.t('settings:notifyLeave') }).click();
  await getRow('settings:signOut.action').scrollIntoViewIfNeeded();
  await saveScreenshot('settings-offline');

  await getRow('settings:signOut.action').click();
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await saveScreenshot('settings-sign-out');
});
