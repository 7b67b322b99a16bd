import type { Today } from '../src/services/api/schema';
import { HOUR_MS } from '../src/utils/dates';
import { createAddress, expect, test } from './support/fixtures';
import { createExpectedDays, getAfternoonTimeZone, openToday } from './support/frontDesk';
import { createItem } from './support/schedule';
import { postEvent } from './support/students';

const timeZone = getAfternoonTimeZone();

test.beforeEach(({ account }) => account.send('PATCH', '/school', { timeZone }));

test('Today shows who is in, has left, is expected, and did not check out yesterday', async ({
  app,
  page,
  account,
}) => {
  const present = await account.createStudent({ name: 'Aoki' });
  const departed = await account.createStudent({ name: 'Baba' });
  const withoutCheckOut = await account.createStudent({ name: 'Chiba' });
  await account.createStudent({ name: 'Doi', expectedDays: createExpectedDays(timeZone, 90) });
  await postEvent(account, present, 'arrive');
  await postEvent(account, departed, 'arrive', new Date(Date.now() - HOUR_MS));
  await postEvent(account, departed, 'leave');
  await postEvent(account, withoutCheckOut, 'arrive', new Date(Date.now() - 24 * HOUR_MS));

  await openToday(app, account);

  await expect(page.getByRole('button', { name: /Aoki.*Since \d\d:\d\d/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Baba.*\d\d:\d\d – \d\d:\d\d/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Doi.*Due \d\d:\d\d/ })).toBeVisible();
  await expect(page.getByText('No check-out yesterday (1)')).toBeVisible();
  await expect(page.getByText(/Last kiosk contact: \d\d:\d\d/)).toBeVisible();
});

test('an arrival on another device moves the student without a refresh', async ({ app, page, account }) => {
  const student = await account.createStudent({
    name: 'Aoki',
    expectedDays: createExpectedDays(timeZone, 30),
  });
  await openToday(app, account);
  await expect(page.getByText('Not arrived (1)')).toBeVisible();

  await postEvent(account, student, 'arrive');

  await expect(page.getByText('Here now (1)')).toBeVisible();
  await expect(page.getByText('Not arrived (0)')).toBeVisible();
});

test('the roll call works after an offline restart', async ({ app, page, account }) => {
  for (const name of ['Aoki', 'Baba'])
    await postEvent(account, await account.createStudent({ name }), 'arrive');
  await account.createStudent({ name: 'Chiba' });
  await openToday(app, account);
  await expect(page.getByText('Here now (2)')).toBeVisible();
  await app.setOffline(true);
  await app.restart();
  await app.unlock();
  await app.getTab('Today').click();

  await app.getButton('Roll call').click();
  await page.getByRole('checkbox', { name: 'Aoki' }).click();

  await expect(page.getByText('1 of 2 accounted for')).toBeVisible();
});

test("a late student's guardians are mailed only by a tap", async ({ app, page, account, sink }) => {
  const address = createAddress();
  await account.createStudent({ name: 'Aoki', expectedDays: createExpectedDays(timeZone, -20) }, [address]);
  await openToday(app, account);
  await expect(page.getByText(/Late, due/)).toBeVisible();
  expect(await sink.getMails(address)).toEqual([]);

  await app.getButton('Mail guardians of Aoki').click();

  expect(await sink.waitForMails(address)).toMatchObject([
    { subject: expect.stringContaining('Aokiさんの入室をまだ確認できていません') },
  ]);
  await expect(page.getByText(/Mailed at \d\d:\d\d/)).toBeVisible();
});

test('the operator is alerted to a late student by mail and by a banner that leads to Today', async ({
  app,
  page,
  account,
  sink,
}) => {
  await account.createStudent({ name: 'Aoki', expectedDays: createExpectedDays(timeZone, -20) });

  await app.openStaffTab(account, 'More');

  // The server looks for late students every 30 seconds.
  const alert = page.getByRole('status').getByText('1 student has not arrived on time');
  await expect(alert).toBeVisible({ timeout: 45_000 });
  await app.getButton('View').click();
  await expect(page.getByText(/Late, due/)).toBeVisible();
  expect(await sink.waitForMails(account.email)).toMatchObject([{ body: expect.stringContaining('Aoki') }]);
});

test('marking a student absent takes them off the expected list, and can be undone', async ({
  app,
  page,
  account,
}) => {
  await account.createStudent({ name: 'Aoki', expectedDays: createExpectedDays(timeZone, 30) });
  await openToday(app, account);

  await page.getByRole('button', { name: /Aoki.*Due/ }).click();
  await app.getButton('Absent today').click();
  await expect(page.getByText('Not arrived (0)')).toBeVisible();
  await page.getByRole('button', { name: /Aoki.*Absent/ }).click();
  await app.getButton('Undo absence').click();

  await expect(page.getByText('Not arrived (1)')).toBeVisible();
});

test('nobody is expected on a closed day', async ({ app, page, account }) => {
  await account.createStudent({ name: 'Aoki', expectedDays: createExpectedDays(timeZone, 30) });
  const { date } = await account.get<Today>('/today');
  await createItem(account, date, { allDay: true, closed: true });

  await openToday(app, account);

  await expect(page.getByText('The school is closed today')).toBeVisible();
  await expect(page.getByText('Not arrived (0)')).toBeVisible();
});

test('a departure can be recorded from Today', async ({ app, page, account }) => {
  await postEvent(
    account,
    await account.createStudent({ name: 'Aoki' }),
    'arrive',
    new Date(Date.now() - HOUR_MS),
  );
  await openToday(app, account);

  await page.getByRole('button', { name: /Aoki.*Since/ }).click();
  await app.getButton('Record departure').click();
  await app.getButton('Save').click();

  await expect(page.getByText('Left (1)')).toBeVisible();
});

test('a wrong arrival can be deleted from Today', async ({ app, page, account }) => {
  await postEvent(account, await account.createStudent({ name: 'Aoki' }), 'arrive');
  await openToday(app, account);
  await expect(page.getByText('Not arrived (0)')).toBeVisible();

  await page.getByRole('button', { name: /Aoki.*Since/ }).click();
  await app.getButton('Correct the arrival').click();
  await app.getButton('Delete this record').click();
  await app.getButton('Delete').click();

  await expect(page.getByText('Here now (0)')).toBeVisible();
  expect(await account.list('/events')).toEqual([]);
});

test('Today leads to the expected days while no student has any', async ({ app, page, account }) => {
  await account.createStudent({ name: 'Aoki Hina' });
  await openToday(app, account);

  await app.getButton('Set days').click();

  await expect(page.getByRole('heading', { name: 'Set expected days' })).toBeVisible();
});
