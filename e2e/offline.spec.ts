import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { step } from '../apps/server/test/order-steps';
import { pickFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { button, dialog, goTo, shown, signIn } from './support/gestures';
import {
  installed,
  loseSignal,
  remark,
  storedOn,
  untilStored,
  writeComment,
} from './support/offline';
import { orderEntry, region, timeline } from './support/orders';

test('work done offline outlasts a reload and a restart, and the server wins a conflict @phone', async ({
  lab,
  openAs,
}) => {
  const service = await lab.addService();
  const inModel = async (notes) =>
    step(lab.admin, await lab.addOrder({ service, notes }), 'advance');
  const [cancelled, contested, quiet] = [
    await inModel(),
    await inModel(),
    await inModel('Light contacts'),
  ];
  const page = await openAs(await lab.addMember('technician'), '/orders', installed);
  await untilStored(page, `${quiet.id}/comments`);
  await untilStored(page, 'Light contacts');

  await loseSignal(page);
  await page.reload();
  await expect(shown(page, /^Offline/)).toBeVisible();
  for (const order of [cancelled, contested]) {
    await orderEntry(page, order).click();
    await button(page, 'Move to Design').click();
    if (order === contested) await writeComment(page, 'Design started');
    await button(page, 'Back').click();
    await expect(orderEntry(page, order)).toContainText('Design');
  }
  await page.goto(`/orders/${quiet.id}`);
  await expect(shown(page, 'Light contacts')).toBeVisible();
  await button(page, 'Move to Design').click();
  await button(page, 'Move to Glaze').click();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Offline. 4 changes will be sent when you reconnect.')).toBeVisible();

  await step(lab.admin, cancelled, 'cancel');
  await step(lab.admin, contested, 'move', { stageId: contested.route[2] });
  const device = page.context();
  await page.close();
  await device.setOffline(false);
  const reopened = await device.newPage();
  await reopened.goto(`/orders/${contested.id}`);

  await expect(shown(reopened, /#1 was not made. This order has been cancelled/)).toBeVisible();
  await expect(shown(reopened, /#2 was not made. Someone else changed/)).toBeVisible();
  await expect(timeline(reopened)).toHaveText([/Model/, /Glaze/]);
  await expect(remark(reopened, /You · .*Design started/)).toHaveCount(1);
  await expect.poll(() => storedOn(reopened)).not.toContain('pontiva.outbox');
  expect(await lab.admin.get(`/orders/${quiet.id}`)).toMatchObject({
    stageEvents: [{ stageName: 'Model' }, { stageName: 'Design' }],
  });
});

test('five 8 MB photos outlast a reload and a second tab, and arrive once @desktop', async ({
  lab,
  openAs,
}) => {
  const address = `/orders/${(await lab.addOrder()).id}`;
  const create = { width: 400, height: 300, channels: 3, background: 'ivory' };
  const picture = await sharp({ create }).jpeg().toBuffer();
  const photos = [1, 2, 3, 4, 5].map((number) => ({
    name: `shade-${number}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([picture, randomBytes(8 * 1024 ** 2)]),
  }));
  const paths = photos.map(({ name }) => test.info().outputPath(name));
  await Promise.all(photos.map(({ buffer }, place) => writeFile(paths[place], buffer)));
  const page = await openAs(lab.admin, address, installed);
  await untilStored(page, `${address}/comments`);

  await loseSignal(page);
  await pickFiles(page, 'Add photos', 'Choose photos', paths);
  await writeComment(page, 'Shade photos');
  await expect(remark(page, 'Shade photos')).toContainText('Queued');
  await Promise.all(paths.map((path) => rm(path)));
  const secondTab = await page.context().newPage();
  await Promise.all([page.reload(), secondTab.goto(address)]);
  await writeComment(secondTab, 'Taken in daylight');
  for (const tab of [page, secondTab]) {
    await expect(tab.getByRole('article')).toHaveText([/QueuedShade photos/, /QueuedTaken/]);
    await expect(remark(tab, 'Shade photos').locator('img')).toHaveCount(5);
  }

  await page.context().setOffline(false);
  for (const tab of [page, secondTab])
    await expect(tab.getByRole('article')).toHaveText([/You · .*Shade photos/, /You · .*Taken/]);
  expect((await lab.admin.get(`${address}/comments`)).items).toMatchObject([
    { photos: photos.map(({ name, buffer }) => ({ name, sizeBytes: buffer.length })) },
    { text: 'Taken in daylight' },
  ]);
});

test("with only the server gone, a sign-out leaves nothing of the admin's for the next person @desktop", async ({
  lab,
  openAs,
}) => {
  const order = await lab.addOrder();
  const dentist = await lab.addMember('client', await lab.addClient());
  const page = await openAs(lab.admin, '/orders');
  await untilStored(page, order.patientRef);

  await page.route('**/api/**', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(shown(page, /^Offline/)).toBeVisible();
  await orderEntry(page, order).click();
  await expect(region(page, 'Work')).toContainText(order.lines[0].serviceName);
  await writeComment(page, 'Give them a discount');
  await goTo(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('1 unsent change');
  await button(dialog(page), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storedOn(page)).not.toMatch(new RegExp(`${order.patientRef}|discount`));

  await Promise.all([
    page.waitForResponse((reply) => reply.url().endsWith('/auth/sign-out') && reply.ok()),
    page.unrouteAll(),
  ]);
  await signIn(page, dentist);
  await untilStored(page, 'pontiva.reads');
  expect(await storedOn(page)).not.toContain(order.id);
  expect((await lab.admin.get(`/orders/${order.id}/comments`)).items).toEqual([]);
});

test('a comment outlasts an expired login, and its text a refusal @phone', async ({
  lab,
  openAs,
  server,
}) => {
  const client = await lab.addClient();
  const [order, dentist] = [await lab.addOrder({ client }), await lab.addMember('client', client)];
  const page = await openAs(dentist, `/orders/${order.id}`);
  await untilStored(page, order.patientRef);
  await page.context().setOffline(true);
  await writeComment(page, 'Please use shade A3');

  const clientId = (await lab.addClient()).id;
  await lab.admin.patch(`/orders/${order.id}`, { version: order.version, clientId });
  await server.sql("update logins set expires_at = '2000-01-01' where member_id = $1", [
    dentist.member.id,
  ]);
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/home');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storedOn(page)).toContain(order.patientRef);

  await signIn(page, dentist);
  await button(page, 'Review').click();
  await expect(dialog(page)).toContainText('Please use shade A3');
  await button(dialog(page), 'Discard').click();
  await expect(shown(page, 'could not be sent')).toHaveCount(0);
});
