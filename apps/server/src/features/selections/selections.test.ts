import { expect, test } from 'vitest';
import { step } from '../../../test/order-steps';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const numbersOf = (orders) => orders.map(({ number }) => number);

test('a move takes the orders that it can, names the others, and can be undone', async () => {
  const lab = await server.newLab();
  const [client, service] = [await lab.addClient(), await lab.addService()];
  const add = () => lab.addOrder({ client, service });
  const [plain, stale] = [await add(), await add()];
  const held = await step(lab.admin, await add(), 'hold', { reason: 'Waiting for a bite' });
  const offRoute = await lab.addOrder({ service: await lab.addService({ stages: ['Model'] }) });
  await step(lab.admin, stale, 'advance');

  const { done, refused } = await lab.admin.post('/selection/move', {
    orders: [stale, plain, held, offRoute],
    stageId: service.stageIds[2],
  });
  expect(numbersOf(done)).toEqual([1]);
  expect(refused).toMatchObject([
    { number: 2, code: 'stale_version' },
    { number: 3, code: 'order_on_hold', reason: 'This order is on hold. Resume it first.' },
    { number: 4, code: 'stage_not_on_route' },
  ]);
  expect((await lab.admin.get(`/orders/${plain.id}`)).stageName).toBe('Glaze');

  const undone = await lab.admin.post('/selection/undo', { orders: done });
  expect((await lab.admin.get(`/orders/${plain.id}`)).stageEvents).toEqual([]);
  await lab.admin.post('/selection/move', { orders: undone.done });
  expect((await lab.admin.get(`/orders/${plain.id}`)).stageName).toBe('Model');
});

test('two people who deliver the same orders at once make one invoice for each', async () => {
  const lab = await server.newLab();
  const [client, service] = [await lab.addClient(), await lab.addService()];
  const add = () => lab.addOrder({ client, service });
  const orders = [await lab.makeReady(await add()), await lab.makeReady(await add()), await add()];
  const people = [lab.admin, await lab.addMember('technician')];

  const outcomes = await Promise.all(
    people.map((one) => one.post('/selection/deliver', { orders })),
  );
  expect(numbersOf(outcomes.flatMap(({ done }) => done))).toEqual([1, 2]);
  expect(outcomes[0].refused.at(-1)).toMatchObject({ number: 3, code: 'order_not_ready' });
  expect(JSON.stringify(outcomes)).not.toContain('200.00');
  expect((await lab.admin.get('/finance/entries')).items).toHaveLength(2);
});

test("another lab's order among them leaves every order as it was", async () => {
  const [lab, otherLab] = [await server.newLab(), await server.newLab()];
  const [own, foreign] = [await lab.addOrder(), await otherLab.addOrder()];
  const assigning = (orders) => ['/selection/assign', { orders, assigneeId: lab.admin.member.id }];

  expect((await lab.admin.refused('post', ...assigning([own, foreign]))).status).toBe(404);
  expect((await lab.admin.refused('post', ...assigning([own, own]))).status).toBe(400);
  expect((await lab.admin.get(`/orders/${own.id}`)).assigneeId).toBeNull();
  await lab.admin.post(...assigning([own]));
  expect((await lab.admin.get(`/orders/${own.id}`)).assigneeId).toBe(lab.admin.member.id);
});
