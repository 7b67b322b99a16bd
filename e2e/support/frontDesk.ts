import type { ExpectedDay } from '../../src/services/api/schema';
import { toZonedWallClock } from '../../src/utils/dates';
import type { Account } from './api';
import type { App } from './app';

const LOCAL_HOUR = 17;

/** Returns a zone in which it is now late afternoon, so that a flow never crosses the 04:00 day boundary. */
export function getAfternoonTimeZone(): string {
  const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc zone is the opposite of its offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** Returns expected days that make a student due `minuteOffset` minutes from now. */
export function createExpectedDays(timeZone: string, minuteOffset: number): ExpectedDay[] {
  const wallClock = toZonedWallClock(Date.now() + minuteOffset * 60_000, timeZone);
  return [{ weekday: new Date(`${wallClock}Z`).getUTCDay() || 7, startTime: wallClock.slice(11, 16) }];
}

export async function openToday(app: App, account: Account): Promise<void> {
  await app.openStaffTab(account, 'Students');
  await app.getTab(app.t('frontDesk:segments.today')).click();
}

export async function openRosterTool(app: App, tool: 'expectedDays' | 'report' | 'promotion'): Promise<void> {
  await app.getButton(app.t('frontDesk:tools')).click();
  await app.page.getByRole('button', { name: app.t(`frontDesk:${tool}.title`) }).click();
}
