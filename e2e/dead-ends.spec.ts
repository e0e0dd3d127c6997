import { expect, test } from './support/fixtures';
import { button, expectAccessible, goTo, shown, signIn } from './support/gestures';

test('a wrong role and a failed screen each leave a way on, and Back closes a sheet first @phone', async ({
  lab,
  page,
  server,
}) => {
  // Not through openAs, since React reports the failed screen in the console.
  await page.route('**/deferred-screens*', (route) => route.abort());
  await page.goto(`${server.url}/finance`);
  await signIn(page, await lab.addMember('technician'));
  await expect(page).toHaveTitle('No access · Pontiva');
  await button(page, 'Go to the start').click();

  await goTo(page, 'Orders');
  await expect(shown(page, 'This screen ran into a problem')).toBeVisible();
  await expectAccessible(page);
  await goTo(page, 'Settings');
  await page.unrouteAll();
  await button(page, 'Try again').click();

  await page.getByRole('button', { name: /^Password/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  // Playwright's own goBack waits for a navigation, and there is to be none.
  const devTools = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await devTools.send('Page.getNavigationHistory');
  await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveTitle('Settings · Pontiva');
});
