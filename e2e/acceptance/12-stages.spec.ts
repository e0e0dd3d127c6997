import { expect, test } from '../support/fixtures';
import { button, dialog, expectAccessible, field } from '../support/gestures';

test('acceptance check 12: stages are added and reordered, and one that holds an order stays', async ({
  lab,
  openAs,
}) => {
  const page = await openAs(lab.admin, '/services');
  await button(page, 'Add a service').click();
  await field(page, 'Service name').fill('Zirconia crown');
  await field(page, 'Price').fill('99,50');
  for (const name of ['Model', 'Glaze', 'Design']) {
    await button(page, 'New stage…').click();
    await field(page, 'Stage name').fill(name);
    await button(page, 'Save stage').click();
  }
  await button(page, 'Move Design up').click();
  await button(page, 'Save service').click();
  await expect(page.getByText('Model › Design › Glaze')).toBeVisible();
  await expect(page.getByText('$99.50')).toBeVisible();

  const [service] = (await lab.admin.get('/services')).items;
  const order = await lab.addOrder({ service });
  await lab.admin.post(`/orders/${order.id}/advance`, { version: order.version });
  const stored = async () => (await lab.admin.get('/stages')).items.map(({ name }) => name);

  await button(page, 'Stages').click();
  await button(page, 'Move Glaze down').click();
  await expect.poll(stored).toEqual(['Model', 'Design', 'Glaze']);

  const handleOf = (name) => page.getByRole('img', { name: `Drag ${name}` });
  await expect(handleOf('Model')).toHaveCSS('cursor', 'grab');
  const last = await handleOf('Glaze').boundingBox();
  await handleOf('Model').hover();
  await page.mouse.down();
  await page.mouse.move(last.x + last.width / 2, last.y + last.height, { steps: 15 });
  await page.mouse.up();
  await expect.poll(stored).toEqual(['Design', 'Glaze', 'Model']);
  await expectAccessible(page);

  for (const name of ['Glaze', 'Model']) {
    await button(page, `Actions for ${name}`).click();
    await button(page, 'Delete stage').click();
    await button(dialog(page), 'Delete').click();
    await expect(handleOf('Glaze')).toBeHidden();
  }
  await expect(page.getByText("Model can't be deleted while 1 order is in it.")).toBeVisible();
  expect(await stored()).toEqual(['Design', 'Model']);
});
