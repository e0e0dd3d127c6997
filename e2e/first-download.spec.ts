import { gzipSync } from 'node:zlib';
import { expect, test } from './support/fixtures';
import { button, field, shown } from './support/gestures';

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

test('zod comes after the first download, checks replies, and keeps to the content policy @desktop', async ({
  openAs,
}) => {
  const page = await openAs(undefined, '/sign-in');
  const html = await (await page.request.get('/')).text();
  const scripts = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, address]) => address);
  expect(scripts).not.toEqual([]);
  for (const address of scripts) {
    const code = await (await page.request.get(address)).text();
    expect(code.includes('ZodError'), `zod in ${address}`).toBe(false);
  }

  const blocked = await page.evaluateHandle(() => {
    const addresses = [];
    document.addEventListener('securitypolicyviolation', (event) =>
      addresses.push(event.blockedURI),
    );
    return addresses;
  });
  await button(page, 'Create a lab').click();
  await button(page, 'Continue').click();
  await expect(field(page, 'Your name')).toHaveAttribute('aria-invalid', 'true');
  await page.goBack();
  await page.route('**/api/auth/sign-in', (route) => route.fulfill({ json: { welcome: true } }));
  await button(page, 'Sign in').click();
  await expect(shown(page, "can't read the server's answer")).toBeVisible();
  expect(await blocked.jsonValue()).toEqual([]);
});
