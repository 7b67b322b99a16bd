import type { SchoolResponse } from '../src/services/api/schema';
import type { Account } from './support/api';
import type { App } from './support/app';
import { expect, PIN, test } from './support/fixtures';

const pressRow = (app: App, title: string) =>
  app.page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
const getSwitch = (app: App, name: string) => app.page.getByRole('switch', { name });
const pollSchool = (account: Account) => expect.poll(() => account.get<SchoolResponse>('/school'));

async function reopenSettings(app: App): Promise<void> {
  await app.restart();
  await app.unlock();
  await app.openTab('More');
  await pressRow(app, 'Settings');
}

async function lockAndEnterPin(app: App, pin: string): Promise<void> {
  await app.getButton('Back').click();
  await app.openTab('Kiosk');
  await app.getButton('Exit kiosk').click();
  await app.enterPin(pin);
}

test.beforeEach(async ({ app, account }) => {
  await app.openStaffTab(account, 'More');
  await pressRow(app, 'Settings');
});

test('each school setting is saved when it changes', async ({ app, account }) => {
  await app.getButton('Increase Points per arrival').click({ clickCount: 3 });
  await app.getButton('Decrease Duplicate-tap window').click();
  await app.getButton('Late alert: 15 min').click();
  await app.getField('Late alert').fill('42');
  await app.getField('Late alert').press('Enter');
  await getSwitch(app, 'Notify on departure').click();

  await pollSchool(account).toMatchObject({
    pointsPerArrival: 4,
    dupWindowMin: 1,
    lateAlertMinutes: 42,
    notifyArrive: true,
    notifyLeave: false,
  });
});

test('a setting changed offline survives a restart and is saved after reconnecting', async ({
  app,
  account,
}) => {
  await app.setOffline(true);
  await getSwitch(app, 'Notify on arrival').click();
  await expect(
    app.page
      .getByText(/^Offline – 1/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await reopenSettings(app);
  await expect(getSwitch(app, 'Notify on arrival')).not.toBeChecked();

  await app.setOffline(false);
  await pollSchool(account).toMatchObject({ notifyArrive: false });
});

test("another device's change appears without a refresh", async ({ app, account }) => {
  await account.send('PATCH', '/school', { pointsPerArrival: 7 });

  await expect(app.getButton('Points per arrival: 7 pt')).toBeVisible();
});

test('the language applies at once and survives a restart', async ({ app }) => {
  await app.getTab('日本語').click();
  await expect(app.page.getByRole('heading', { name: '設定' })).toBeVisible();

  await app.restart();
  await expect(app.getButton('Exit kiosk')).toHaveCount(0);
  await expect(app.page.getByText('在室 0人')).toBeVisible();
});

test('one-tap check-in survives a restart', async ({ app }) => {
  await getSwitch(app, 'One-tap check-in').click();
  await reopenSettings(app);

  await expect(getSwitch(app, 'One-tap check-in')).toBeChecked();
});

test('a profile edit sends only the changed fields', async ({ app, account }) => {
  await pressRow(app, 'School profile');
  await account.send('PATCH', '/school', { address: 'Changed elsewhere' });
  await app.getField('School name').fill('Sakura Seoul');
  await app.getField('Time zone').click();
  await app.page.getByRole('radio', { name: 'Seoul' }).click();
  await app.getButton('Save').click();

  await expect(app.page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await pollSchool(account).toMatchObject({
    name: 'Sakura Seoul',
    timeZone: 'Asia/Seoul',
    address: 'Changed elsewhere',
  });
});

test('leaving an edited profile asks first and keeps the text', async ({ app }) => {
  await pressRow(app, 'School profile');
  await app.getField('School name').fill('Draft');
  await app.getButton('Back').click();
  await app.getButton('Keep editing').click();

  await expect(app.getField('School name')).toHaveValue('Draft');
});

test('a changed PIN unlocks the kiosk', async ({ app }) => {
  await pressRow(app, 'Change PIN');
  await app.getField('Current PIN').fill(PIN);
  await app.getField('New PIN').fill('9876');
  await app.getButton('Save').click();
  await expect(app.page.getByText('PIN changed')).toBeVisible();

  await lockAndEnterPin(app, '9876');
  await expect(app.getTab('More')).toBeVisible();
});

test('a wrong current PIN is reported on its field', async ({ app }) => {
  await pressRow(app, 'Change PIN');
  await app.getField('Current PIN').fill('0000');
  await app.getField('New PIN').fill('9876');
  await app.getButton('Save').click();

  await expect(app.page.getByRole('alert')).toHaveText('Wrong PIN');
});

test('the account password replaces a forgotten PIN', async ({ app, account }) => {
  await pressRow(app, 'Change PIN');
  await app.getButton('Forgot PIN?').click();
  await app.getField('Account password').fill(account.password);
  await app.getField('New PIN').fill('5555');
  await app.getButton('Save').click();
  await expect(app.page.getByText('PIN changed')).toBeVisible();

  await lockAndEnterPin(app, '5555');
  await expect(app.getTab('More')).toBeVisible();
});

test('this device stays signed in after a password change', async ({ app, secondApp, account }) => {
  await pressRow(app, 'Change password');
  await app.getField('Current password').fill(account.password);
  await app.getField('New password').fill('a-new-password');
  await app.getButton('Save').click();
  await expect(app.page.getByText('Password changed')).toBeVisible();

  await secondApp.openKiosk({ email: account.email, password: 'a-new-password' });
  await expect(app.page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('sign-out reports unsent entries, which are sent after the next sign-in', async ({ app, account }) => {
  await app.setOffline(true);
  await getSwitch(app, 'Notify on arrival').click();
  await pressRow(app, 'Sign out');
  await app.page
    .getByRole('dialog', { name: '1 entry has not been sent' })
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(app.getButton('Sign in')).toBeVisible();

  await app.setOffline(false);
  await app.submitSignIn(account);
  await pollSchool(account).toMatchObject({ notifyArrive: false });
});
