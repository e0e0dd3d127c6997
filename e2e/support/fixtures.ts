import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { exportedWebApp } from '@pontiva/server/http/web-app';
import { withTestKit } from '../../apps/server/test/kit';
import { launchScratchServer } from '../../dev/scratch-server';
import { appFolder } from '../../scripts/expo';
import { signIn } from './gestures';
import { putAwayThePointer } from './keyboard';

export { expect };

// The browser reports every refused or cut request by itself, and journeys cause those on purpose.
const networkNoise = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend({
  /** The real server and the exported web app, on a database of this worker's own. */
  server: [
    async ({ browserName: _ }, use) => {
      const server = await launchScratchServer({
        webApp: exportedWebApp(path.join(appFolder, 'dist')),
      });
      await use(withTestKit(server));
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Whether the journey's clicks are made with the keyboard. */
  byKeyboard: [false, { scope: 'worker', option: true }],

  lab: async ({ server }, use) => use(await server.newLab()),

  /** Opens `address` on a new device, signed in as `person` if one is given. Any console error fails the test. */
  openAs: async ({ browser, server, byKeyboard }, use) => {
    const [devices, errors] = [[], []];
    await use(async (person, address = '/', options = {}) => {
      const device = await browser.newContext({ baseURL: server.url, ...options });
      devices.push(device);
      device.on('weberror', (error) => errors.push(String(error.error())));
      device.on(
        'console',
        (message) =>
          message.type() === 'error' &&
          !networkNoise.test(message.text()) &&
          errors.push(message.text()),
      );
      const page = await device.newPage();
      if (byKeyboard) putAwayThePointer(page);
      await page.goto(address);
      if (person) await signIn(page, person);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
    server.clock.reset();
    expect(errors).toEqual([]);
  },
});
