import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

export const rootDirectory = path.resolve(__dirname, '../..');

export const viewports = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

// The headless shell opens a page with half the CPU time of the full browser.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

export function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const directories = searchPath.split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}

export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(rootDirectory, 'test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'node dev/scripts/python.mts -u -m dev --port 0 --temporary-database',
    cwd: rootDirectory,
    // Playwright exports the named group to the workers as KITAYO_API_URL.
    wait: { stdout: /ready at (?<kitayo_api_url>http:\/\/[\d.]+:\d+)/ },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    timeout: 120_000,
  },
};
