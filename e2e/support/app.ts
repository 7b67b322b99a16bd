import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance, type i18n } from 'i18next';

import * as locales from '../../src/i18n/locales';
import { getApiUrl, PIN } from './api';
import { rootDirectory } from './config';

// Requests to this origin never reach a socket: they are answered from dev/dist, so that the app, like an
// installed one, also starts while offline.
const PREVIEW_ORIGIN = 'http://localhost:8081';

function createTranslator(language: 'ja' | 'en'): i18n {
  const messages = Object.entries(locales).map(([namespace, locale]) => [namespace, locale[language]]);
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: Object.fromEntries(messages) },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Drives the app on one device. */
export class App {
  private readonly translator: i18n;

  constructor(
    readonly page: Page,
    readonly language: 'ja' | 'en',
  ) {
    this.translator = createTranslator(language);
  }

  /** Returns the app's text for a `namespace:key` in this device's language. */
  t(key: string, values: Record<string, string | number> = {}): string {
    if (!this.translator.exists(key, values)) throw new Error(`No translation has the key ${key}.`);
    return this.translator.t(key, '', values);
  }

  get isTablet(): boolean {
    return (this.page.viewportSize()?.width ?? 0) >= 768;
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Matches a tab of the tab bar or a segment of a segmented control. */
  getTab(name: string): Locator {
    return this.page.getByRole('tab', { name, exact: true });
  }

  async launch(): Promise<void> {
    const context = this.page.context();
    await context.grantPermissions(['local-network-access']);
    await context.route(`${PREVIEW_ORIGIN}/**`, (route) => {
      const { pathname } = new URL(route.request().url());
      const fileName = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: path.join(rootDirectory, 'dev/dist', fileName) });
    });
    await this.page.goto(`${PREVIEW_ORIGIN}/?api=${getApiUrl()}`);
  }

  async restart(): Promise<void> {
    await this.page.reload();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Lets the next request to `apiPath` reach the server, and drops its response. */
  async dropNextResponse(apiPath: string): Promise<void> {
    await this.page.route(
      getApiUrl() + apiPath,
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
  }

  async submitSignIn(account: { email: string; password: string }): Promise<void> {
    await this.getField(this.t('auth:email')).fill(account.email);
    await this.getField(this.t('auth:password')).fill(account.password);
    await this.getButton(this.t('auth:signIn')).click();
  }

  /** Launches the app, signs in, and waits for the locked kiosk. */
  async openKiosk(account: { email: string; password: string }): Promise<void> {
    await this.launch();
    await this.submitSignIn(account);
    await expect(this.getButton(this.t('kiosk:exit'))).toBeVisible();
  }

  async enterPin(pin = PIN): Promise<void> {
    for (const digit of pin) await this.getButton(digit).click();
  }

  async unlock(): Promise<void> {
    await this.getButton(this.t('kiosk:exit')).click();
    await this.enterPin();
    await expect(this.getTab(this.t('common:tabs.More'))).toBeVisible();
  }

  async openTab(tab: 'Kiosk' | 'Mail' | 'Schedule' | 'Students' | 'More'): Promise<void> {
    await this.getTab(this.t(`common:tabs.${tab}`)).click();
  }

  /** Launches the app, signs in, unlocks, and opens a staff tab. */
  async openStaffTab(
    account: { email: string; password: string },
    tab: 'Mail' | 'Schedule' | 'Students' | 'More',
  ): Promise<void> {
    await this.openKiosk(account);
    await this.unlock();
    await this.openTab(tab);
  }
}
