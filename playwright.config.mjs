import { defineConfig } from '@playwright/test';

import { getChromiumPath } from './scripts/chromiumPath.mjs';

/** Returns the time zone in which it is early afternoon, so that no run crosses midnight. */
function getAfternoonTimeZone() {
  const offsetHours = 14 - new Date().getUTCHours();
  // The names of the Etc zones have the opposite sign.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

// Test data is created in the browser's time zone.
process.env.TZ = getAfternoonTimeZone();

function defineProject(name, testDir, options) {
  return { name, testDir, outputDir: `test-results/${name}`, ...options };
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.mjs',
  testMatch: '*.spec.mjs',
  // Playwright would compile these ES modules to CommonJS, which hides their named exports.
  build: { external: ['**/domain/*.js'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs its own Chromium, API and database.
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: process.env.TZ,
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 30.0444, longitude: 31.2357, accuracy: 12 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: getChromiumPath(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    defineProject('e2e', 'e2e/tests'),
    defineProject('screenshots', 'e2e/screenshots', {
      timeout: 300_000,
      use: { reducedMotion: 'reduce' },
    }),
    defineProject('bench', 'bench/app', { workers: 1, timeout: 600_000 }),
  ],
});
