import { defineConfig } from '@playwright/test';
import { launchOptions, PHONES } from './__tests__/browser/support/chromium.js';

export default defineConfig({
  testDir: '__tests__/browser',
  outputDir: 'build/browser-results',
  globalSetup: './__tests__/browser/support/build.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // Only a failing test waits this long, so they allow for a busy machine.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'build', testMatch: 'withoutBibles.setup.js' },
    { name: 'app', testMatch: '*.spec.js', testIgnore: 'languages.spec.js' },
    {
      name: 'languages',
      testMatch: 'languages.spec.js',
      dependencies: ['build'],
    },
  ],
  use: {
    launchOptions,
    viewport: PHONES.small,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // The worker stores a whole Bible, so only the tests that need it allow it.
    serviceWorkers: 'block',
  },
});
