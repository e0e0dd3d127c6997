import { copyOrder } from '../apps/server/test/order-steps';
import { expect, test } from './support/fixtures';
import { button, dialog, expectAccessible } from './support/gestures';
import { orderEntry, region } from './support/orders';

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The point at which to take hold of a card, once dragging has loaded. */
async function holdOn(card) {
  await expect(card.locator('..')).toHaveCSS('cursor', 'grab');
  return middleOf(card);
}

async function carry(page, card, column) {
  const [from, to] = [await holdOn(card), await middleOf(column)];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 15 });
}

const stagesEntered = async (lab, { id }) =>
  (await lab.admin.get(`/orders/${id}`)).stageEvents.map(({ stageName }) => stageName);

test('a card is dragged along its route, undone, and moved by keyboard @desktop', async ({
  lab,
  openAs,
}) => {
  await lab.addService();
  const order = await lab.addOrder({
    service: await lab.addService({ stages: ['Model', 'Glaze'] }),
  });
  const page = await openAs(await lab.addMember('technician'), '/board');
  const cardIn = (column) => orderEntry(region(page, column), order);

  await carry(page, cardIn('Received'), region(page, 'Design'));
  await expect(region(page, 'Design')).toHaveCSS('opacity', '0.4');
  await page.mouse.up();

  await carry(page, cardIn('Received'), region(page, 'Glaze'));
  await expect(page.getByText('Drop in Glaze')).toBeVisible();
  await page.mouse.up();
  await expect(cardIn('Glaze')).toBeVisible();
  await expect.poll(() => stagesEntered(lab, order)).toEqual(['Glaze']);

  await button(page, 'Undo').click();
  await expect(cardIn('Received')).toBeVisible();
  await expect.poll(() => stagesEntered(lab, order)).toEqual([]);
  await expect(page).toHaveURL(/\/board$/);

  await button(page, 'Move #1 to…').press('Enter');
  await expect(button(dialog(page), 'Design')).toHaveCount(0);
  await button(dialog(page), 'Model').press('Enter');
  await expect.poll(() => stagesEntered(lab, order)).toEqual(['Model']);
  await expectAccessible(page);
  await cardIn('Model').click();
  await expect(button(page, 'Move to Glaze')).toBeVisible();
});

test('a long press lifts a card, the edge scrolls to a far column, and the board opens there @phone', async ({
  lab,
  openAs,
}) => {
  const order = await lab.addOrder();
  const page = await openAs(lab.admin, '/board');
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { x, y } = await holdOn(orderEntry(page, order));

  await touch('touchStart', { x, y });
  await expect(region(page, 'Ready')).toHaveCSS('opacity', '0.4');
  for (const next of [250, 320, 370, 385]) await touch('touchMove', { x: next, y });
  await expect(region(page, 'Ready')).toBeInViewport({ ratio: 1 });
  await touch('touchMove', { x: 60, y });
  await expect(page.getByText('Drop in Glaze')).toBeVisible();
  await touch('touchEnd');

  await expect.poll(() => stagesEntered(lab, order)).toEqual(['Glaze']);

  await page.reload();
  await expect(orderEntry(region(page, 'Glaze'), order)).toBeInViewport({ ratio: 1 });
});

test('a column of 1,000 orders draws few cards and reads on as it scrolls @desktop', async ({
  lab,
  server,
  openAs,
}) => {
  await copyOrder(server, await lab.addOrder(), 999);
  const page = await openAs(lab.admin, '/board');
  const received = region(page, 'Received');
  await expect(received).toContainText('1,000');

  await received.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(received.getByText('COPY-720')).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
  expect(await received.getByText('COPY-').count()).toBeLessThan(25);
});
