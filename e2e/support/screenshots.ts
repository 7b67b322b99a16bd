import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { rootDirectory } from './config';

/** Waits until the screen has loaded, unless `isLoading` says that the loading state is the subject. */
export type SaveScreenshot = (name: string, options?: { isLoading?: boolean }) => Promise<void>;

const LOADING_INDICATOR_SELECTOR = '[aria-busy="true"], [role="progressbar"]:not([aria-valuenow])';
const MAX_CAPTURE_COUNT = 5;

/** Captures until two consecutive images agree, since lists and charts draw after they are measured. */
async function captureStableImage(page: Page, imagePath: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const image = await page.screenshot({ path: imagePath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

export function createScreenshotSaver(page: Page, directoryName: string): SaveScreenshot {
  return async (name, { isLoading = false } = {}) => {
    await page.mouse.move(0, 0);
    const indicators = page.locator(LOADING_INDICATOR_SELECTOR).filter({ visible: true });
    if (isLoading) await expect(indicators.first()).toBeVisible();
    else await expect(indicators).toHaveCount(0);
    await captureStableImage(page, path.join(rootDirectory, 'screenshots', directoryName, `${name}.png`));
  };
}
