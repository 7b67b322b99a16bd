import type { SchoolResponse } from '../src/services/api/schema';
import type { Sink } from './support/api';
import type { App } from './support/app';
import { createAddress, expect, test } from './support/fixtures';

const NEW_PASSWORD = 'a-new-password';

async function requestCode(app: App, sink: Sink, email: string): Promise<string> {
  await app.getField('Email').fill(email);
  await app.getButton('Send code').click();
  const [mail] = await sink.waitForMails(email);
  return mail!.body.match(/\d{6}/)![0];
}

test('a returning operator signs in to the locked kiosk and stays signed in after a restart', async ({
  app,
  account,
}) => {
  await app.openKiosk(account);
  await app.restart();

  await expect(app.getButton('Exit kiosk')).toBeVisible();
  await expect(app.getTab('More')).toHaveCount(0);
});

test('a wrong password is reported and the email is kept', async ({ app, account }) => {
  await app.launch();
  await app.submitSignIn({ email: account.email, password: 'wrong-password' });

  await expect(app.page.getByRole('alert')).toContainText('Wrong email or password.');
  await expect(app.getField('Email')).toHaveValue(account.email);
});

test('an empty sign-in form shows an error on each field', async ({ app }) => {
  await app.launch();
  await app.getButton('Sign in').click();

  await expect(app.page.getByRole('alert')).toHaveText(['Enter a valid email address', 'Fill in this field']);
});

test('signing in offline names the cause, and works after reconnecting', async ({ app, account }) => {
  await app.launch();
  await app.setOffline(true);
  await app.submitSignIn(account);
  await expect(app.page.getByRole('alert')).toContainText("Can't reach the server");

  await app.setOffline(false);
  await app.getButton('Sign in').click();
  await expect(app.getButton('Exit kiosk')).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({ app, secondApp, account, sink }) => {
  await app.launch();
  await app.getButton('Forgot password?').click();
  const code = await requestCode(app, sink, account.email);
  await app.getField('Code').fill(code);
  await app.getField('New password').fill(NEW_PASSWORD);
  await app.getButton('Reset and sign in').click();

  await expect(app.getButton('Exit kiosk')).toBeVisible();
  await secondApp.openKiosk({ email: account.email, password: NEW_PASSWORD });
});

test('a wrong code is reported on its field', async ({ app, account, sink }) => {
  await app.launch();
  await app.getButton('Forgot password?').click();
  const code = await requestCode(app, sink, account.email);
  await app.getField('Code').fill(code === '000000' ? '111111' : '000000');
  await app.getField('New password').fill(NEW_PASSWORD);
  await app.getButton('Reset and sign in').click();

  await expect(app.page.getByRole('alert')).toHaveText('The code is wrong or has expired');
});

test('sign-up leads to School Setup', async ({ app, sink }) => {
  await app.launch();
  await app.getButton('Create account').click();
  const code = await requestCode(app, sink, createAddress('operator'));
  await app.getField('Code').fill(code);
  await app.getField('Password').fill(NEW_PASSWORD);
  await app.getButton('Create account').click();

  await expect(app.page.getByRole('heading', { name: 'School Setup' })).toBeVisible();
});

test('sign-up is not offered when the server disables it', async ({ app }) => {
  await app.page.route('**/auth/options', (route) => route.fulfill({ json: { signupEnabled: false } }));
  await Promise.all([app.page.waitForResponse('**/auth/options'), app.launch()]);

  await expect(app.getButton('Sign in')).toBeVisible();
  await expect(app.getButton('Create account')).toHaveCount(0);
});

test('School Setup requires a name and a 4-digit PIN', async ({ app, newAccount }) => {
  await app.launch();
  await app.submitSignIn(newAccount);
  await app.getField('Kiosk PIN').fill('12');
  await app.getButton('Save and open the kiosk').click();

  await expect(app.page.getByRole('alert')).toHaveText(['Fill in this field', 'Enter 4 digits']);
});

test('School Setup saves every field and opens the kiosk, which the new PIN unlocks', async ({
  app,
  newAccount,
}) => {
  await app.launch();
  await app.submitSignIn(newAccount);
  await app.getField('School name').fill('Hakodate Music');
  await app.getField('Kiosk PIN').fill('1234');
  await app.getField('Prefecture').click();
  await app.page.getByRole('radio', { name: 'Hokkaido' }).click();
  await app.getField('Postal address').fill('1-2 Motomachi');
  await app.getField('Sender name').fill('Front desk');
  await app.getField('Reply-to email').fill('desk@example.jp');
  await app.getButton('Save and open the kiosk').click();

  await app.unlock();
  expect(await newAccount.get<SchoolResponse>('/school')).toMatchObject({
    name: 'Hakodate Music',
    prefecture: '北海道',
    address: '1-2 Motomachi',
    senderName: 'Front desk',
    replyTo: 'desk@example.jp',
    language: 'en',
    timeZone: 'Asia/Tokyo',
  });
});

test('School Setup opens the kiosk when another device has created the school', async ({
  app,
  newAccount,
}) => {
  await app.launch();
  await app.submitSignIn(newAccount);
  await app.getField('School name').fill('Second');
  await app.getField('Kiosk PIN').fill('9999');
  await newAccount.createSchool({ name: 'First' });
  await app.getButton('Save and open the kiosk').click();

  await expect(app.page.getByText('First')).toBeVisible();
});

test('a school that fails to load can be retried', async ({ app, account }) => {
  await app.page.route('**/school', (route) => route.abort());
  await app.launch();
  await app.submitSignIn(account);
  await expect(app.page.getByText("Couldn't load your school")).toBeVisible();

  await app.page.unroute('**/school');
  await app.getButton('Try again').click();
  await expect(app.getButton('Exit kiosk')).toBeVisible();
});

test('School Setup takes the prefecture from the postal address', async ({ app, newAccount }) => {
  await app.launch();
  await app.submitSignIn(newAccount);
  await expect(app.getField('Prefecture')).toBeEnabled();

  // This address also contains 京都府.
  await app.getField('Postal address').fill('〒183-0022 東京都府中市宮西町2-24');

  await expect(app.getField('Prefecture')).toContainText('Tokyo');
});
