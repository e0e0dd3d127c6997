import { expect, test } from './support/fixtures';
import { button, shown } from './support/gestures';
import { labNetworkHost } from './support/hosts';
import { orderEntry } from './support/orders';

test("sign-in and writes work at a plain-HTTP address on the lab's network @phone", async ({
  server,
  lab,
  openAs,
}) => {
  const page = await openAs(lab.admin, `http://${labNetworkHost}:${server.port}/team`);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ blockedURI }) => console.error(blockedURI)),
  );
  await page.goto(new URL('/orders', page.url()).href);
  await expect(orderEntry(page, await lab.addOrder())).toBeVisible();
  await page.goBack();

  await button(page, 'Invite someone').click();
  await button(page, 'Make a code').click();
  await button(page, 'Copy code').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  const { items } = await lab.admin.get('/invites');
  await expect(page.getByText(items[0].code, { exact: true })).toBeVisible();
});
