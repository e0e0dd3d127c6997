import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumLaunchOptions(),
    locale: 'en-GB',
    actionTimeout: 20_000,
    serviceWorkers: 'block',
  },
  // A journey runs at both widths unless its title ends in @phone or @desktop.
  projects: [
    {
      name: 'phone',
      grepInvert: /@desktop/,
      use: { viewport: { width: 390, height: 844 }, hasTouch: true },
    },
    { name: 'desktop', grepInvert: /@phone/, use: { viewport: { width: 1440, height: 900 } } },
  ],
});
