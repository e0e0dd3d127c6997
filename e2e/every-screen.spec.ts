import { demoLogins, demoPassword } from '../dev/demo/logins';
import { seedSmallLab } from '../dev/demo/seed';
import { test as base, expect } from './support/fixtures';
import { expectAccessible, shown } from './support/gestures';
import { addressOf, routesByRole } from './support/routes';
import { doubleTextSize, textFaults } from './support/text-faults';

// A worker's fixture, so the lab is filled once and on a server that no other journey uses.
const test = base.extend({
  smallLab: [
    async ({ server }, use) => use(await seedSmallLab(server)),
    { scope: 'worker', auto: true, timeout: 240_000 },
  ],
});
test.describe.configure({ mode: 'default', timeout: 360_000 });

const computer = { colorScheme: 'light' };
const smallPhone = { colorScheme: 'dark', viewport: { width: 360, height: 740 }, hasTouch: true };

/** Gives a way to open an address without loading the app again, and to wait for all its reads. */
function visitorOf(page) {
  const underWay = new Set();
  page.on('request', (request) => underWay.add(request));
  for (const end of ['requestfinished', 'requestfailed'])
    page.on(end, (request) => underWay.delete(request));

  return async (address) => {
    await page.evaluate((url) => {
      if (new URL(url, origin).pathname !== location.pathname) document.title = '';
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, address);
    await expect(async () => {
      expect(await page.title()).toMatch(/. · Pontiva$/);
      expect(
        await page
          .getByLabel(/^Loading$/)
          .filter({ visible: true })
          .count(),
      ).toBe(0);
      expect(underWay.size).toBe(0);
    }).toPass({ intervals: [50], timeout: 30_000 });
  };
}

/** Text and controls that reach past the window's sides, other than in a strip made to scroll. */
function sidewaysOverflow() {
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], button, input, svg')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
    })
    .map((element) => element.textContent || element.outerHTML.slice(0, 120));
}

async function walk(page, addresses) {
  const visit = visitorOf(page);
  for (const address of addresses)
    await test.step(`${address} at ${page.viewportSize().width} px`, async () => {
      await visit(address);
      await expectAccessible(page);
      expect(await page.evaluate(sidewaysOverflow)).toEqual([]);
      await expect.poll(() => page.evaluate(textFaults)).toEqual([]);
      await expect(shown(page, /ran into a problem|could not be loaded|^Not allowed/)).toBeHidden();
    });
}

for (const [role, routes] of Object.entries(routesByRole))
  test(`${role}: every screen has a title, fits and passes axe, light on a computer and dark on a phone with text at 200% @desktop`, async ({
    openAs,
    server,
  }) => {
    const person = demoLogins[role] && { email: demoLogins[role], password: demoPassword };
    const reader = person && (await server.signInAgain(person));
    const addresses = await Promise.all(
      routes.map(([file, , address]) => addressOf(reader?.get, file, address)),
    );
    const start = person ? '/more' : '/nowhere';
    const [desk, phone] = await Promise.all(
      [computer, smallPhone].map((device) => openAs(person, start, device)),
    );
    await doubleTextSize(phone);
    await Promise.all([walk(desk, addresses), walk(phone, addresses)]);
  });
