import type { StudentResponse } from '../../src/services/api/schema';
import { DAY_MS } from '../../src/utils/dates';
import { createAddress, expect, getApiUrl, test } from '../support/fixtures';
import {
  chooseRosterOption,
  getHistoryRows,
  getStudentRow,
  openStudent,
  postEvent,
  postPoints,
} from '../support/students';

test('roster, detail and editor', async ({ app, demoAccount, saveScreenshot }) => {
  const [student] = await demoAccount.list<StudentResponse>('/students');
  await app.openStaffTab(demoAccount, 'Students');
  const row = getStudentRow(app, student?.name ?? '');
  await expect(row).toBeVisible();
  if (!app.isTablet) await saveScreenshot('students-list');

  await row.click();
  const departure = getHistoryRows(app, app.t('studentDetail:history.leave')).first();
  await expect(departure).toBeAttached();
  await saveScreenshot('students-detail');

  await app.getButton(app.t('studentDetail:addPoints')).click();
  await app.page.getByRole('checkbox', { name: '5', exact: true }).click();
  await app.page.getByRole('checkbox', { name: app.t('studentDetail:points.awardReasons.test') }).click();
  await saveScreenshot('students-points');
  await app.page.getByRole('dialog').getByLabel(app.t('common:close')).click();
  await app.getButton(app.t('common:discard.confirm')).click();

  await departure.hover();
  await app.page.mouse.wheel(0, 400);
  await saveScreenshot('students-history');

  await app.getButton(app.t('studentDetail:edit')).click();
  await saveScreenshot('students-editor');
  await app.page.getByRole('group').first().scrollIntoViewIfNeeded();
  await saveScreenshot('students-editor-guardians');
  await app.getButton(app.t('studentEdit:remove.action')).scrollIntoViewIfNeeded();
  await saveScreenshot('students-editor-days');
  await app.getButton(app.t('studentEdit:remove.action')).click();
  await saveScreenshot('students-delete');
});

test('declining attendance', async ({ app, demoAccount, saveScreenshot }) => {
  await app.openStaffTab(demoAccount, 'Students');
  await chooseRosterOption(app, 'filter', 'declining');
  await saveScreenshot('students-declining');
});

test('corrections', async ({ app, account, sink, saveScreenshot }) => {
  const email = createAddress();
  const student = await account.createStudent({ name: '山田 花子', grade: '小5' }, [email]);
  await postEvent(account, student, 'arrive', new Date(Date.now() - 2 * DAY_MS));
  await sink.waitForMails(email);
  await openStudent(app, account, '山田 花子');

  await app.getButton(app.t('studentDetail:history.record')).click();
  await saveScreenshot('students-record-event');
  await app.getButton(app.t('common:save')).click();
  const arrivals = getHistoryRows(app, app.t('studentDetail:history.arrive'));
  await expect(arrivals).toHaveCount(2);
  const openArrival = arrivals.filter({ hasText: app.t('studentDetail:history.noCheckOut') });
  await expect(
    app.page.getByText(app.t('corrections:record.saved.arrive', { name: student.name })),
  ).toBeHidden();
  await openArrival.scrollIntoViewIfNeeded();
  await saveScreenshot('students-history-corrected');

  await openArrival.click();
  await saveScreenshot('students-correct-event');
  await app.getButton(app.t('corrections:remove.action')).click();
  await saveScreenshot('students-delete-event');
  await app.getButton(app.t('common:delete')).click();
  await expect(app.getButton(app.t('corrections:correctionMail.send'))).toBeVisible();
  await saveScreenshot('students-correction-mail');
});

test('first student', async ({ app, account, saveScreenshot }) => {
  await app.openStaffTab(account, 'Students');
  await expect(app.page.getByText(app.t('students:empty.title'))).toBeVisible();
  await saveScreenshot('students-empty');

  await app.getButton(app.t('students:add')).click();
  await app.getButton(app.t('common:save')).click();
  await expect(app.page.getByRole('alert')).toBeVisible();
  await saveScreenshot('students-editor-invalid');

  await app.getField(app.t('studentEdit:name')).fill('山田 花子');
  await app.getButton(app.t('common:save')).click();
  await getStudentRow(app, '山田 花子').click();
  await expect(app.page.getByRole('img', { name: app.t('studentDetail:pointsChart.empty') })).toBeVisible();
  await saveScreenshot('students-detail-empty');
});

