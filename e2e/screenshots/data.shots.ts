import { chooseFile, openDataScreen, openImportScreen, submitReset } from '../support/data';
import { expect, test } from '../support/fixtures';

const ROSTER_ROWS = Array.from({ length: 100 }, (_, index) => {
  const family = ['青木', '石川', '木村', '髙橋', '山﨑'][index % 5];
  return `${String(index + 12).padStart(4, '0')},${family} 陽菜,あおき ひな,aoki@example.jp`;
});
const ROSTER = [
  '生徒番号,氏名,フリガナ,保護者メール',
  ...ROSTER_ROWS.slice(0, 16),
  '0200,上田 湊,うえだ みなと,ueda.example.jp',
  ...ROSTER_ROWS.slice(16),
  '0271,,,',
].join('\r\n');

test('data screen', async ({ app, demoAccount, saveScreenshot }) => {
  await openDataScreen(app, demoAccount);
  await expect(app.page.getByText(app.t('data:students.count', { count: 61 }))).toBeVisible();
  await saveScreenshot('data');

  await app.getButton(app.t('data:students.reset')).click();
  await saveScreenshot('data-reset');
  await submitReset(app, 'RESET', '0000');
  await expect(app.page.getByText(app.t('errors:wrong_pin'))).toBeVisible();
  await saveScreenshot('data-reset-wrong-pin');
});

test('import', async ({ app, account, saveScreenshot }) => {
  for (const studentNo of ['0012', '0017']) await account.createStudent({ name: '青木 陽菜', studentNo });
  await openDataScreen(app, account);
  await openImportScreen(app, 'students');
  await expect(app.getButton(app.t('csvImport:pick'))).toBeVisible();
  await saveScreenshot('import-guide');

  await chooseFile(app, ROSTER, { name: '名簿2027.csv' });
  const commitButton = app.getButton(app.t('csvImport:commit', { count: 100 }));
  await expect(commitButton).toBeVisible();
  await saveScreenshot('import-preview');

  await app.page.route('**/import/**', async (route) => {
    await saveScreenshot('import-progress', { isLoading: true });
    await route.continue();
  });
  await commitButton.click();
  await expect(app.page.getByText(app.t('csvImport:done'))).toBeVisible();
  await saveScreenshot('import-result');
});

test('import that needs answers', async ({ app, account, saveScreenshot }) => {
  const change = { buttonLabel: app.t('common:change') };
  await account.createStudent({ name: '青木 陽菜', studentNo: '7' });
  await openDataScreen(app, account);
  await openImportScreen(app, 'students');

  await chooseFile(app, Buffer.from('PK\x03\x04'), { name: '名簿2027.xlsx' });
  await expect(app.page.getByText(app.t('csvImport:unreadable'))).toBeVisible();
  await saveScreenshot('import-unreadable');

  await chooseFile(
    app,
    'お子さまのお名前（漢字でご記入ください）,連絡先,電話\n上田 湊,ueda@example.jp,03-0000-0000',
    change,
  );
  const column = app.getButton(`連絡先: ${app.t('csvImport:unassigned')}`);
  await expect(column).toBeVisible();
  await saveScreenshot('import-missing-columns');
  await column.click();
  await saveScreenshot('import-assign-column');
  await app.page.getByRole('radio').last().click();

  const invalidRows = Array.from({ length: 9 }, (_, index) => `1.0000${index}E+12,森 結衣,`);
  const rows = ['7,上田 陽菜,', ',林 蓮,a@example.jp', ',林 蓮,b@example.jp', ...invalidRows];
  await chooseFile(app, ['生徒番号,氏名,メール', ...rows].join('\n'), change);
  await expect(app.page.getByRole('switch')).toBeVisible();
  await saveScreenshot('import-rename');
  await app.page.getByText('林 蓮').last().scrollIntoViewIfNeeded();
  await saveScreenshot('import-merges');
  await app.getButton(app.t('csvImport:showAll', { count: 10 })).click();
  await expect(app.page.getByText(app.t('csvImport:rowNumber', { row: 9 }))).toBeVisible();
  await saveScreenshot('import-all-errors');
});
