import { gzipSync } from 'node:zlib';
import { expect, test } from './support/fixtures';
import { shown } from './support/gestures';

test('the dashboard, charts included, loads at most 600 kB of gzipped script, all from our server @desktop', async ({
  lab,
  openAs,
  server,
}) => {
  await lab.deliver(await lab.addOrder());
  const signedIn = await openAs(lab.admin);
  const page = await signedIn.context().newPage();
  const responses = [];
  page.on('response', (response) => responses.push(response));

  await Promise.all([page.waitForResponse(/DrawnPlot/), page.goto('/')]);
  await expect(shown(page, 'Where work waits')).toBeVisible();

  const scripts = responses.filter((response) => response.url().endsWith('.js'));
  const sizes = await Promise.all(
    scripts.map(async (script) => gzipSync(await script.body()).length),
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(600_000);
  expect(
    responses.map((response) => response.url()).filter((url) => !url.startsWith(server.url)),
  ).toEqual([]);
});
