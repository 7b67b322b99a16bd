import type { Locator } from '@playwright/test';

import type { App } from '../../../e2e/support/app';
import { viewports } from '../../../e2e/support/config';

export function setDevice(app: App, device: keyof typeof viewports): Promise<void> {
  return app.page.setViewportSize(viewports[device]);
}

/** Matches the button whose name contains the text for `key`. */
export function getRow(app: App, key: string): Locator {
  return app.page.getByRole('button', { name: app.t(key) }).first();
}

export function pressButton(app: App, key: string): Promise<void> {
  return app.getButton(app.t(key)).first().click();
}

export function openSegment(app: App, key: string): Promise<void> {
  return app.getTab(app.t(key)).click();
}

export function closeSheet(app: App): Promise<void> {
  return app.page.getByRole('dialog').getByLabel(app.t('common:close')).last().click();
}

export function waitForText(app: App, key: string): Promise<void> {
  return app.page.getByText(app.t(key)).filter({ visible: true }).first().waitFor();
}
