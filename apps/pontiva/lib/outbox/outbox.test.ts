import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../../../server/test/server';
import { deviceOf, memoryStorage } from '../../test/device';
import { isWaiting } from './changes';

const server = useTestServer();
let lab, technician, newOrder;
beforeAll(async () => {
  lab = await server.newLab();
  technician = await lab.addMember('technician');
  const [client, service] = [await lab.addClient(), await lab.addService()];
  newOrder = () => lab.addOrder({ client, service });
});

const onServer = ({ id }) => lab.admin.get(`/orders/${id}`);
const stagesOf = async (order) => (await onServer(order)).stageEvents.map((stay) => stay.stageName);
const commentsOn = async ({ id }) => (await lab.admin.get(`/orders/${id}/comments`)).items;
const refusals = (device) => device.changes().map(({ refusal }) => refusal);

test('a run of moves and a comment arrive once, through a lost reply and a restart', async () => {
  const order = await newOrder();
  const device = deviceOf(technician, server.url, [order]);
  await device.move(order);
  await device.move(order);
  await device.comment(order, 'Glazing next');
  await device.move(order);
  expect(device.sees(order).stageId).toBe(order.route[2]);

  device.mishaps = [undefined, 'reply lost'];
  await device.outbox.send();
  expect(device.changes()).toHaveLength(3);
  await device.restart();
  await device.outbox.send();

  expect(device.changes()).toEqual([]);
  expect(await stagesOf(order)).toEqual(['Model', 'Design', 'Glaze']);
  expect(await commentsOn(order)).toMatchObject([{ text: 'Glazing next' }]);
});

test("someone else's move refuses the whole run, although a later version happens to fit", async () => {
  const order = await newOrder();
  const device = deviceOf(technician, server.url, [order]);
  await device.move(order);
  await device.move(order);
  await lab.admin.post(`/orders/${order.id}/move`, {
    version: order.version,
    stageId: order.route[2],
  });
  await device.outbox.send();

  expect(await stagesOf(order)).toEqual(['Glaze']);
  expect((await onServer(order)).status).toBe('in_production');
  expect(refusals(device)).toEqual(Array(2).fill(expect.stringContaining('Someone else changed')));
});

test('undo drops a move that never left, and takes back one that did or may have', async () => {
  const order = await newOrder();
  const device = deviceOf(technician, server.url, [order]);
  await device.outbox.takeBack(await device.move(order));
  expect(device.changes()).toEqual([]);

  for (const mishap of [undefined, 'reply lost', 'request lost']) {
    const move = await device.move(order);
    device.mishaps = [mishap];
    await device.outbox.send();
    await device.outbox.takeBack(move);
    expect(device.sees(order).status).toBe('received');
    await device.outbox.send();
    expect(device.changes()).toEqual([]);
    expect(await onServer(order)).toMatchObject({ status: 'received', stageEvents: [] });
  }
});

test("undo never takes back someone else's move", async () => {
  const order = await newOrder();
  const device = deviceOf(technician, server.url, [order]);
  const move = await device.move(order);
  await lab.admin.post(`/orders/${order.id}/advance`, { version: order.version });
  device.mishaps = ['reply lost'];
  await device.outbox.send();
  await device.outbox.takeBack(move);
  await device.outbox.send();
  expect(await stagesOf(order)).toEqual(['Model']);
});

test('a refused comment keeps its text, and neither it nor a failing order holds up the rest', async () => {
  const [failing, order] = [await newOrder(), await newOrder()];
  const device = deviceOf(technician, server.url, [failing, order]);
  const tooLong = 'a'.repeat(2001);
  await device.comment(failing, 'First');
  await device.comment(failing, 'Second');
  await device.comment(order, tooLong);
  await device.comment(order, 'Short');
  device.mishaps = ['request lost'];
  await device.outbox.send();

  expect(await commentsOn(order)).toMatchObject([{ text: 'Short' }]);
  expect(device.changes().map(({ text }) => text)).toEqual(['First', 'Second', tooLong]);
  expect(refusals(device)).toEqual([undefined, undefined, expect.any(String)]);
});

