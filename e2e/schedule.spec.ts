import { getMonthStart, getWeekRange, listDates, shiftByDays } from '../src/utils/calendarDates';
import { formatDateKey } from '../src/utils/dates';
import { viewports } from './support/config';
import { chooseFile, readSharedFile, submitReset } from './support/data';
import { expect, PIN, test } from './support/fixtures';
import { createItem, fillTime, getItemButtons, getSchoolDate, listItems, openView } from './support/schedule';

test('an item whose end is before its start is blocked until the end is corrected', async ({
  app,
  account,
}) => {
  const date = getSchoolDate(2);
  await app.openStaffTab(account, 'Schedule');
  await app.getButton('Add item').click();
  await app.getField('Title').fill('Mock exam');
  await fillTime(app, 'start', date, '13:00');
  await fillTime(app, 'end', date, '12:00');
  await app.getButton('Save').click();
  await expect(app.page.getByRole('alert')).toHaveText('End must be at or after start');
  expect(await listItems(account)).toEqual([]);

  await fillTime(app, 'end', date, '15:00');
  await app.getButton('Save').click();
  await openView(app, 'upcoming');
  await expect(getItemButtons(app, 'Mock exam')).toHaveAccessibleName(/13:00 – 15:00$/);
});

test('ten items come back the same after export, reset and import', async ({ app, account }) => {
  const date = getSchoolDate(2);
  await createItem(account, date, { title: '中2 数学', category: '授業', repeatUntil: getSchoolDate(37) });
  await createItem(account, date, { title: '=SUM(1, "2")', notes: '持ち物：\nノート' });
  await createItem(account, date, { title: 'Camp', allDay: true, end: getSchoolDate(4), closed: true });
  await createItem(account, date, { title: 'Overnight', end: `${getSchoolDate(3)}T01:00` });
  await createItem(account, date, { title: 'Deadline', end: `${date}T17:00` });
  const listContents = async () =>
    (await listItems(account)).map((item) => ({ ...item, id: null, seriesId: item.seriesId !== null }));
  const expectedContents = await listContents();
  expect(expectedContents).toHaveLength(10);
  await app.openStaffTab(account, 'Schedule');
  const csvText = await readSharedFile(app, app.getButton('Export CSV'));

  await app.openTab('More');
  await app.page.getByText(app.t('more:data.title'), { exact: true }).click();
  await app.getButton('Reset schedule').click();
  await submitReset(app, 'RESET', PIN);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.getButton('Back').click();
  await app.openTab('Schedule');
  await openView(app, 'upcoming');
  await expect(app.page.getByText('Nothing in the next 90 days')).toBeVisible();

  await app.getButton('Import CSV').click();
  await chooseFile(app, csvText);
  await app.getButton('Import 10 rows').click();
  await app.getButton('Done').click();

  await expect(getItemButtons(app, 'Camp')).toBeVisible();
  expect(await listContents()).toEqual(expectedContents);
});

test('a weekly series is edited and deleted by occurrence and from an occurrence on', async ({
  app,
  account,
}) => {
  const listLessons = async () =>
    (await listItems(account)).map((item) => `${item.title} ${item.start.slice(11, 16)}`);
  await app.openStaffTab(account, 'Schedule');
  await openView(app, 'upcoming');
  await app.getButton('Add item').click();
  await app.getField('Title').fill('Maths');
  await fillTime(app, 'start', getSchoolDate(2), '17:00');
  await app.page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await app.getField('Repeat until').fill(getSchoolDate(30));
  await expect(app.page.getByText('5 times')).toBeVisible();
  await app.getButton('Save').click();
  await expect(getItemButtons(app, 'Maths')).toHaveCount(5);

  await getItemButtons(app, 'Maths').nth(2).click();
  await app.getField('Start time').fill('19:00');
  await app.getButton('Save').click();
  await app.getButton('This and following').click();
  await expect(getItemButtons(app, 'Maths').filter({ hasText: '19:00' })).toHaveCount(3);

  await getItemButtons(app, 'Maths').filter({ hasText: '17:00' }).first().click();
  await app.getField('Title').fill('Review');
  await app.getButton('Save').click();
  await app.getButton('This one').click();
  await expect(getItemButtons(app, 'Review')).toHaveCount(1);

  await getItemButtons(app, 'Maths').filter({ hasText: '19:00' }).nth(1).click();
  await app.getButton('Delete item').click();
  await app.getButton('This and following').click();
  await expect.poll(listLessons).toEqual(['Review 17:00', 'Maths 17:00', 'Maths 19:00']);
});

test('a template fills an empty title and is added after the typed notes', async ({ app, account }) => {
  await app.openStaffTab(account, 'Schedule');
  await app.getButton('Add item').click();
  await app.getField('Notes').fill('Room A');
  await app.getButton('Insert template').click();
  await app.page.getByRole('button', { name: /確認テスト/ }).click();
  await expect(app.getField('Title')).toHaveValue('確認テスト');
  await expect(app.getField('Notes')).toHaveValue(/^Room A\n範囲/);
});

