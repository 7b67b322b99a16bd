import type { EventResponse, MessageResponse } from '../src/services/api/schema';
import type { App } from './support/app';
import { createAddress, expect, test } from './support/fixtures';
import { getHistoryRows, getStatCard, openStudent, postEvent } from './support/students';

const PAST_ARRIVAL = new Date('2024-04-08T16:30:00+09:00');

async function deleteArrival(app: App): Promise<void> {
  await getHistoryRows(app, 'Arrived').click();
  await app.getButton('Delete this record').click();
  await app.getButton('Delete').click();
}

test('staff record an arrival for a chosen time, with mail', async ({ app, account, sink }) => {
  const email = createAddress();
  await account.createStudent({ name: 'Test A' }, [email]);
  await openStudent(app, account, 'Test A');

  await app.getButton('Record attendance').click();
  await app.getField('When date').fill('2024-04-08');
  await app.getField('When time').fill('16:30');
  await app.getButton('Save').click();

  await expect(getHistoryRows(app, 'Arrived')).toContainText('Recorded by staff');
  await expect(getStatCard(app, 'Points', 1)).toBeVisible();
  expect((await sink.waitForMails(email))[0]?.body).toContain('16:30');
});

test('a missing departure is added without mail', async ({ app, account }) => {
  const student = await account.createStudent({ name: 'Test A' }, [createAddress()]);
  await postEvent(account, student, 'arrive', PAST_ARRIVAL);
  await openStudent(app, account, 'Test A');

  await getHistoryRows(app, 'Arrived').click();
  await app.getButton('Add departure').click();
  await app.getField('When time').fill('18:02');
  await app.getButton('Save').click();

  await expect(getHistoryRows(app, 'Left')).toContainText('Stayed 1 h 32 min');
  await expect(getHistoryRows(app, 'Arrived')).not.toContainText('No check-out');
  expect(await account.list<MessageResponse>('/messages')).toMatchObject([{ kind: 'arrival' }]);
});

test("an event's time is changed", async ({ app, account }) => {
  await postEvent(account, await account.createStudent({ name: 'Test A' }), 'arrive', PAST_ARRIVAL);
  await openStudent(app, account, 'Test A');

  await getHistoryRows(app, 'Arrived').click();
  await app.getField('When time').fill('15:05');
  await app.getButton('Save').click();

  await expect(getHistoryRows(app, 'Arrived')).toContainText('15:05');
  expect(await account.list<EventResponse>('/events')).toMatchObject([{ at: '2024-04-08T06:05:00Z' }]);
});

test('deleting a mailed arrival reverts it and sends a correction', async ({ app, account, sink }) => {
  const email = createAddress();
  const student = await account.createStudent({ name: 'Test A' }, [email]);
  await postEvent(account, student, 'arrive');
  await sink.waitForMails(email);
  await openStudent(app, account, 'Test A');

  await deleteArrival(app);
  await app.getButton('Send correction').click();

  await expect(app.page.getByText('No history yet')).toBeVisible();
  expect((await sink.waitForMails(email, 2))[1]?.subject).toContain('訂正');
  expect(await account.getStudent(student.id)).toMatchObject({ presence: 'out', pointsTotal: 0 });
});

test('deleting an arrival without mail offers no correction', async ({ app, account }) => {
  await postEvent(account, await account.createStudent({ name: 'Test A' }), 'arrive');
  await openStudent(app, account, 'Test A');

  await deleteArrival(app);

  await expect(app.page.getByText('Record deleted', { exact: true })).toBeVisible();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('an offline deletion sends its correction after reconnecting', async ({ app, account, sink }) => {
  const email = createAddress();
  await postEvent(account, await account.createStudent({ name: 'Test A' }, [email]), 'arrive');
  await openStudent(app, account, 'Test A');
  await expect(getHistoryRows(app, 'Arrived')).toContainText('Mail sent');

  await app.setOffline(true);
  await deleteArrival(app);
  await app.getButton('Send correction').click();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.setOffline(false);

  expect((await sink.waitForMails(email, 2))[1]?.subject).toContain('訂正');
  await expect(app.page.getByText('No history yet')).toBeVisible();
});
