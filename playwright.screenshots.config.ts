import { defineConfig } from '@playwright/test';

import type { TestOptions } from './e2e/support/fixtures';
import baseConfig from './playwright.config';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig<TestOptions>({
  ...baseConfig,
  testMatch: '**/*.screens.ts',
  outputDir: '.output/screenshot-results',
  timeout: 180_000,
  use: {
    ...baseConfig.use,
    demoData: true,
    deviceScaleFactor: 2,
    locale: process.env.SCREENSHOT_LOCALE ?? baseConfig.use?.locale,
  },
  projects: COLOR_SCHEMES.flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport },
    })),
  ),
});
