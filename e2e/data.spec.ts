import type { DatasetCounts, StudentResponse } from '../src/services/api/schema';
import { chooseFile, openDataScreen, openImportScreen, readSharedFile, submitReset } from './support/data';
import { expect, PIN, test } from './support/fixtures';

const HEADER = 'studentNo,name,reading,grade,guardianName,guardianEmail';

test('a roster of 100 rows appears in the list and the kiosk, with its guardians', async ({
  app,
  account,
}) => {
  const rows = Array.from({ length: 100 }, (_, index) => {
    const number = String(index + 1).padStart(3, '0');
    return `${number},Student ${number},,小5,Guardian ${number},guardian${number}@example.jp`;
  });
  await openDataScreen(app, account);
  await openImportScreen(app, 'students');
  await chooseFile(app, [HEADER, ...rows].join('\r\n'));
  await expect(app.getField('New: 100')).toBeVisible();

  await app.getButton('Import 100 rows').click();
  await app.getButton('Done').click();

  await expect(app.page.getByText('100 contacts')).toBeVisible();
  const students = await account.list<StudentResponse>('/students');
  expect(students.map((student) => student.guardians.map((guardian) => guardian.email))).toEqual(
    rows.map((row) => [row.split(',').at(-1)]),
  );
  await app.getButton('Back').click();
  await app.openTab('Students');
  await expect(app.page.getByText('Student 001').filter({ visible: true })).toBeVisible();
  await app.openTab('Kiosk');
  await expect(app.getButton(app.t('kiosk:exit'))).toBeVisible();
  await expect(app.page.getByRole('button', { name: /Student 001/ })).toBeVisible();
});

test('a row with an invalid email is reported and skipped, and its corrected copy imports', async ({
  app,
  account,
}) => {
  await openDataScreen(app, account);
  await openImportScreen(app, 'students');
  await chooseFile(app, `${HEADER}\n1,Hina,,,,hina@example.jp\n2,Minato,,,,minato.example.jp\n3,Aoi,,,,`);
  await expect(app.page.getByText('Row 3')).toBeVisible();
  await expect(app.page.getByText('The email address has no @')).toBeVisible();

  await app.getButton('Import 2 rows').click();
  await expect(app.page.getByText('Import complete')).toBeVisible();
  const students = await account.list<StudentResponse>('/students');
  expect(students.map((student) => student.name)).toEqual(['Aoi', 'Hina']);

  const skippedRows = await readSharedFile(app, app.getButton('Share these rows as CSV'));
  await app.getButton('Done').click();
  await openImportScreen(app, 'students');
  await chooseFile(app, skippedRows.replace('minato.', 'minato@'));
  await app.getButton('Import 1 row').click();
  await app.getButton('Done').click();
  await expect(app.page.getByText('3 students').filter({ visible: true })).toBeVisible();
});

test('unrecognised columns are assigned in the preview', async ({ app, account }) => {
  await openDataScreen(app, account);
  await openImportScreen(app, 'schedule');
  await chooseFile(app, 'When,What\n2027/1/11,成人の日');
  await expect(app.getButton('Choose the columns first')).toBeDisabled();

  await app.getButton('When: Not used').click();
  await app.page.getByRole('radio', { name: 'Start' }).click();
  await app.getButton('What: Not used').click();
  await app.page.getByRole('radio', { name: 'Title' }).click();
  await app.getButton('Import 1 row').click();

  await expect(app.page.getByText('Import complete')).toBeVisible();
  expect(await account.list('/schedule')).toMatchObject([{ title: '成人の日', allDay: true }]);
});

test('a known number takes a new name only after the rename is confirmed', async ({ app, account }) => {
  const { id } = await account.createStudent({ name: 'Hina Aoki', studentNo: '7' });
  await openDataScreen(app, account);
  await openImportScreen(app, 'students');
  await chooseFile(app, 'studentNo,name\n7,Hina Ueda');
  await expect(app.getButton('Nothing to import')).toBeDisabled();

  await app.page.getByRole('switch', { name: 'Hina Aoki → Hina Ueda' }).click();
  await app.getButton('Import 1 row').click();

  await expect(app.page.getByText('Import complete')).toBeVisible();
  expect((await account.getStudent(id)).name).toBe('Hina Ueda');
});

test('an export is shared as UTF-8 with a byte order mark', async ({ app, account }) => {
  await account.createStudent({ name: '髙橋 蒼', studentNo: '0012' }, ['takahashi@example.jp']);
  await openDataScreen(app, account);

  expect(await readSharedFile(app, app.getButton('Export contacts'))).toBe(
    '\uFEFFstudentNo,guardianName,guardianEmail,relation,notify,name\r\n' +
      '0012,Guardian 1,takahashi@example.jp,,true,髙橋 蒼\r\n',
  );
});

test('a reset needs the word and the PIN, and clears only its dataset', async ({ app, account }) => {
  await account.createStudent({ name: 'Hina' }, ['a@example.jp', 'b@example.jp']);
  await openDataScreen(app, account);
  await app.getButton('Reset contacts').click();
  const sheet = app.page.getByRole('dialog', { name: 'Reset contacts' });
  await expect(sheet.getByText('2', { exact: true })).toBeVisible();

  await submitReset(app, 'reset', PIN);
  await expect(sheet.getByText('Type RESET in capital letters')).toBeVisible();
  await submitReset(app, 'RESET', '0000');
  await expect(sheet.getByText(app.t('errors:wrong_pin'))).toBeVisible();
  await submitReset(app, 'RESET', PIN);

  await expect(app.page.getByText('0 contacts')).toBeVisible();
  expect(await account.get<DatasetCounts>('/datasets')).toMatchObject({ students: 1, contacts: 0 });
});

test('a preview whose upload fails can be tried again without choosing the file again', async ({
  app,
  account,
}) => {
  await openDataScreen(app, account);
  await openImportScreen(app, 'students');
  await app.page.route('**/import/**', (route) => route.abort(), { times: 1 });
  await chooseFile(app, 'name\nHina');
  await expect(app.page.getByText(app.t('errors:network_error')).filter({ visible: true })).toBeVisible();

  await app.getButton('Try again').click();

  await expect(app.getButton('Import 1 row')).toBeEnabled();
});
