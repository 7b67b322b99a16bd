import { createAddress, expect, test } from './support/fixtures';
import { confirmTap, getSchoolTime, getTile, withPausedClock } from './support/kiosk';
import { postEvent } from './support/students';

test('a confirmed tap marks the student in, awards a point and mails the guardian', async ({
  app,
  account,
  sink,
}) => {
  const address = createAddress();
  const { id } = await account.createStudent({ name: 'Test A' }, [address]);
  await app.openKiosk(account);

  await confirmTap(app, 'Test A', 'arrive');

  await expect(getTile(app, 'Test A')).toContainText(/In \d\d:\d\d/);
  const [mail] = await sink.waitForMails(address);
  expect(mail?.body).toContain('Test A');
  expect(await account.getStudent(id)).toMatchObject({
    presence: 'in',
    lastEventType: 'arrive',
    pointsTotal: 1,
  });
  await expect.poll(() => account.get('/messages/status')).toMatchObject({ queuedCount: 0, failedCount: 0 });
});

test('a second tap within 2 minutes says "Already recorded" and adds no event', async ({ app, account }) => {
  const { id } = await account.createStudent({ name: 'Test A' });
  await app.openKiosk(account);
  await confirmTap(app, 'Test A', 'arrive');

  await withPausedClock(app, async () => {
    await getTile(app, 'Test A').click();
    await expect(app.page.getByText('Already recorded')).toBeVisible();
  });

  await expect.poll(() => account.list(`/events?studentId=${id}`)).toHaveLength(1);
});

test('a check-in appears on a second device', async ({ app, secondApp, account }) => {
  await account.createStudent({ name: 'Test A' });
  await app.openKiosk(account);
  await secondApp.openKiosk(account);
  await expect(getTile(secondApp, 'Test A')).toContainText('Out');

  await confirmTap(app, 'Test A', 'arrive');

  await expect(getTile(secondApp, 'Test A')).toContainText('In');
});

test('two days after an arrival with no check-out, a tap is an arrival', async ({ app, account }) => {
  const student = await account.createStudent({ name: 'Test A' });
  await postEvent(account, student, 'arrive', new Date(getSchoolTime(-2, '17:00')));
  await app.openKiosk(account);

  await confirmTap(app, 'Test A', 'arrive');

  await expect.poll(() => account.list('/events')).toMatchObject([{ type: 'arrive' }, { type: 'arrive' }]);
});

for (const [time, expectedType] of [
  ['00:10', 'leave'],
  ['04:10', 'arrive'],
] as const) {
  test(`offline since an arrival at 21:00, a tap at ${time} is "${expectedType}"`, async ({
    app,
    account,
  }) => {
    await account.createStudent({ name: 'Test A' });
    await app.page.clock.install({ time: getSchoolTime(-2, '21:00') });
    await app.openKiosk(account);
    await expect(getTile(app, 'Test A')).toBeVisible();
    await app.setOffline(true);
    await confirmTap(app, 'Test A', 'arrive');

    await app.page.clock.setSystemTime(getSchoolTime(-1, time));

    await confirmTap(app, 'Test A', expectedType);
  });
}

test.describe('on a device set to UTC', () => {
  test.use({ timezoneId: 'UTC' });

  test("the tile and the mail show the tap in the school's time zone", async ({ app, account, sink }) => {
    const address = createAddress();
    await account.createStudent({ name: 'Test A' }, [address]);
    await app.openKiosk(account);
    await expect(getTile(app, 'Test A')).toBeVisible();
    await app.setOffline(true);
    await app.page.clock.install({ time: getSchoolTime(-1, '08:30') });

    await confirmTap(app, 'Test A', 'arrive');
    await expect(getTile(app, 'Test A')).toContainText('In 08:30');

    await app.setOffline(false);
    expect((await sink.waitForMails(address))[0]?.body).toMatch(/\b0?8:30/);
  });
});

test('a device whose clock is wrong shows a banner', async ({ app, account }) => {
  await app.page.clock.install({ time: Date.now() - 10 * 60_000 });
  await app.openKiosk(account);
  await expect(app.page.getByText(app.t('sync:clockSkew'))).toBeVisible();
});

test('a bounced mail shows as a count while locked, and as an alert after unlocking', async ({
  app,
  account,
  sink,
}) => {
  const address = createAddress();
  await sink.setMode(address, 'unknown_recipient');
  await account.createStudent({ name: 'Test A' }, [address]);
  await app.openKiosk(account);
  const alert = app.page.getByText('1 email did not reach its address').filter({ visible: true });

  await confirmTap(app, 'Test A', 'arrive');

  await expect(app.page.getByText('For staff: 1 message needs attention')).toBeVisible();
  await expect(alert).toBeHidden();
  await app.unlock();
  await expect(alert).toBeVisible();
});

test('a mail alert leads to the outbox', async ({ app, account, sink }) => {
  const address = createAddress();
  await sink.setMode(address, 'unknown_recipient');
  await postEvent(account, await account.createStudent({ name: 'Test A' }, [address]), 'arrive');
  await app.openStaffTab(account, 'More');

  await app.getButton('View').click();

  await expect(app.getTab('Outbox')).toHaveAttribute('aria-selected', 'true');
});