test('long name, bounce and negative balance', async ({ app, account, sink, saveScreenshot }) => {
  const name = 'アレクサンドラ・クリスティーナ 勅使河原 フェルナンデス';
  const email = createAddress();
  await sink.setMode(email, 'unknown_recipient');
  const student = await account.createStudent({ name, grade: '中1', studentNo: '2027-0412' }, [email]);
  await account.createStudent({ name: '渡辺 翔', reading: 'わたなべ しょう', active: false });
  await postPoints(account, student, 400, '全国模試で一位', new Date(Date.now() - 500 * DAY_MS));
  await postPoints(account, student, -1000, '景品と交換', new Date(Date.now() - 200 * DAY_MS));
  await postEvent(account, student, 'arrive');
  await app.openStaffTab(account, 'Students');
  await expect(getStudentRow(app, name)).toContainText(app.t('students:bounced'));
  if (!app.isTablet) await saveScreenshot('students-list-markers');

  await app.page.getByRole('button', { name: `${app.t('students:filter.title')}:` }).click();
  await saveScreenshot('students-filter');
  await app.page.getByRole('dialog').getByLabel(app.t('common:close')).click();
  await app.page.getByRole('searchbox').fill('ぞ');
  await saveScreenshot('students-no-matches');
  await app.getButton(app.t('students:showAll')).click();

  await getStudentRow(app, name).click();
  await expect(getHistoryRows(app, '景品と交換')).toBeAttached();
  await saveScreenshot('students-detail-negative');
  await getHistoryRows(app, '景品と交換').click();
  await saveScreenshot('students-points-edit');
});

test('2,000 point entries, also at the narrowest width', async ({
  app,
  account,
  request,
  saveScreenshot,
}) => {
  await account.createStudent({ name: '山田 花子', studentNo: '1', grade: '高2' }, [createAddress()]);
  const rows = Array.from({ length: 2000 }, (_, index) => {
    const at = new Date(Date.now() - (index * DAY_MS) / 2).toISOString();
    return index % 200 === 99 ? `1,-300,景品と交換,${at}` : `1,3,宿題,${at}`;
  });
  const buffer = Buffer.from(['studentNo,amount,reason,at', ...rows].join('\n'));
  const response = await request.post(`${getApiUrl()}/import/points`, {
    headers: { Authorization: `Bearer ${account.token}` },
    multipart: { file: { name: 'points.csv', mimeType: 'text/csv', buffer } },
  });
  expect(await response.json()).toMatchObject({ createdCount: rows.length });
  await openStudent(app, account, '山田 花子');
  const chart = app.page.getByRole('img', { name: '2970 pt' });
  await chart.scrollIntoViewIfNeeded();
  await saveScreenshot('students-detail-long-series');

  await app.page.setViewportSize(app.isTablet ? { width: 768, height: 1024 } : { width: 320, height: 844 });
  await expect(chart.locator('svg').first()).toHaveAttribute('width', /^[23]\d\d$/);
  await saveScreenshot('students-detail-narrow');
});

test('loading and offline', async ({ app, account, saveScreenshot }) => {
  await account.createStudent({ name: '山田 花子' }, [createAddress()]);
  await app.page.route(/\/(statistics|history)/, () => undefined);
  await openStudent(app, account, '山田 花子');
  await expect(app.getButton(app.t('studentDetail:addPoints'))).toBeVisible();
  await saveScreenshot('students-detail-loading', { isLoading: true });

  await app.setOffline(true);
  await app.page.unrouteAll();
  await expect(app.page.getByText(app.t('studentDetail:chartsFailed'))).toBeVisible({ timeout: 45_000 });
  await saveScreenshot('students-detail-offline');
});

test('one point entry', async ({ app, account, saveScreenshot }) => {
  await postPoints(account, await account.createStudent({ name: '山田 花子' }, [createAddress()]), 5, '宿題');
  await openStudent(app, account, '山田 花子');
  await expect(getHistoryRows(app, '宿題')).toBeAttached();
  await expect(
    app.page.getByRole('img', { name: app.t('studentDetail:attendanceChart.empty') }),
  ).toBeVisible();
  await saveScreenshot('students-detail-one-entry');
});
