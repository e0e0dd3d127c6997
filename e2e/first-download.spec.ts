import { expect, test } from './support/fixtures';
import { button, field } from './support/gestures';

test('zod comes after the first download, and keeps to the content policy @desktop', async ({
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
  expect(await blocked.jsonValue()).toEqual([]);
});
