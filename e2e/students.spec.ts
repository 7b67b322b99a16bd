import type { StudentResponse } from '../src/services/api/schema';
import { DAY_MS } from '../src/utils/dates';
import { viewports } from './support/config';
import { createAddress, expect, test } from './support/fixtures';
import { chooseRosterOption, getStudentRow, openStudent, postEvent, postPoints } from './support/students';

test('a student is added with a guardian', async ({ app, account }) => {
  const email = createAddress();
  await app.openStaffTab(account, 'Students');

  await app.getButton('Add a student').click();
  await app.getField('Name').fill('青木 陽菜');
  await app.getField('Reading').fill('あおき ひな');
  await app.getField('Grade').fill('小5');
  await app.getButton('Add a guardian').click();
  await app.getField('Email').fill(email);
  await app.page.getByRole('checkbox', { name: 'Self' }).click();
  await app.getButton('Save').click();

  await expect(getStudentRow(app, '青木 陽菜')).toContainText('小5');
  expect(await account.list('/students')).toMatchObject([
    { reading: 'あおき ひな', studentNo: null, guardians: [{ email, relation: 'self', notify: true }] },
  ]);
});

test('a student number that is taken is shown on its field and keeps the form', async ({ app, account }) => {
  await account.createStudent({ name: 'Test A', studentNo: '12' });
  await app.openStaffTab(account, 'Students');

  await app.getButton('Add a student').click();
  await app.getField('Name').fill('Test B');
  await app.getField('Student number').fill('１２');
  await app.getButton('Save').click();

  await expect(app.page.getByRole('alert')).toHaveText(app.t('errors:student_no_taken'));
  await expect(app.getField('Name')).toHaveValue('Test B');
});

test('an edit keeps a field that another device changed meanwhile', async ({ app, account }) => {
  const student = await account.createStudent({ name: 'Test A', grade: '小5' });
  await openStudent(app, account, 'Test A');
  await app.getButton('Edit student').click();
  await app.getField('Notes').fill('Picked up by her brother');

  await account.send('PATCH', `/students/${student.id}`, { grade: '小6' });
  await app.getButton('Save').click();

  await expect(app.page.getByLabel('Notes: Picked up by her brother')).toBeVisible();
  await expect
    .poll(() => account.getStudent(student.id))
    .toMatchObject({ grade: '小6', notes: 'Picked up by her brother' });
});

test('leaving the editor with changes asks first', async ({ app, account }) => {
  await app.openStaffTab(account, 'Students');
  await app.getButton('Add a student').click();
  await app.getField('Name').fill('Test A');

  await app.getButton('Back').click();
  await app.getButton('Keep editing').click();

  await expect(app.getField('Name')).toHaveValue('Test A');
});

test('a student is deleted after a confirmation', async ({ app, account }) => {
  await account.createStudent({ name: 'Test A' });
  await openStudent(app, account, 'Test A');

  await app.getButton('Edit student').click();
  await app.getButton('Delete this student').click();
  await app.getButton('Delete').click();

  await expect(app.page.getByRole('heading', { name: 'No students yet' })).toBeVisible();
  expect(await account.list('/students')).toEqual([]);
});

test('an offline edit shows at once and is saved after reconnecting', async ({ app, account }) => {
  const student = await account.createStudent({ name: 'Test A' });
  await openStudent(app, account, 'Test A');
  await app.getButton('Edit student').click();

  await app.setOffline(true);
  await app.getField('Name').fill('Test B');
  await app.getButton('Save').click();

  await expect(app.page.getByRole('heading', { name: 'Test B' })).toBeVisible();
  expect((await account.getStudent(student.id)).name).toBe('Test A');
  await app.setOffline(false);
  await expect.poll(async () => (await account.getStudent(student.id)).name).toBe('Test B');
});

test('a test mail that bounces marks the guardian until the address is corrected', async ({
  app,
  account,
  sink,
}) => {
  const email = createAddress();
  await sink.setMode(email, 'unknown_recipient');
  await account.createStudent({ name: 'Test A' }, [email]);
  await openStudent(app, account, 'Test A');
  await app.getButton('Edit student').click();

  await app.getButton('Send test mail').click();
  await expect(app.page.getByText("Mail to this address didn't arrive")).toBeVisible();
  await app.getButton('Back').click();
  await app.getButton('Fix address').click();
  await app.getField('Email').fill(createAddress());
  await app.getButton('Save').click();

  await expect(app.getButton('Send praise')).toBeVisible();
  await expect(app.getButton('Fix address')).toBeHidden();
});

test('expected days are saved with their start times', async ({ app, account }) => {
  const student = await account.createStudent({ name: 'Test A' });
  await openStudent(app, account, 'Test A');
  await app.getButton('Edit student').click();

  await app.page.getByRole('checkbox', { name: 'Thu' }).click();
  await app.page.getByRole('checkbox', { name: 'Mon' }).click();
  await app.getField('Thu start time').fill('18:30');
  await app.getButton('Save').click();

  await expect(app.page.getByLabel(/^Expected days: Mon 17:00.+Thu 18:30$/)).toBeVisible();
  await expect
    .poll(async () => (await account.getStudent(student.id)).expectedDays)
    .toEqual([
      { weekday: 1, startTime: '17:00' },
      { weekday: 4, startTime: '18:30' },
    ]);
});

test('the list is searched in half-width katakana and sorted by points', async ({ app, account }) => {
  const students: StudentResponse[] = [];
  for (const [name, reading] of [
    ['青木 陽菜', 'あおき ひな'],
    ['青木 蓮', 'あおき れん'],
    ['上田 湊', 'うえだ みなと'],
  ] as const) {
    students.push(await account.createStudent({ name, reading }));
  }
  await Promise.all(students.map((student, index) => postPoints(account, student, index + 1, 'Homework')));
  await app.openStaffTab(account, 'Students');

  await app.page.getByRole('searchbox').fill('ｱｵ ｷ');
  await chooseRosterOption(app, 'sort', 'points');

  await expect(getStudentRow(app, '(青木|上田)')).toHaveText([/青木 蓮/, /青木 陽菜/]);
});

test('the list shows the students whose attendance has declined', async ({ app, account }) => {
  const declining = await account.createStudent({ name: 'Test A' });
  const regular = await account.createStudent({ name: 'Test B' });
  for (let daysAgo = 2; daysAgo < 84; daysAgo += 4) {
    const at = new Date(Date.now() - daysAgo * DAY_MS);
    await postEvent(account, regular, 'arrive', at);
    if (daysAgo > 16) await postEvent(account, declining, 'arrive', at);
  }
  await app.openStaffTab(account, 'Students');

  await chooseRosterOption(app, 'filter', 'declining');

  await expect(getStudentRow(app, 'Test')).toHaveText([/Test A.*0 days in 2 weeks/]);
});

test.describe('on a tablet', () => {
  test.use({ viewport: viewports.tablet });

  test('a new student opens beside the list', async ({ app, account }) => {
    await account.createStudent({ name: 'Test A' });
    await app.openStaffTab(account, 'Students');

    await app.getButton('Add a student').click();
    await app.getField('Name').fill('Test B');
    await app.getButton('Save').click();

    await expect(app.page.getByRole('heading', { name: 'Test B' })).toBeVisible();
    await expect(getStudentRow(app, 'Test A')).toBeVisible();
  });
});
