import path from 'node:path';

import { expect, type Locator } from '@playwright/test';

import type { App } from '../../e2e/support/app';
import { rootDirectory, viewports } from '../../e2e/support/config';
import { colors } from '../../src/styles/theme';

const JPEG_QUALITY = 68;

/** A figure's name starts with its device. */
export type FigureName = `${keyof typeof viewports}-${string}`;

export function getDeviceSize(name: FigureName): { width: number; height: number } {
  return name.startsWith('phone') ? viewports.phone : viewports.tablet;
}

export function getWorkDirectory(app: App): string {
  return path.join(rootDirectory, 'screenshots', `manual-${app.language}`);
}

/** Saves the screen once nothing is loading, with an outline around each of `highlights`. */
export async function saveFigure(app: App, name: FigureName, ...highlights: Locator[]): Promise<void> {
  const { page } = app;
  expect(page.viewportSize()).toEqual(getDeviceSize(name));
  await expect(page.getByRole('progressbar', { name: app.t('common:loading') })).toHaveCount(0);
  for (const highlight of highlights) await highlight.evaluate((node) => node.classList.add('highlight'));
  await page.mouse.move(0, 0);
  await page.screenshot({
    path: path.join(getWorkDirectory(app), `${name}.jpg`),
    quality: JPEG_QUALITY,
    animations: 'disabled',
    style: `* { outline: none !important }
      .highlight { outline: 4px solid ${colors.warning} !important; outline-offset: 1px }`,
  });
  for (const highlight of highlights) await highlight.evaluate((node) => node.classList.remove('highlight'));
}
