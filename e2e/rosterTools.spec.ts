import { randomUUID } from 'node:crypto';

import type { StudentResponse } from '../src/services/api/schema';
import { readSharedFile } from './support/data';
import { expect, getApiUrl, test } from './support/fixtures';
import { getAfternoonTimeZone, openRosterTool } from './support/frontDesk';
import { postEvent } from './support/students';

test('expected days can be set for a whole grade', async ({ app, page, account }) => {
  const classmates = [
    await account.createStudent({ name: 'Aoki', grade: '小5' }),
    await account.createStudent({ name: 'Baba', grade: '小5' }),
  ];
  const other = await account.createStudent({ name: 'Chiba', grade: '中1' });
  await app.openStaffTab(account, 'Students');
  await openRosterTool(app, 'expectedDays');

  await page.getByRole('checkbox', { name: 'Tue' }).click();
  await page.getByRole('checkbox', { name: '小5', exact: true }).click();
  await app.getButton('Apply').click();

  await expect(page.getByText('Saved the days of 2 students')).toBeVisible();
  for (const { id } of classmates)
    expect((await account.getStudent(id)).expectedDays).toEqual([{ weekday: 2, startTime: '17:00' }]);
  expect((await account.getStudent(other.id)).expectedDays).toEqual([]);
});

test("the monthly report holds a student's times", async ({ app, account }) => {
  await account.send('PATCH', '/school', { timeZone: getAfternoonTimeZone() });
  await postEvent(account, await account.createStudent({ name: 'Aoki' }), 'arrive');
  await app.openStaffTab(account, 'Students');
  await openRosterTool(app, 'report');

  const csv = await readSharedFile(app, app.getButton('Export'));

  expect(csv).toMatch(/Aoki.*\d\d:\d\d/);
});

test('a new school year promotes, graduates, withdraws, and asks about unknown grades', async ({
  app,
  page,
  account,
}) => {
  const grades = { Aoki: '小6', Baba: '中3', Chiba: '高3', Doi: '上級', Endo: '小6' };
  for (const [name, grade] of Object.entries(grades)) await account.createStudent({ name, grade });
  await app.openStaffTab(account, 'Students');
  await openRosterTool(app, 'promotion');
  await expect(app.getButton('Apply')).toBeDisabled();

  await app.getButton('Outcome for 上級').click();
  await page.getByRole('radio', { name: 'Move up' }).click();
  await app.getField('New grade').fill('特級');
  await page.getByRole('button', { name: 'Withdrawing students' }).click();
  await page.getByRole('checkbox', { name: 'Endo' }).click();
  await app.getButton('Done').click();
  await app.getButton('Apply').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByText('Grades moved up')).toBeVisible();
  const students = await account.list<StudentResponse>('/students');
  expect(Object.fromEntries(students.map(({ name, grade, active }) => [name, [grade, active]]))).toEqual({
    Aoki: ['中1', true],
    Baba: ['高1', true],
    Chiba: ['高3', false],
    Doi: ['特級', true],
    Endo: ['小6', false],
  });
});

test('a promotion whose response is lost is resent and promotes once', async ({ app, page, account }) => {
  const student = await account.createStudent({ name: 'Aoki', grade: '小5' });
  await app.openStaffTab(account, 'Students');
  await openRosterTool(app, 'promotion');
  await app.dropNextResponse('/promotions');
  const resend = page.waitForResponse(`${getApiUrl()}/promotions`);

  await app.getButton('Apply').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Apply' }).click();
  await resend;

  expect((await account.getStudent(student.id)).grade).toBe('小6');
});

test('a recent promotion is pointed out before another', async ({ app, page, account }) => {
  await account.createStudent({ name: 'Aoki', grade: '小5' });
  await account.send('POST', '/promotions', { id: randomUUID() });
  await app.openStaffTab(account, 'Students');

  await openRosterTool(app, 'promotion');

  await expect(page.getByText('Grades were already moved up on')).toBeVisible();
});
