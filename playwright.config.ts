import { defineConfig } from '@playwright/test';

import { baseConfig, viewports } from './e2e/support/config';

export default defineConfig(baseConfig, {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  use: { viewport: viewports.phone, locale: 'en-US' },
});
