import { expect, test } from 'vitest';
import { refusedStep, step } from '../../../test/order-steps';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const edit = (actor, { id, version }, changes) =>
  actor.patch(`/orders/${id}`, { version, ...changes });

test('lines that stay keep their price when the list price rises, through to the invoice', async () => {
  const lab = await server.newLab();
  const service = await lab.addService();
  const order = await lab.addOrder({ service });
  await lab.admin.patch(`/services/${service.id}`, { price: '120.00' });
  const kept = { serviceId: service.id, qty: 3, teeth: [14, 15, 16] };

  const added = await edit(lab.admin, order, { lines: [kept, { serviceId: service.id, qty: 1 }] });
  expect(added.lines.map(({ unitPrice }) => unitPrice)).toEqual(['100.00', '120.00']);
  const delivered = await lab.deliver(await edit(lab.admin, added, { lines: [kept] }));

  expect(delivered.total).toBe('300.00');
  expect(
    await server.sql('select amount from finance_entries where order_id = $1', [order.id]),
  ).toEqual([{ amount: '300.00' }]);
  const [{ issueDate }] = (await lab.admin.get('/finance/entries')).items;
  for (const by of ['service', 'client']) {
    const report = `/reports/revenue-by-${by}?from=${issueDate}&to=${issueDate}`;
    expect((await lab.admin.get(report)).rows).toMatchObject([{ amount: '300.00' }]);
  }
  await expect(edit(lab.admin, delivered, { notes: 'Late' })).rejects.toThrow('order_delivered');
});

test('the route changes only with the lines, and keeps the present stage', async () => {
  const lab = await server.newLab();
  const service = await lab.addService();
  const guard = await lab.addService({ stages: ['Polish'] });
  const started = await step(lab.admin, await lab.addOrder({ service }), 'advance');
  await lab.admin.patch(`/services/${service.id}`, { stageIds: [] });

  expect((await edit(lab.admin, started, { lines: started.lines })).version).toBe(started.version);
  const noted = await edit(lab.admin, started, {
    lines: started.lines,
    notes: 'Light contacts',
    rush: true,
  });
  expect(noted).toMatchObject({ route: service.stageIds, version: started.version + 1 });
  expect(noted.history.at(-1)).toMatchObject({ kind: 'edited', note: 'notes, rush' });
  expect(await edit(lab.admin, noted, { lines: [{ serviceId: guard.id, qty: 1 }] })).toMatchObject({
    stageName: 'Model',
    route: [started.stageId, ...guard.stageIds],
    dueDate: started.dueDate,
  });
});

test('only an admin changes the client, which reprices the order and hides it from the old one', async () => {
  const lab = await server.newLab();
  const [client, other] = [await lab.addClient(), await lab.addClient({ discountPercent: 25 })];
  const [technician, dentist] = [
    await lab.addMember('technician'),
    await lab.addMember('client', client),
  ];
  const order = await lab.addOrder({ client });

  await expect(edit(technician, order, { clientId: other.id })).rejects.toThrow('403');
  expect((await edit(lab.admin, order, { clientId: other.id })).total).toBe('150.00');
  expect((await dentist.refused('get', `/orders/${order.id}`)).status).toBe(404);
});

test('an order without lines cannot start, and its first line sets its due date', async () => {
  server.clock.set('2027-03-22T12:00:00Z');
  const lab = await server.newLab();
  const order = await lab.addOrder();
  await server.sql('delete from order_lines where order_id = $1', [order.id]);
  await server.sql("update orders set units = 0, total = 0, route = '{}' where id = $1", [
    order.id,
  ]);
  expect((await refusedStep(lab.admin, order, 'advance')).code).toBe('order_needs_details');

  const denture = await lab.addService({ leadDays: 10 });
  const detailed = await edit(lab.admin, order, { lines: [{ serviceId: denture.id, qty: 1 }] });
  expect([order.dueDate, detailed.dueDate]).toEqual(['2027-03-29', '2027-04-05']);
  expect((await step(lab.admin, detailed, 'advance')).stageName).toBe('Model');
});

test("a due date survives saving, and passes at midnight in the lab's own zone", async () => {
  server.clock.set('2027-03-31T23:30:00-03:00');
  const lab = await server.newLab({ timeZone: 'America/Sao_Paulo' });
  let order = await lab.addOrder({ dueDate: '2027-03-31' });
  for (const notes of ['a', 'b', 'c'])
    order = await edit(lab.admin, order, { dueDate: order.dueDate, notes });
  expect(order).toMatchObject({ dueDate: '2027-03-31', overdue: false });
  expect((await lab.admin.get('/orders?overdue=true')).items).toEqual([]);

  server.clock.set('2027-04-01T00:01:00-03:00');
  expect((await lab.admin.get('/orders?overdue=true')).items).toMatchObject([{ overdue: true }]);
});
