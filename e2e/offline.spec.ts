import type { EventPage, TokenResponse } from '../src/services/api/schema';
import { MINUTE_MS } from '../src/utils/dates';
import type { Account } from './support/api';
import type { App } from './support/app';
import { createAddress, expect, getApiUrl, test } from './support/fixtures';
import { confirmTap, getSchoolTime, getTile } from './support/kiosk';

async function openKioskAndGoOffline(app: App, account: Account) {
  await app.openKiosk(account);
  await expect(getTile(app, 'Test A')).toBeVisible();
  await app.setOffline(true);
}

test('an offline check-in waits on the device and is mailed after reconnecting', async ({
  app,
  account,
  sink,
}) => {
  const address = createAddress();
  const { id } = await account.createStudent({ name: 'Test A' }, [address]);
  await openKioskAndGoOffline(app, account);

  await confirmTap(app, 'Test A', 'arrive');
  await expect(app.page.getByText('Offline – 1 messages waiting')).toBeVisible();
  expect((await account.getStudent(id)).lastEventAt).toBeNull();

  await app.setOffline(false);
  await sink.waitForMails(address);
  await expect(app.page.getByText(/^Offline/)).toBeHidden();
});

test('offline taps survive a restart and a refused token, and arrive in order with their times', async ({
  app,
  account,
}) => {
  const { id } = await account.createStudent({ name: 'Test A' });
  await openKioskAndGoOffline(app, account);
  await app.restart();
  const arrivedAt = Date.parse(getSchoolTime(-1, '17:00'));
  const leftAt = Date.parse(getSchoolTime(-1, '19:00'));
  await app.page.clock.install({ time: arrivedAt });
  await confirmTap(app, 'Test A', 'arrive');
  await app.page.clock.setSystemTime(leftAt);
  await confirmTap(app, 'Test A', 'leave');
  await app.restart();
  await expect(app.page.getByText('Offline – 2 messages waiting')).toBeVisible();

  // A password change revokes the device's token, which gives the same 401 as an expiry.
  const password = 'a-new-password';
  const { accessToken } = await account.send<TokenResponse>('POST', '/auth/change-password', {
    currentPassword: account.password,
    newPassword: password,
  });
  await app.setOffline(false);
  await app.submitSignIn({ email: account.email, password });

  async function listEvents() {
    const response = await app.page.request.get(`${getApiUrl()}/events?studentId=${id}`, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    const { items } = (await response.json()) as EventPage;
    return items.map(({ type, at }) => [type, Math.floor(Date.parse(at) / MINUTE_MS) * MINUTE_MS]);
  }
  await expect.poll(listEvents).toEqual([
    ['leave', leftAt],
    ['arrive', arrivedAt],
  ]);
});

test('a tap whose response is lost is resent and recorded once', async ({ app, account, sink }) => {
  const address = createAddress();
  const { id } = await account.createStudent({ name: 'Test A' }, [address]);
  await app.openKiosk(account);
  await app.dropNextResponse('/events');
  const resend = app.page.waitForResponse(`${getApiUrl()}/events`);

  await confirmTap(app, 'Test A', 'arrive');

  expect((await resend).status()).toBe(200);
  await sink.waitForMails(address, 1);
  expect((await account.getStudent(id)).pointsTotal).toBe(1);
});

test('two offline tablets that record the same student make one event', async ({
  app,
  secondApp,
  account,
  sink,
}) => {
  const address = createAddress();
  const { id } = await account.createStudent({ name: 'Test A' }, [address]);
  const apps = [app, secondApp];
  for (const device of apps) await openKioskAndGoOffline(device, account);
  for (const device of apps) await confirmTap(device, 'Test A', 'arrive');

  const responses = apps.map(({ page }) => page.waitForResponse(`${getApiUrl()}/events`));
  await Promise.all(apps.map((device) => device.setOffline(false)));

  expect((await Promise.all(responses)).map((response) => response.status()).sort()).toEqual([201, 409]);
  await sink.waitForMails(address, 1);
  expect((await account.getStudent(id)).pointsTotal).toBe(1);
  for (const { page } of apps) await expect(page.getByText(/^Offline|^For staff/)).toBeHidden();
});

test('staff reassign a tap whose student was deleted meanwhile', async ({ app, account }) => {
  const deleted = await account.createStudent({ name: 'Test A' });
  const replacement = await account.createStudent({ name: 'Test B' });
  await openKioskAndGoOffline(app, account);
  await confirmTap(app, 'Test A', 'arrive');
  await account.send('DELETE', `/students/${deleted.id}`);
  await app.setOffline(false);
  await expect(app.page.getByText('For staff: 1 message needs attention')).toBeVisible();

  await app.unlock();
  await app.getButton('Review').click();
  await app.getButton('Reassign').click();
  await app.page.getByRole('radio', { name: 'Test B' }).click();
  await app.getButton('Record').click();

  await expect(app.page.getByText('Everything is sent')).toBeVisible();
  expect((await account.getStudent(replacement.id)).lastEventType).toBe('arrive');
});
