import type { App } from '../../../e2e/support/app';
import { openRosterTool } from '../../../e2e/support/frontDesk';
import { saveFigure } from '../figures';
import { closeSheet, getRow, openSegment, pressButton, setDevice, waitForText } from './navigation';

async function captureRosterTools(app: App): Promise<void> {
  const { page } = app;
  await pressButton(app, 'frontDesk:tools');
  await saveFigure(app, 'phone-tools');
  await closeSheet(app);

  await openRosterTool(app, 'report');
  await saveFigure(app, 'phone-report');
  await closeSheet(app);

  await openRosterTool(app, 'promotion');
  await page.getByText('小6 → 中1').waitFor();
  await saveFigure(app, 'phone-promotion');
  await pressButton(app, 'frontDesk:promotion.apply');
  await waitForText(app, 'frontDesk:promotion.confirmTitle');
  await saveFigure(app, 'phone-promotion-confirm');
  await pressButton(app, 'common:cancel');
  await pressButton(app, 'common:back');

  await openRosterTool(app, 'expectedDays');
  for (const index of [0, 3]) await page.getByRole('checkbox').nth(index).click();
  await page.getByRole('checkbox', { name: '小5', exact: true }).click();
  await saveFigure(app, 'phone-expected-days');
  await pressButton(app, 'common:back');
  await pressButton(app, 'common:discard.confirm');
}

async function captureCorrections(app: App): Promise<void> {
  const presentRow = app.page
    .getByText(new RegExp(`^${app.t('frontDesk:since', { time: '[\\d:]+' })}`))
    .first();
  await presentRow.click();
  await saveFigure(app, 'phone-entry-actions');
  await getRow(app, 'frontDesk:actions.recordDeparture').click();
  await waitForText(app, 'corrections:record.sendMail');
  await saveFigure(app, 'phone-record-event');
  await closeSheet(app);

  await presentRow.click();
  await getRow(app, 'frontDesk:actions.correctArrival').click();
  await waitForText(app, 'corrections:remove.action');
  await saveFigure(app, 'phone-correct-event');
  await closeSheet(app);
}

export async function captureFrontDesk(app: App): Promise<void> {
  await setDevice(app, 'phone');
  await captureRosterTools(app);

  await openSegment(app, 'frontDesk:segments.today');
  await waitForText(app, 'frontDesk:mailGuardians');
  await saveFigure(app, 'phone-today');
  await captureCorrections(app);

  await pressButton(app, 'frontDesk:rollCall.title');
  for (const index of [0, 1, 3]) await app.page.getByRole('checkbox').nth(index).click();
  await saveFigure(app, 'phone-roll-call');
  await pressButton(app, 'common:back');

  await setDevice(app, 'tablet');
  await waitForText(app, 'frontDesk:mailGuardians');
  await saveFigure(app, 'tablet-today');
}