test('a queue outlasts an expired login, and is never sent as the next member', async () => {
  const [order, storage] = [await newOrder(), memoryStorage()];
  const expired = deviceOf({ ...technician, accessToken: 'expired' }, server.url, [order], storage);
  await expired.comment(order, 'From the bench');
  await expired.outbox.send();
  await deviceOf(lab.admin, server.url, [order], storage).outbox.send();
  expect(await commentsOn(order)).toEqual([]);

  await deviceOf(technician, server.url, [order], storage).outbox.send();
  expect(await commentsOn(order)).toMatchObject([{ authorId: technician.member.id }]);
});

test('a damaged change on the device holds up no other', async () => {
  const [order, storage] = [await newOrder(), memoryStorage()];
  await storage.setItem(`pontiva.outbox.${technician.member.id}.a`, '{"kind":"comm');
  await storage.setItem(`pontiva.outbox.${technician.member.id}.b`, '{"kind":"move"}');
  const device = deviceOf(technician, server.url, [order], storage);
  await device.comment(order, 'From the bench');
  await device.outbox.send();
  expect(await commentsOn(order)).toHaveLength(1);
  expect(device.changes()).toEqual([]);
});

const eitherOne = fc.constantFrom(0, 1);
const happening = fc.record({
  what: fc.constantFrom(
    ...['advance', 'advance', 'move', 'comment', 'comment', 'undo'],
    ...['send', 'send', 'send from two tabs', 'restart', 'read'],
  ),
  who: eitherOne,
  which: eitherOne,
  stage: fc.nat(2),
  mishaps: fc.array(fc.constantFrom(undefined, 'reply lost', 'request lost'), { maxLength: 4 }),
});

async function act(device, order, { what, stage, mishaps }, record) {
  if (what === 'advance' || what === 'move') {
    const step = what === 'move' ? { kind: what, stageId: order.route[stage] } : { kind: what };
    const move = await device.move(order, step);
    if (move) record.moves.push((record.undoable = move));
  } else if (what === 'undo') {
    if (record.undoable) await device.outbox.takeBack(record.undoable);
    record.undoable = undefined;
  } else if (what === 'comment') {
    const text = `Comment ${record.comments.length}`;
    record.comments.push({ orderId: order.id, text });
    await device.comment(order, text);
  } else if (what === 'restart') {
    await device.restart();
  } else if (what === 'read') {
    device.learn(await onServer(order));
  } else {
    device.mishaps = [...mishaps];
    await Promise.all([device.outbox.send(), what !== 'send' && device.openTab().send()]);
  }
}

test('through any mishaps no comment is lost or doubled, and every device ends as the server', async () => {
  const story = fc.array(happening, { minLength: 12, maxLength: 30, size: 'max' });
  const holds = fc.asyncProperty(story, async (happenings) => {
    const [people, orders] = [
      [lab.admin, technician],
      [await newOrder(), await newOrder()],
    ];
    const devices = people.map((person) => deviceOf(person, server.url, orders));
    const records = people.map(() => ({ moves: [], comments: [] }));
    for (const one of happenings)
      await act(devices[one.who], orders[one.which], one, records[one.who]);
    for (const device of devices) {
      device.mishaps = [];
      await device.outbox.send();
    }

    for (const order of await Promise.all(orders.map(onServer))) {
      const comments = await commentsOn(order);
      for (const [who, device] of devices.entries()) {
        const memberId = people[who].member.id;
        const onOrder = ({ orderId }) => orderId === order.id;
        expect(comments.filter(({ authorId }) => authorId === memberId)).toMatchObject(
          records[who].comments.filter(onOrder),
        );
        // Each stay is a different move of its maker's, from and to the stages that they saw.
        const meant = records[who].moves.filter(onOrder);
        for (const stay of order.stageEvents.filter(({ byMemberId }) => byMemberId === memberId)) {
          const place = meant.findIndex(
            ({ from, to }) => from.stageId === stay.fromStageId && to.stageId === stay.toStageId,
          );
          expect(place).not.toBe(-1);
          meant.splice(0, place + 1);
        }
        device.learn(order);
        const { status, stageId, version } = order;
        expect(device.sees(order)).toMatchObject({ status, stageId, version });
        expect(device.changes().filter(isWaiting)).toEqual([]);
      }
    }
  });
  await fc.assert(holds, { numRuns: 20 });
});
