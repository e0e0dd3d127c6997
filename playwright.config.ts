import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/chromium';
import { labNetworkHost } from './e2e/support/hosts';

const chromium = chromiumLaunchOptions();
const labNetwork = [`--host-resolver-rules=MAP ${labNetworkHost} 127.0.0.1`, '--no-proxy-server'];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(2, Math.min(4, availableParallelism() - 1)),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { ...chromium, args: [...chromium.args, ...labNetwork] },
    locale: 'en-GB',
    actionTimeout: 20_000,
    serviceWorkers: 'block',
  },
  // A journey runs at both widths unless its title ends in @phone or @desktop.
  // The phone is worked by pointer and the computer by keyboard, unless INPUT names one for both.
  projects: [
    {
      name: 'phone',
      grepInvert: /@desktop/,
      use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        byKeyboard: process.env.INPUT === 'keyboard',
      },
    },
    {
      name: 'desktop',
      grepInvert: /@phone/,
      use: { viewport: { width: 1440, height: 900 }, byKeyboard: process.env.INPUT !== 'pointer' },
    },
  ],
});
