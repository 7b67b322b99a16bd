// Takes the manual's figures from the running app, then prints assets/manual/manual-<language>.pdf.
import { rm } from 'node:fs/promises';

import { Account } from '../../e2e/support/api';
import { test } from '../../e2e/support/fixtures';
import { getAfternoonTimeZone } from '../../e2e/support/frontDesk';
import { captureFirstDay } from './capture/firstDay';
import { captureFrontDesk } from './capture/frontDesk';
import { alignForecastDates } from './capture/forecast';
import { captureKiosk } from './capture/kiosk';
import { captureMail } from './capture/mail';
import { captureOffice } from './capture/office';
import { captureStudents } from './capture/students';
import { getWorkDirectory } from './figures';
import { printManual } from './print';

// A failed capture skips the print, so that no PDF has stale figures.
test.describe.configure({ mode: 'serial' });

test('capture a new school', async ({ app, newAccount }) => {
  await rm(getWorkDirectory(app), { recursive: true, force: true });
  await captureFirstDay(app, newAccount);
});

test('capture the demo school', async ({ app, request }) => {
  const profile = { language: app.language, timeZone: getAfternoonTimeZone() };
  const account = await Account.create(request, true, profile);
  await alignForecastDates(app, profile.timeZone);
  await app.openStaffTab(account, 'Mail');
  // captureMail resends the demo's failed mail, which clears the warnings from all later figures.
  await captureMail(app, account);
  await captureStudents(app);
  await captureFrontDesk(app);
  await captureOffice(app);
  await captureKiosk(app, account);
});

test('print', ({ app }) => printManual(app));
