import type { App } from '../../../e2e/support/app';
import { openView } from '../../../e2e/support/schedule';
import { saveFigure } from '../figures';
import { closeSheet, getRow, pressButton, setDevice, waitForText } from './navigation';

export async function captureOffice(app: App): Promise<void> {
  await setDevice(app, 'tablet');
  await app.openTab('Schedule');
  await openView(app, 'month');
  await app.page.getByText('中3 数学').first().waitFor();
  await saveFigure(app, 'tablet-schedule');

  await app.openTab('More');
  await getRow(app, 'more:settings.description').click();
  await waitForText(app, 'settings:oneTapCheckIn');
  await saveFigure(app, 'tablet-settings');
  await pressButton(app, 'common:back');

  await setDevice(app, 'phone');
  await getRow(app, 'more:data.description').click();
  await app.page
    .getByText(/^\d+(人| students)$/)
    .filter({ visible: true })
    .waitFor();
  await saveFigure(app, 'phone-data');
  await app.getButton(app.t('data:attendance.reset')).evaluate((node) => node.scrollIntoView());
  await saveFigure(app, 'phone-resets');
  await pressButton(app, 'data:points.reset');
  await waitForText(app, 'data:reset.exportFirst');
  await saveFigure(app, 'phone-reset');
  await closeSheet(app);
  await pressButton(app, 'common:back');
}
