import { DAY_MS } from '../src/utils/dates';
import type { App } from './support/app';
import { createAddress, expect, test } from './support/fixtures';
import { getHistoryRows, getStatCard, openStudent, postEvent, postPoints } from './support/students';

/** Returns the distinct heights of the points graph's line, in drawing order. SVG's y axis points down. */
async function getLineHeights(app: App): Promise<number[]> {
  const line = app.page
    .getByRole('img', { name: /^Cumulative points/ })
    .locator('path')
    .last();
  const vertices = ((await line.getAttribute('d')) ?? '').matchAll(/,([\d.]+)/g);
  return [...new Set(Array.from(vertices, ([, y]) => -Number(y)))];
}

test('manual points raise the total and draw a step', async ({ app, account }) => {
  const student = await account.createStudent({ name: 'Test A' });
  await openStudent(app, account, 'Test A');
  await expect(app.page.getByRole('img', { name: 'No points yet' })).toBeVisible();

  await app.getButton('Add points').click();
  await app.getField('Amount').fill('5');
  await app.getField('Reason').fill('Kanji test');
  await app.getButton('Save').click();

  await expect(getStatCard(app, 'Points', 5)).toBeVisible();
  await expect(getHistoryRows(app, 'Kanji test')).toContainText('+5 pt');
  const [before = 0, after = 0, ...otherHeights] = await getLineHeights(app);
  expect(after).toBeGreaterThan(before);
  expect(otherHeights).toEqual([]);
  expect((await account.getStudent(student.id)).pointsTotal).toBe(5);
});

test('points are spent below zero with the quick choices', async ({ app, account }) => {
  await account.createStudent({ name: 'Test A' });
  await openStudent(app, account, 'Test A');

  await app.getButton('Add points').click();
  await app.getTab('Spend').click();
  await app.page.getByRole('checkbox', { name: '30', exact: true }).click();
  await app.page.getByRole('checkbox', { name: 'Traded for a prize' }).click();
  await app.getButton('Save').click();

  await expect(getStatCard(app, 'Points', -30)).toBeVisible();
  await expect(app.page.getByRole('img', { name: /^Cumulative points: -30 pt/ })).toBeVisible();
});

test('a points entry is corrected and then deleted', async ({ app, account }) => {
  await postPoints(account, await account.createStudent({ name: 'Test A' }), 50, 'Homework');
  await openStudent(app, account, 'Test A');

  await getHistoryRows(app, 'Homework').click();
  await app.getField('Amount').fill('5');
  await app.getButton('Save').click();
  await expect(getHistoryRows(app, 'Homework')).toContainText('+5 pt');
  await getHistoryRows(app, 'Homework').click();
  await app.getButton('Delete this entry').click();
  await app.getButton('Delete').click();

  await expect(getStatCard(app, 'Points', 0)).toBeVisible();
  await expect(app.page.getByText('No history yet')).toBeVisible();
});

test('a check-in on another device appears in the history with its mail status', async ({ app, account }) => {
  const student = await account.createStudent({ name: 'Test A' }, [createAddress()]);
  await postEvent(account, student, 'arrive', new Date(Date.now() - 3 * DAY_MS));
  await openStudent(app, account, 'Test A');
  await expect(getHistoryRows(app, 'Arrived')).toContainText('No check-out');

  await postEvent(account, student, 'arrive');

  await expect(getHistoryRows(app, 'Arrived')).toContainText(['Mail sent', 'Mail sent']);
  await expect(getStatCard(app, 'Points', 2)).toBeVisible();
});

test('scrolling loads the next page of the history', async ({ app, account }) => {
  const student = await account.createStudent({ name: 'Test A' });
  await postPoints(account, student, 1, 'Oldest entry', new Date(Date.now() - DAY_MS));
  await Promise.all(Array.from({ length: 55 }, () => postPoints(account, student, 1, 'Homework')));
  await openStudent(app, account, 'Test A');
  await getStatCard(app, 'Points', 56).hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(getHistoryRows(app, 'Oldest entry')).toBeVisible({ timeout: 500 });
  }).toPass();
});
