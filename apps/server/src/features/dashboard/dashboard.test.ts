import { hourMs } from '@pontiva/domain/calendar';
import { expect, test } from 'vitest';
import { billingOf } from '../../../test/billing';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

test('a new lab has every indicator at zero, and its first steps are ticked off as it takes them', async () => {
  const lab = await server.newLab();
  expect(await lab.admin.get('/dashboard')).toMatchObject({
    openOrders: 0,
    overdueOrders: 0,
    dueSoonOrders: 0,
    receivablesDueThisMonth: '0.00',
    payablesDueThisMonth: '0.00',
    revenueLast30Days: '0.00',
    revenuePrevious30Days: '0.00',
    stages: [],
    firstSteps: { service: false, client: false, team: false, order: false },
  });
  await lab.addOrder();
  const technician = await lab.addMember('technician');
  expect((await lab.admin.get('/dashboard')).firstSteps).toEqual({
    service: true,
    client: true,
    team: true,
    order: true,
  });
  expect((await technician.refused('get', '/dashboard')).status).toBe(403);
  const other = await server.newLab();
  expect((await other.admin.get('/dashboard')).firstSteps.order).toBe(false);
});

test('each count of orders equals the list that it opens', async () => {
  server.clock.set('2027-03-15T12:00:00Z');
  const lab = await server.newLab();
  const [client, service] = [await lab.addClient(), await lab.addService({ stages: ['Model'] })];
  const due = (day) => lab.addOrder({ client, service, dueDate: `2027-03-${day}` });
  for (const day of [18, 17, 15, 14, 10]) await due(day);
  await lab.makeReady(await due('01'));
  const cancelled = await due('02');
  await lab.admin.post(`/orders/${cancelled.id}/cancel`, { version: cancelled.version });

  const dashboard = await lab.admin.get('/dashboard');
  expect(dashboard).toMatchObject({
    openOrders: 6,
    receivedOrders: 5,
    readyOrders: 1,
    overdueOrders: 2,
    oldestOverdueDate: '2027-03-10',
    dueSoonOrders: 2,
    dueTodayOrders: 1,
  });
  for (const filter of ['open', 'overdue', 'dueSoon'])
    expect((await lab.admin.get(`/orders?${filter}=true`)).items).toHaveLength(
      dashboard[`${filter}Orders`],
    );
});

test('the bottleneck is the slowest stage that holds more than three orders, over the last 30 days', async () => {
  server.clock.set('2027-03-01T08:00:00Z');
  const lab = await server.newLab();
  const [client, service] = [await lab.addClient(), await lab.addService()];
  const move = (order, stage) =>
    lab.admin.post(`/orders/${order.id}/move`, {
      version: order.version,
      stageId: service.stageIds[stage],
    });
  const startIn = async (stage) => move(await lab.addOrder({ client, service }), stage);
  const loads = async () =>
    (await lab.admin.get('/dashboard')).stages.map((stage) => [
      stage.name,
      stage.orders,
      Math.round(stage.averageHours),
      stage.bottleneck,
    ]);

  let timed = await startIn(0);
  server.clock.advance(2 * hourMs);
  timed = await move(timed, 1);
  server.clock.advance(10 * hourMs);
  await move(timed, 2);
  for (const stage of [0, 0, 0, 1, 1, 1]) await startIn(stage);
  expect(await loads()).toEqual([
    ['Model', 3, 2, false],
    ['Design', 3, 10, false],
    ['Glaze', 1, 0, false],
  ]);

  await startIn(0);
  expect(await loads()).toContainEqual(['Model', 4, 2, true]);
  await startIn(1);
  expect((await loads()).slice(0, 2)).toEqual([
    ['Model', 4, 2, false],
    ['Design', 4, 10, true],
  ]);

  server.clock.set('2027-03-20T08:00:00Z');
  await lab.admin.refresh();
  server.clock.set('2027-03-31T08:00:00Z');
  expect((await loads()).map(([, , hours]) => hours)).toEqual([0, 0, 0]);
});

test("money follows the lab's calendar month and the 30 days that end today", async () => {
  server.clock.set('2027-04-01T01:30:00Z');
  const lab = await server.newLab({ timeZone: 'America/Sao_Paulo' });
  const [client, { invoice, bill, pay, voidEntry }] = [await lab.addClient(), billingOf(lab)];
  await invoice(client, '1.00', '2027-01-30');
  await invoice(client, '20.00', '2027-01-31');
  await pay(await invoice(client, '300.00', '2027-03-01'), '100.00');
  await invoice(client, '4000.00', '2027-03-02', { dueDate: '2027-04-01' });
  await invoice(client, '200.00', '2027-03-31');
  await voidEntry(await invoice(client, '80.00', '2027-03-31'));
  await bill('7.00', '2027-02-28');
  await bill('70.00', '2027-03-31');

  const dashboard = await lab.admin.get('/dashboard');
  expect(dashboard).toMatchObject({
    today: '2027-03-31',
    receivablesDueThisMonth: '400.00',
    receivablesFromEarlierMonths: '21.00',
    payablesDueThisMonth: '70.00',
    payablesFromEarlierMonths: '7.00',
    nextPayableDate: '2027-03-31',
    revenueLast30Days: '4200.00',
    revenuePrevious30Days: '320.00',
  });
  expect(dashboard.runningRevenue).toHaveLength(30);
  expect(dashboard.runningRevenue[0]).toEqual({
    date: '2027-03-02',
    last: '4000.00',
    previous: '20.00',
  });
  expect((await lab.admin.get('/reports/revenue-lines?from=2027-03-02&to=2027-03-31')).total).toBe(
    '4200.00',
  );
  expect(
    (
      await lab.admin.get(
        '/finance/entries/totals?kind=receivable&status=unpaid&dueFrom=2027-03-01&dueTo=2027-03-31',
      )
    ).left,
  ).toBe('400.00');
});

test('averages that round to the same figure still decide the bottleneck', async () => {
  const lab = await server.newLab();
  const [client, service] = [await lab.addClient(), await lab.addService()];
  const move = ({ id, version }, stage) =>
    lab.admin.post(`/orders/${id}/move`, { version, stageId: service.stageIds[stage] });
  let order;
  for (const stage of [0, 0, 0, 0, 1, 1, 1, 1, 1])
    order = await move(await lab.addOrder({ client, service }), stage);
  server.clock.advance(2000);
  await move(order, 0);

  const { stages } = await lab.admin.get('/dashboard');
  expect(stages.map(({ bottleneck }) => bottleneck)).toEqual([false, true, false]);
});
