import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';

import type { ScheduleItemCreate, ScheduleItemResponse } from '../../src/services/api/schema';
import { shiftByDays } from '../../src/utils/calendarDates';
import { DEFAULT_TIME_ZONE, toDateKey } from '../../src/utils/dates';
import type { Account } from './api';
import type { App } from './app';

/** Returns the school's date `dayOffset` days from now. */
export function getSchoolDate(dayOffset = 0): string {
  return shiftByDays(toDateKey(Date.now(), DEFAULT_TIME_ZONE), dayOffset);
}

/** Creates an item, by default from 17:00 to 18:00 on `date`. */
export async function createItem(
  account: Account,
  date: string,
  fields: Partial<ScheduleItemCreate>,
): Promise<void> {
  const times = { start: `${date}T17:00`, end: `${date}T18:00` };
  await account.send('POST', '/schedule', { id: randomUUID(), title: 'Maths', ...times, ...fields });
}

export function listItems(account: Account): Promise<ScheduleItemResponse[]> {
  return account.list('/schedule');
}

/** Matches every card, bar and block of the items with this title. */
export function getItemButtons(app: App, title: string): Locator {
  return app.page.getByRole('button', { name: `${title}, ` });
}

export async function openView(app: App, view: 'month' | 'week' | 'hour' | 'upcoming'): Promise<void> {
  await app.getTab(app.t(`schedule:views.${view}`)).click();
}

export async function fillTime(app: App, field: 'start' | 'end', date: string, time: string): Promise<void> {
  const label = app.t(`schedule:editor.${field}`);
  await app.getField(app.t('common:dateOf', { label })).fill(date);
  await app.getField(app.t('common:timeOf', { label })).fill(time);
}
