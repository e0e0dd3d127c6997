import { cp, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { exportedWebApp } from '@pontiva/server/http/web-app';
import { launchLocalServer } from '../dev/local-server';
import { appFolder } from '../scripts/expo';
import { expect, test as base } from './support/fixtures';
import { goTo, shown } from './support/gestures';
import { installed, loseSignal } from './support/offline';
import { orderEntry, region } from './support/orders';

/** As in a real release, every script gets a new address and the old ones are gone. */
async function rebuild(folder) {
  const [before, after] = ['_expo/static/js/web/', '_expo/static/js/next/'];
  await rename(path.join(folder, before), path.join(folder, after));
  const scripts = (await readdir(path.join(folder, after))).map((name) => after + name);
  const pageStamps = /name="release" content="|url:"index.html",revision:"/;
  for (const file of ['index.html', 'sw.js', ...scripts].map((name) => path.join(folder, name))) {
    const text = await readFile(file, 'utf8');
    await writeFile(file, text.replaceAll(before, after).replace(pageStamps, '$&next'));
  }
}

const test = base.extend({
  /** Another server on the same database, with a copy of the web app that it may replace. */
  site: async ({ server: { runtime, filesFolder } }, use, info) => {
    const folder = info.outputPath('web');
    await cp(path.join(appFolder, 'dist'), folder, { recursive: true });
    const launch = (port) =>
      launchLocalServer({
        settings: { ...runtime.settings, port },
        filesFolder,
        webApp: exportedWebApp(folder),
      });
    let running = await launch(0);
    const { url, port } = running;
    async function stop() {
      await running?.stop();
      running = undefined;
    }
    async function release() {
      await stop();
      await rebuild(folder);
      running = await launch(port);
    }
    await use({ url, release, stop });
    await stop();
  },
});

const runsNextRelease = (page) =>
  expect(page.locator('script[src*="/js/next/"]').first()).toBeAttached();

test('a new release reaches the installed web app with no stale or blank page @desktop', async ({
  site,
  lab,
  openAs,
}) => {
  const order = await lab.addOrder();
  const page = await openAs(lab.admin, '/orders', { ...installed, baseURL: site.url });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);

  await site.release();
  await expect(shown(page, 'A new version of Pontiva is ready.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await orderEntry(page, order).click();
  await expect(region(page, 'Work')).toBeVisible();

  await goTo(page, /^Board/);
  await runsNextRelease(page);
  await expect(orderEntry(region(page, 'Received'), order)).toBeVisible();

  await site.stop();
  await loseSignal(page);
  await page.reload();
  await runsNextRelease(page);
  await orderEntry(region(page, 'Received'), order).click();
  await expect(region(page, 'Work')).toBeVisible();
});
