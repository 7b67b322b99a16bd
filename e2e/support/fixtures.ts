import { test as base, expect, type BrowserContext } from '@playwright/test';

import { Account, Sink } from './api';
import { App } from './app';
import { createScreenshotSaver, type SaveScreenshot } from './screenshots';

export { expect };
export { createAddress, getApiUrl, PIN } from './api';

interface Fixtures {
  /** An operator with no school. */
  newAccount: Account;
  /** An operator with an empty Japanese school. */
  account: Account;
  /** An operator with a private copy of the demo school. */
  demoAccount: Account;
  sink: Sink;
  /** The test fails if the app throws an uncaught error. */
  app: App;
  /** Another device, with its own storage. */
  secondApp: App;
  /** Writes screenshots/<device>-<language>/<name>.png. */
  saveScreenshot: SaveScreenshot;
}

async function provideApp(
  context: BrowserContext,
  locale: string | undefined,
  provide: (app: App) => Promise<void>,
): Promise<void> {
  const page = context.pages()[0] ?? (await context.newPage());
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await provide(new App(page, locale?.startsWith('ja') ? 'ja' : 'en'));
  expect(uncaughtErrors).toEqual([]);
}

export const test = base.extend<Fixtures>({
  newAccount: async ({ request }, provide) => provide(await Account.create(request)),
  account: async ({ request }, provide) => {
    const account = await Account.create(request);
    await account.createSchool();
    await provide(account);
  },
  demoAccount: async ({ request }, provide) => provide(await Account.create(request, true)),
  sink: ({ request }, provide) => provide(new Sink(request)),
  app: ({ page, locale }, provide) => provideApp(page.context(), locale, provide),
  secondApp: async ({ browser, locale }, provide) => {
    const context = await browser.newContext();
    await provideApp(context, locale, provide);
    await context.close();
  },
  saveScreenshot: ({ page }, provide, testInfo) =>
    provide(createScreenshotSaver(page, testInfo.project.name)),
});
