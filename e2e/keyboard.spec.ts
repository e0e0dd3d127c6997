import { expect, test } from './support/fixtures';
import { button, field } from './support/gestures';
import { orderEntry } from './support/orders';

async function tabTo(page, target) {
  await target.waitFor();
  for (let presses = 0; presses < 30; presses += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

test('an order is opened, moved and closed by keyboard, and a reload keeps its list and a half-typed comment', async ({
  lab,
  openAs,
}) => {
  const order = await lab.addOrder();
  const page = await openAs(lab.admin, '/settings');
  await button(page.getByRole('navigation'), 'Orders').press('Enter');
  await tabTo(page, orderEntry(page, order));
  await page.keyboard.press('Enter');
  await tabTo(page, button(page, 'Move to Model'));
  await page.keyboard.press('Enter');
  await expect(button(page, 'Move to Design')).toBeFocused();

  const [toast, action] = await Promise.all(
    ['Undo', 'Move to Design'].map((name) => button(page, name).boundingBox()),
  );
  expect(Math.abs(toast.y - action.y)).toBeGreaterThan(action.height);

  await page.getByRole('button', { name: /^(Close|Back)$/ }).press('Enter');
  await expect(orderEntry(page, order)).toBeFocused();

  await page.keyboard.press('Enter');
  await field(page, 'Comment').fill('The margin on 15');
  await page.reload();
  await expect(field(page, 'Comment')).toHaveValue('The margin on 15');
  const listBehind = page.locator('[inert]').getByText(order.patientRef);
  await expect(listBehind).toHaveCount(test.info().project.name === 'desktop' ? 1 : 0);
  await expect(page).toHaveTitle('#1 · Pontiva');
});
