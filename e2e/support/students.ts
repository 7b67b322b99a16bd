import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';

import type { EventCreate, StudentResponse } from '../../src/services/api/schema';
import type { Account } from './api';
import type { App } from './app';

export function getStudentRow(app: App, name: string): Locator {
  return app.page.getByRole('button', { name: new RegExp(`^${name}`) });
}

/** Matches the history rows whose title is `title`. The list recycles rows, so their order is arbitrary. */
export function getHistoryRows(app: App, title: string): Locator {
  return app.page.getByRole('button').filter({ has: app.page.getByText(title, { exact: true }) });
}

export function getStatCard(app: App, label: string, value: string | number): Locator {
  return app.page.getByLabel(`${label}: ${value}`, { exact: true });
}

export async function openStudent(app: App, account: Account, name: string): Promise<void> {
  await app.openStaffTab(account, 'Students');
  await getStudentRow(app, name).click();
}

export async function chooseRosterOption(app: App, menu: 'sort' | 'filter', option: string): Promise<void> {
  await app.page.getByRole('button', { name: `${app.t(`students:${menu}.title`)}:` }).click();
  await app.page.getByRole('radio', { name: app.t(`students:${menu}.${option}`) }).click();
}

export async function postPoints(
  account: Account,
  student: StudentResponse,
  amount: number,
  reason: string,
  at = new Date(),
): Promise<void> {
  await account.send('POST', '/points', { id: randomUUID(), studentId: student.id, amount, reason, at });
}

export async function postEvent(
  account: Account,
  student: StudentResponse,
  type: EventCreate['type'],
  at = new Date(),
): Promise<void> {
  await account.send('POST', '/events', { id: randomUUID(), studentId: student.id, type, at });
}
