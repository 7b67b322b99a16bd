import { expect } from '@playwright/test';

import { PIN, type Account } from '../../../e2e/support/api';
import type { App } from '../../../e2e/support/app';
import { chooseFile } from '../../../e2e/support/data';
import { getStudentRow } from '../../../e2e/support/students';
import { saveFigure } from '../figures';
import { pressButton, setDevice, waitForText } from './navigation';

// The last row has an invalid address, so that the preview shows a row error.
const ROSTER_ROWS = [
  '1001,青木 陽菜,あおき ひな,小5,青木 恵,aoki@example.jp',
  '1002,石川 大翔,いしかわ ひろと,中1,石川 誠,ishikawa@example.jp',
  '1003,加藤 葵,かとう あおい,中3,加藤 由美,kato@example.jp',
  '1004,木村 心春,きむら こはる,小4,木村 彩,kimura@example.jp',
  '1005,佐藤 蓮,さとう れん,中2,佐藤 健一,sato@example.jp',
  '1006,田中 結衣,たなか ゆい,小6,田中 直子,tanaka@example.jp',
  '1007,上田 湊,うえだ みなと,小3,上田 香織,ueda.example.jp',
];
const ROSTER_FIELDS = ['studentNo', 'name', 'reading', 'grade', 'guardianName', 'guardianEmail'];

export async function captureFirstDay(app: App, account: Account): Promise<void> {
  await setDevice(app, 'phone');
  await app.launch();
  await waitForText(app, 'auth:createAccount');
  await saveFigure(app, 'phone-sign-in');

  await app.submitSignIn(account);
  await expect(app.getField(app.t('feeds:location.prefecture'))).toBeEnabled();
  await app.getField(app.t('settings:pin.label')).fill(PIN);
  await app.getField(app.t('settings:profile.name')).fill('さくら学習塾');
  await saveFigure(app, 'phone-setup');

  await pressButton(app, 'auth:setup.submit');
  await saveFigure(app, 'phone-empty-kiosk', app.getButton(app.t('kiosk:emptyAction')));

  await app.unlock();
  await app.openTab('Students');
  await saveFigure(app, 'phone-empty-roster', app.getButton(app.t('students:importCsv')));

  await pressButton(app, 'students:importCsv');
  await waitForText(app, 'csvImport:guideTitle');
  await saveFigure(app, 'phone-import-guide');

  const header = ROSTER_FIELDS.map((field) => app.t(`csvFields:${field}.label`)).join(',');
  await chooseFile(app, [header, ...ROSTER_ROWS].join('\n'), { name: 'roster.csv' });
  const commitButton = app.getButton(app.t('csvImport:commit', { count: ROSTER_ROWS.length - 1 }));
  await commitButton.waitFor();
  await saveFigure(app, 'phone-import-preview');

  await commitButton.click();
  await waitForText(app, 'csvImport:done');
  await pressButton(app, 'common:back');
  await getStudentRow(app, '青木 陽菜').waitFor();
  await saveFigure(app, 'phone-roster');

  await getStudentRow(app, '青木 陽菜').click();
  await waitForText(app, 'studentDetail:attendanceChart.empty');
  await saveFigure(app, 'phone-new-student', app.getButton(app.t('studentDetail:edit')));

  await pressButton(app, 'studentDetail:edit');
  const testButton = app.getButton(app.t('studentEdit:guardians.sendTest'));
  await testButton.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await saveFigure(app, 'phone-test-mail', testButton);
}
