import { expect, test } from './support/fixtures';
import { button, dialog, field, goTo } from './support/gestures';
import { orderEntry } from './support/orders';

test.use({ byKeyboard: true });

test('an order is opened, moved and closed by keyboard, and a reload keeps its list and a half-typed comment', async ({
  lab,
  openAs,
}) => {
  const order = await lab.addOrder();
  const page = await openAs(lab.admin, '/settings');
  await goTo(page, 'Orders');
  await orderEntry(page, order).click();
  await button(page, 'Move to Model').click();
  await expect(button(page, 'Move to Design')).toBeFocused();

  const [toast, action] = await Promise.all(
    ['Undo', 'Move to Design'].map((name) => button(page, name).boundingBox()),
  );
  expect(Math.abs(toast.y - action.y)).toBeGreaterThan(action.height);

  await test.step('a sheet takes the focus from a menu, keeps it, and hands it back', async () => {
    const more = button(page, 'More actions').last();
    await more.click();
    await button(page, 'Put on hold').click();
    await expect(field(page, 'Reason')).toBeFocused();
    await button(dialog(page), 'Close').press('Shift+Tab');
    await expect(dialog(page).getByRole('button').last()).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(more).toBeFocused();
  });

  await page.getByRole('button', { name: /^(Close|Back)$/ }).click();
  await expect(orderEntry(page, order)).toBeFocused();

  await page.keyboard.press('Enter');
  await field(page, 'Comment').fill('The margin on 15');
  await page.reload();
  await expect(field(page, 'Comment')).toHaveValue('The margin on 15');
  const listBehind = page.locator('[inert]').getByText(order.patientRef);
  await expect(listBehind).toHaveCount(test.info().project.name === 'desktop' ? 1 : 0);
  await expect(page).toHaveTitle('#1 · Pontiva');
});

test('the keyboard skips the menu, goes through a long list in order, and is brought to a refused field @desktop', async ({
  lab,
  openAs,
}) => {
  const names = Array.from({ length: 45 }, (_, index) => `Clinic ${index + 10}`);
  await Promise.all(names.map((clinicName) => lab.addClient({ clinicName })));
  await lab.addService();
  const page = await openAs(lab.admin, '/clients');
  await page.reload();
  const firstRow = page.getByRole('button', { name: names[0] });
  await firstRow.waitFor();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Skip to the content')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('main')).toBeFocused();

  await firstRow.focus();
  for (const [key, order] of [
    ['Tab', names],
    ['ArrowUp', names.toReversed()],
  ])
    for (const name of order.slice(1)) {
      const row = page.locator('button', { hasText: name });
      await row.waitFor();
      await page.keyboard.press(key);
      await expect(row).toBeFocused();
    }

  await button(page, 'New order').click();
  await button(page, 'Create order').click();
  await expect(button(page, 'Client: Choose')).toBeFocused();
});

test('the / key goes to the search until it is turned off @desktop', async ({ lab, openAs }) => {
  const page = await openAs(lab.admin, '/settings');
  const shortcut = page.getByRole('switch', { name: 'The / key goes to search' });
  await shortcut.press('/');
  await expect(field(page, 'Find an order')).toBeFocused();
  await shortcut.uncheck();
  await shortcut.press('/');
  await expect(shortcut).toBeFocused();
});
