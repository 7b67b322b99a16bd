import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

import type { Dataset } from '../../src/services/api/schema';
import type { Account } from './api';
import type { App } from './app';
import { openMoreEntry } from './feeds';

export async function openDataScreen(app: App, account: Account): Promise<void> {
  await openMoreEntry(app, account, 'data');
}

export async function openImportScreen(app: App, dataset: Dataset): Promise<void> {
  await app.getButton(app.t(`data:${dataset}.import`)).click();
}

/** Chooses a file through the button with `buttonLabel`. */
export async function chooseFile(
  app: App,
  content: string | Buffer,
  { name = 'data.csv', buttonLabel = app.t('csvImport:pick') } = {},
): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser');
  await app.getButton(buttonLabel).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Presses `button`, and returns the text of the file that it shares. */
export async function readSharedFile(app: App, button: Locator): Promise<string> {
  const download = app.page.waitForEvent('download');
  await button.click();
  return readFile(await (await download).path(), 'utf8');
}

export async function submitReset(app: App, confirmation: string, pin: string): Promise<void> {
  await app.getField(app.t('data:reset.confirmation')).fill(confirmation);
  await app.getField(app.t('data:reset.pin')).fill(pin);
  await app.getButton(app.t('data:reset.submit')).click();
}
