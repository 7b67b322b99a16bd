import { viewports } from './support/config';
import { createOngoingItem, getPanel, openSignage } from './support/feeds';
import { expect, test } from './support/fixtures';
import { confirmTap } from './support/kiosk';

test.use({ viewport: viewports.tablet });

test('without an address, Signage shows the clock and schedule and asks for it', async ({ app, account }) => {
  await createOngoingItem(account, 'Winter course', 'Call the Sato family');
  await openSignage(app, account);

  await expect(app.page.getByRole('timer')).toHaveText(/^\d\d:\d\d$/);
  await expect(getPanel(app, "Today's schedule")).toContainText('Winter course');
  await expect(getPanel(app, "Tomorrow's schedule")).toContainText('Winter course');
  await expect(getPanel(app, "Today's weather")).toContainText('Set school address');
  await expect(app.page.getByText('Call the Sato family')).toHaveCount(0);
});

test('changes to the address and the schedule appear without a touch', async ({ app, account }) => {
  await openSignage(app, account);
  await expect(getPanel(app, "Today's schedule")).toContainText('Nothing scheduled');

  await account.send('PATCH', '/school', { prefecture: '大阪府' });
  await createOngoingItem(account, 'Mock exam');

  await expect(getPanel(app, 'Today in Osaka')).toContainText(/High\d+°CLow\d+°C.*Chance of rain\d+%/);
  await expect(getPanel(app, "Today's schedule")).toContainText('Mock exam');
});

test('Signage survives a restart and a wrong PIN, and exits with the right PIN', async ({ app, account }) => {
  await openSignage(app, account);
  await expect(app.getButton('Check in')).toBeVisible();
  await app.restart();

  await app.getButton('Exit Signage').click();
  await app.enterPin('9999');
  await expect(app.page.getByText(/Wrong PIN/)).toBeVisible();
  await expect(app.getTab('More')).toHaveCount(0);

  await app.enterPin();
  await expect(app.getTab('More')).toBeVisible();
});

test('"Check in" records an arrival and returns to Signage', async ({ app, account }) => {
  const student = await account.createStudent({ name: 'Test A' });
  await openSignage(app, account);

  await app.getButton('Check in').click();
  await confirmTap(app, 'Test A', 'arrive');

  await expect(app.getButton('Exit Signage')).toBeVisible();
  await expect.poll(async () => (await account.getStudent(student.id)).presence).toBe('in');
});

test('restarted offline, Signage shows its caches with their age', async ({ app, account }) => {
  await account.send('PATCH', '/school', { prefecture: '東京都' });
  await createOngoingItem(account, 'Winter course');
  await openSignage(app, account);
  const expectContent = async () => {
    await expect(getPanel(app, 'Today in Tokyo')).toContainText('Chance of rain');
    await expect(getPanel(app, "Today's schedule")).toContainText('Winter course');
    await expect(getPanel(app, 'Education news')).toContainText('大学入学共通テスト');
  };
  await expectContent();

  await app.setOffline(true);
  await app.restart();

  await expect(app.page.getByText(/^Updated \d+ minutes? ago$/)).toHaveCount(2);
  await expectContent();
});
