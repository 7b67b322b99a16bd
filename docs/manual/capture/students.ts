import type { App } from '../../../e2e/support/app';
import { chooseRosterOption, getHistoryRows, getStudentRow } from '../../../e2e/support/students';
import { saveFigure } from '../figures';
import { closeSheet, pressButton, setDevice } from './navigation';

async function openStudent(app: App, name: string): Promise<void> {
  await getStudentRow(app, name).click();
  await getHistoryRows(app, app.t('studentDetail:history.leave')).first().waitFor({ state: 'attached' });
}

export async function captureStudents(app: App): Promise<void> {
  const { page } = app;
  await setDevice(app, 'tablet');
  await app.openTab('Students');
  await openStudent(app, '青木 陽菜');
  await saveFigure(app, 'tablet-students');

  await setDevice(app, 'phone');
  await openStudent(app, '青木 陽菜');
  await saveFigure(app, 'phone-student', app.getButton(app.t('studentDetail:addPoints')));
  await pressButton(app, 'studentDetail:addPoints');
  await page.getByRole('checkbox', { name: '5', exact: true }).click();
  await page.getByRole('checkbox', { name: app.t('studentDetail:points.awardReasons.test') }).click();
  await saveFigure(app, 'phone-add-points');
  await closeSheet(app);
  await pressButton(app, 'common:discard.confirm');
  await page.getByText(app.t('studentDetail:pointsChart.title'), { exact: true }).evaluate((node) => {
    node.scrollIntoView({ block: 'start' });
  });
  await saveFigure(app, 'phone-points-chart');
  await pressButton(app, 'common:back');

  await chooseRosterOption(app, 'filter', 'declining');
  const decliningRow = page
    .getByText(/2週間|in 2 weeks/)
    .filter({ visible: true })
    .first();
  await decliningRow.waitFor();
  await saveFigure(app, 'phone-declining');
  await decliningRow.click();
  await getHistoryRows(app, app.t('studentDetail:history.leave')).first().waitFor({ state: 'attached' });
  await saveFigure(app, 'phone-declining-student');
  await pressButton(app, 'common:back');
  await chooseRosterOption(app, 'filter', 'all');
}
