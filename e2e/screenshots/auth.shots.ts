import { expect, test } from '../support/fixtures';

test('sign-in and password recovery', async ({ app, account, saveScreenshot }) => {
  await app.launch();
  await expect(app.getButton(app.t('auth:createAccount'))).toBeVisible();
  await saveScreenshot('auth-sign-in');

  await app.getButton(app.t('auth:createAccount')).click();
  await expect(app.getButton(app.t('auth:code.send'))).toBeVisible();
  await saveScreenshot('auth-sign-up');
  await app.getButton(app.t('common:back')).click();

  await app.submitSignIn({ email: account.email, password: 'wrong-password' });
  await expect(app.page.getByRole('alert')).toBeVisible();
  await saveScreenshot('auth-sign-in-error');

  await app.getButton(app.t('auth:forgotPassword')).click();
  await expect(app.getButton(app.t('auth:code.send'))).toBeVisible();
  await saveScreenshot('auth-recovery-email');

  await app.getButton(app.t('auth:code.send')).click();
  await app.getField(app.t('auth:code.label')).fill('123456');
  await saveScreenshot('auth-recovery-code');
});

test('School Setup', async ({ app, newAccount, saveScreenshot }) => {
  await app.page.route('**/school', (route) => route.abort());
  await app.launch();
  await app.submitSignIn(newAccount);
  await expect(app.getButton(app.t('common:retry'))).toBeVisible();
  await saveScreenshot('auth-school-error');

  await app.page.unroute('**/school');
  await app.getButton(app.t('common:retry')).click();
  await expect(app.getField(app.t('feeds:location.prefecture'))).toBeEnabled();
  await saveScreenshot('auth-setup');

  await app.getButton(app.t('auth:setup.submit')).click();
  await expect(app.page.getByRole('alert')).toHaveCount(2);
  await saveScreenshot('auth-setup-errors');

  await app.getField(app.t('feeds:location.prefecture')).click();
  await app.page.getByRole('radio').first().hover();
  await saveScreenshot('auth-setup-prefecture');
});
