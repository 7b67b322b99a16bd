import { expect, type Locator } from '@playwright/test';

import type { EventType } from '../../src/services/api/schema';
import type { App } from './app';
import { getSchoolDate } from './schedule';

/** Returns a time in Tokyo, `dayOffset` days from today. */
export function getSchoolTime(dayOffset: number, time: string): string {
  return `${getSchoolDate(dayOffset)}T${time}:00+09:00`;
}

export function getTile(app: App, name: string): Locator {
  return app.page.getByRole('button', { name: `${name}, ` });
}

/** Holds the device's timers, so that a slow machine cannot miss the 3-second confirmation or the toast. */
export async function withPausedClock(app: App, action: () => Promise<void>): Promise<void> {
  const { page } = app;
  const now = await page.evaluate(() => Date.now());
  // pauseAt refuses a time in the past, so the time is fixed until the clock is paused.
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
  await action();
  await page.clock.resume();
}

/** Taps a tile, confirms, and waits for the toast. */
export async function confirmTap(app: App, name: string, type: EventType): Promise<void> {
  await expect(getTile(app, name)).toBeVisible();
  await withPausedClock(app, async () => {
    await getTile(app, name).click();
    await app.getButton(app.t(`kiosk:confirm.${type}`)).click();
    await expect(app.page.getByRole('status').filter({ hasText: name })).toContainText(
      app.t(`kiosk:toast.${type}`, { time: '' }).trim(),
    );
  });
}