test('offline edits are shown as waiting and are saved after reconnecting', async ({ app, account }) => {
  await createItem(account, getSchoolDate(2), { title: 'Cancelled' });
  await app.openStaffTab(account, 'Schedule');
  await openView(app, 'upcoming');
  await getItemButtons(app, 'Cancelled').click();
  await app.setOffline(true);
  await app.getButton('Delete item').click();
  await app.getButton('Delete').click();
  await app.getButton('Add item').click();
  await app.getField('Title').fill('Make-up');
  await fillTime(app, 'start', getSchoolDate(3), '17:00');
  await app.getButton('Save').click();
  await expect(getItemButtons(app, 'Make-up')).toHaveAccessibleName(/Waiting$/);
  await expect(getItemButtons(app, 'Cancelled')).toHaveCount(0);

  await app.setOffline(false);
  await expect(getItemButtons(app, 'Make-up')).toHaveAccessibleName(/18:00$/);
  expect(await listItems(account)).toMatchObject([{ title: 'Make-up' }]);
});

test('an item added on another device appears without a refresh', async ({ app, account }) => {
  await app.openStaffTab(account, 'Schedule');
  await openView(app, 'upcoming');
  await expect(app.page.getByText('Nothing in the next 90 days')).toBeVisible();
  await createItem(account, getSchoolDate(2), { title: 'Open day' });
  await expect(getItemButtons(app, 'Open day')).toBeVisible();
});

test('a swipe pages the hour view, and an empty hour opens the editor on that day', async ({
  app,
  account,
}) => {
  await app.openStaffTab(account, 'Schedule');
  await app.getButton('Next month').click();
  await openView(app, 'hour');
  const secondDay = shiftByDays(getMonthStart(getSchoolDate(), 1), 1);
  await app.page.mouse.move(320, 600);
  await app.page.mouse.down();
  await app.page.mouse.move(120, 600, { steps: 8 });
  await app.page.mouse.up();
  await expect(app.page.getByRole('heading', { name: formatDateKey(secondDay, 'en') })).toBeVisible();

  const hourLabel = await app.page.getByText('15:00', { exact: true }).boundingBox();
  await app.page.mouse.click(200, (hourLabel?.y ?? 0) + 30);
  await expect(app.getField('Start date')).toHaveValue(secondDay);
  await expect(app.getField('Start time')).toHaveValue('15:00');
});

test("the phone's week scrolls to the day that is chosen in its strip", async ({ app, account }) => {
  const { from, to } = getWeekRange(getSchoolDate(7));
  for (const date of listDates({ from, to })) await createItem(account, date, { title: date });
  await app.openStaffTab(account, 'Schedule');
  await openView(app, 'week');
  await app.getButton('Next week').click();
  for (const date of [to, from]) {
    await app.page.getByRole('button', { name: new RegExp(`^${formatDateKey(date, 'en')}, `) }).click();
    await expect(getItemButtons(app, date)).toBeInViewport();
  }
});

test.describe('on a tablet', () => {
  test.use({ viewport: viewports.tablet });

  test('items stay under their day, side by side, after a rotation', async ({ app, account }) => {
    await app.openStaffTab(account, 'Schedule');
    await openView(app, 'week');
    const saturday = shiftByDays(getWeekRange(getSchoolDate()).to, 7);
    await createItem(account, saturday, { title: 'Maths' });
    await createItem(account, saturday, { title: 'Science' });
    await app.getButton('Next week').click();
    const dayNumber = app.page.getByText(String(Number(saturday.slice(8))), { exact: true });

    for (const viewport of [viewports.tablet, { width: 820, height: 1180 }, viewports.tablet]) {
      await app.page.setViewportSize(viewport);
      await expect(async () => {
        const maths = await getItemButtons(app, 'Maths').boundingBox();
        const science = await getItemButtons(app, 'Science').boundingBox();
        const numberCentres = await dayNumber.evaluateAll((elements) =>
          elements.map((element) => element.getBoundingClientRect()).map(({ x, width }) => x + width / 2),
        );
        if (!maths || !science) throw new Error('A block has no bounding box.');
        expect(maths.x + maths.width).toBeCloseTo(science.x, 0);
        expect(viewport.width - (science.x + science.width)).toBeCloseTo(16, 0);
        expect(numberCentres.some((centre) => Math.abs(centre - science.x) < 3)).toBe(true);
      }).toPass({ timeout: 15_000 });
    }
  });
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("dates and times are the school's", async ({ app, account }) => {
      const date = getMonthStart(getSchoolDate(), 1);
      await createItem(account, date, { title: 'Early class', start: `${date}T00:30:00+09:00` });
      await app.openStaffTab(account, 'Schedule');
      await app.getButton('Next month').click();
      await app.getButton('Add item').click();
      await app.getField('Title').fill('Cleaning');
      await app.page.getByRole('switch', { name: 'All day' }).click();
      await app.getButton('Save').click();

      const dateText = formatDateKey(date, 'en');
      for (const view of ['month', 'hour'] as const) {
        await openView(app, view);
        await expect(
          app.page.getByRole('button', { name: new RegExp(`^${dateText}, .*2 items$`) }),
        ).toBeInViewport();
        await expect(app.getButton(`Cleaning, ${dateText}, All day`)).toBeVisible();
        await expect(app.getButton(`Early class, ${dateText}, 00:30 – 18:00`)).toBeVisible();
      }
    });
  });
}
