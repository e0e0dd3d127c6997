import { minuteMs } from '@pontiva/domain/calendar';
import { roomOf } from '@pontiva/server/realtime/rooms';
import { expect, test } from './support/fixtures';
import { button, goTo, shown } from './support/gestures';

test('an expired token costs a tab one refresh, whatever is in flight @desktop', async ({
  server,
  lab,
  openAs,
}) => {
  const order = await lab.addOrder();
  const page = await openAs(lab.admin, `/orders/${order.id}`);
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await button(secondTab, 'Add files').waitFor();
  await button(page, 'Add files').click();

  const refused = [];
  const answered = [];
  page.on('response', (response) =>
    (response.status() === 401 ? refused : answered).push(response.url()),
  );
  let letRefreshThrough;
  const held = new Promise((resolve) => (letRefreshThrough = resolve));
  await page.context().route('**/api/auth/refresh', (route) => held.then(() => route.continue()));

  server.clock.advance(16 * minuteMs);
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (
    await choosing
  ).setFiles({ name: 'bite.txt', mimeType: 'text/plain', buffer: Buffer.from('bite') });
  server.runtime.live.announce([roomOf.staff(lab.id)], 'records:changed', { paths: ['/'] });
  await expect
    .poll(() => refused.some((url) => url.endsWith('/attachments')) && refused.length > 5)
    .toBe(true);
  letRefreshThrough();

  await expect.poll(() => refused.filter((url) => !answered.includes(url))).toEqual([]);
  for (const tab of [page, secondTab]) await expect(shown(tab, 'bite.txt')).toHaveCount(1);
  expect(answered.filter((url) => url.endsWith('/auth/refresh'))).toHaveLength(1);
  expect((await lab.admin.get(`/orders/${order.id}`)).attachments).toHaveLength(1);

  await secondTab.goto('/settings');
  await button(secondTab, 'Sign out').click();
  for (const tab of [page, secondTab]) await expect(button(tab, 'Sign in')).toBeVisible();
});

test('a failing refresh or a lost database signs nobody out @phone', async ({
  server,
  lab,
  openAs,
}) => {
  const { patientRef } = await lab.addOrder();
  const page = await openAs(lab.admin, '/orders');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(patientRef);

  await page.route('**/api/auth/refresh', (route) => route.fulfill({ status: 503 }));
  await Promise.all([page.waitForResponse('**/api/auth/refresh'), page.reload()]);
  await expect(shown(page, patientRef)).toBeVisible();

  await server.sql(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await page.unrouteAll();
  await goTo(page, 'Team');
  await expect(shown(page, lab.admin.member.displayName)).toBeVisible();
});
