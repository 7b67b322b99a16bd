import { defineConfig } from '@playwright/test';

import { baseConfig, viewports } from '../support/config';

const locales = { ja: 'ja-JP', en: 'en-US' };

export default defineConfig(baseConfig, {
  testMatch: '*.shots.ts',
  projects: Object.entries(viewports).flatMap(([device, viewport]) =>
    Object.entries(locales).map(([language, locale]) => ({
      name: `${device}-${language}`,
      use: { viewport, locale },
    })),
  ),
});
