import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ticketCode } from '@pontiva/domain/tickets';
import { step } from '../apps/server/test/order-steps';
import { expect, test as base } from './support/fixtures';
import { button, choose, expectAccessible, field, shown } from './support/gestures';
import { region } from './support/orders';
import { deskScan, filmTicket } from './support/tickets';

const film = path.join(tmpdir(), `pontiva-camera-${process.pid}.y4m`);

const test = base.extend({
  launchOptions: async ({ launchOptions }, use) => {
    const fakeCamera = [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
      '--deny-permission-prompts',
    ];
    await use({ ...launchOptions, args: [...launchOptions.args, ...fakeCamera] });
    await rm(film, { force: true });
  },
});

const staysOf = async (lab, { id }) =>
  (await lab.admin.get(`/orders/${id}`)).stageEvents.map(({ stageName }) => stageName);

test('the camera reads a printed ticket, offline too, and moves its order once @phone', async ({
  server,
  lab,
  openAs,
}) => {
  const order = await lab.addOrder();
  await filmTicket(film, lab.admin, order);
  const page = await openAs(await lab.addMember('technician'), '/', { serviceWorkers: 'allow' });
  const [device, hosts] = [page.context(), new Set()];
  device.on('request', (request) => hosts.add(new URL(request.url()).origin));
  await expect(button(page, 'Take #1')).toBeVisible();

  await button(page, 'Read a ticket').click();
  await expect(shown(page, "allow it in the browser's settings")).toBeVisible();
  await button(page, 'Next stage').click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await device.setOffline(true);
  await device.grantPermissions(['camera']);
  await button(page, 'Try again').last().click();
  await expect(region(page, 'This batch · 1 moved')).toContainText(/Received → Model.*Queued/);
  await expectAccessible(page);
  await field(page, 'Ticket, order number or tray').fill('#1');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Order #1 is already in this batch.')).toBeVisible();
  await device.setOffline(false);
  await expect.poll(() => staysOf(lab, order)).toEqual(['Model']);

  await button(page, 'Back').click();
  await button(page, 'Read a ticket').click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
  expect(await staysOf(lab, order)).toEqual(['Model']);
  expect([...hosts]).toEqual([server.url]);
});

test('a desk scanner opens an order, and moves a batch without doubling or delivering @desktop', async ({
  server,
  lab,
  openAs,
}) => {
  const [client, service] = [await lab.addClient(), await lab.addService()];
  const add = () => lab.addOrder({ client, service });
  const [first, second, ready] = [await add(), await add(), await lab.makeReady(await add())];
  const foreign = await (await server.newLab()).addOrder();
  const page = await openAs(await lab.addMember('technician'));
  const scan = ({ id }) => deskScan(page, ticketCode(server.url, id));

  await expect(button(page, 'Take #1')).toBeVisible();
  await scan(second);
  await expect(page).toHaveURL(`/orders/${second.id}`);

  await button(page, 'Read a ticket').click();
  await expect(field(page, 'Ticket, order number or tray')).toBeFocused();
  await scan(foreign);
  await expect(shown(page, "That ticket is not this lab's.")).toBeVisible();

  await button(page, 'Next stage').click();
  for (const order of [first, first, second, ready]) await scan(order);
  await expect(region(page, 'This batch · 2 moved')).toContainText(
    'Not moved. This order is already ready.',
  );
  await expect.poll(() => staysOf(lab, second)).toEqual(['Model']);
  await button(page, 'Undo #2').click();
  await expect.poll(() => staysOf(lab, second)).toEqual([]);

  await button(page, 'Chosen stage').click();
  await choose(page, 'Stage', 'Glaze');
  await scan(second);
  await expect.poll(() => staysOf(lab, second)).toEqual(['Glaze']);

  await step(lab.admin, await lab.admin.get(`/orders/${first.id}`), 'hold', { reason: 'No bite' });
  await button(page, 'Undo #1').click();
  await expect(region(page, 'This batch · 2 moved')).toContainText('Someone else changed order #1');
  await page.reload();
  await expect(region(page, 'This batch · 2 moved')).toContainText('Someone else changed order #1');
  expect(await staysOf(lab, first)).toEqual(['Model']);
  expect((await lab.admin.get(`/orders/${ready.id}`)).status).toBe('ready');
});
