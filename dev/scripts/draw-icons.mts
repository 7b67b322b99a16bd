// Draws the app icon, Android's adaptive icon and the splash image into assets/images.
// Run: CHROMIUM_PATH=$(which chromium) node dev/scripts/draw-icons.mts
import { chromium } from '@playwright/test';
import path from 'node:path';

import { colors } from '../../src/styles/theme.ts';
import { rootDirectory } from './environment.mts';

const IMAGE_SIZE = 1024;

// An open door with its frame and the floor line, in a 100 by 100 box.
const door = `
  <path fill-rule="evenodd" d="M19 17 51 8.5Q56 7.5 56 13V90H3a3 3 0 0 1-3-3v-4a3 3 0 0 1 3-3h12V22q0-4 4-5Z
    M43 44a4 5.5 0 1 0 0 11 4 5.5 0 1 0 0-11Z"/>
  <path d="M62 20h15a8 8 0 0 1 8 8v52h12a3 3 0 0 1 3 3v4a3 3 0 0 1-3 3H75V30H62Z"/>`;

// Android masks the adaptive icon and the splash image to a circle, so the door is smaller there.
const images = [
  { fileName: 'icon.png', background: colors.primary, doorRatio: 0.6 },
  { fileName: 'adaptive-icon.png', background: colors.transparent, doorRatio: 0.42 },
  { fileName: 'splash.png', background: colors.transparent, doorRatio: 0.6 },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const { fileName, background, doorRatio } of images) {
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg viewBox="0 0 100 100" width="${IMAGE_SIZE * doorRatio}" fill="${colors.onPrimary}">${door}</svg>
    </body>`);
  await page.screenshot({ path: path.join(rootDirectory, 'assets/images', fileName), omitBackground: true });
}
await browser.close();
