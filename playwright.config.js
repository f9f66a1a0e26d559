import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE } from './test/browser/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.js',
  outputDir: 'reports/browser',
  reporter: [['list'], ['json', { outputFile: 'reports/browser.json' }]],
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // The server and the rule book load as Node would load them.
  build: { external: ['**/backend/dist/**', '**/rules/src/**'] },
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
