import { defineConfig } from '@playwright/test';

import { baseConfig } from '../../e2e/support/config';

export default defineConfig(baseConfig, {
  testMatch: 'build.ts',
  timeout: 300_000,
  // Sharp enough to print, and small enough to keep each PDF under 3 MB.
  use: { deviceScaleFactor: 1.35 },
  projects: [
    { name: 'ja', use: { locale: 'ja-JP' } },
    { name: 'en', use: { locale: 'en-US' } },
  ],
});
