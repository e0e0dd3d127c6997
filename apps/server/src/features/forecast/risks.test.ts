import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

test('a new lab is warned by lead times, and only its staff are', async () => {
  server.clock.set('2027-03-22T07:00:00Z');
  const lab = await server.newLab();
  const [client, service] = [await lab.addClient(), await lab.addService()];
  const tight = await lab.addOrder({ client, service, dueDate: '2027-03-24' });
  await lab.addOrder({ client, service });
  await lab.addOrder({ client, service, dueDate: '2027-03-19' });

  expect((await lab.admin.get('/forecast')).atRisk).toEqual([
    {
      orderId: tight.id,
      finishDate: '2027-03-26',
      reason: 'Its 3 remaining stages need about 5 working days.',
    },
  ]);
  expect((await (await lab.addMember('client', client)).refused('get', '/forecast')).status).toBe(
    403,
  );
});

test("the lab's own pace and queue put an order at risk that its lead time would not", async () => {
  server.clock.set('2027-03-01T09:00:00Z');
  const lab = await server.newLab({ workingDays: [0, 1, 2, 3, 4, 5, 6] });
  const [client, service] = [
    await lab.addClient(),
    await lab.addService({ stages: ['Ceramic'], leadDays: 1 }),
  ];
  for (let day = 10; day < 20; day += 1) {
    server.clock.set(`2027-03-${day}T09:00:00Z`);
    await lab.makeReady(await lab.addOrder({ client, service }));
  }
  server.clock.set('2027-03-22T07:00:00Z');
  const last = await lab.addOrder({ client, service, dueDate: '2027-03-24' });
  expect((await lab.admin.get('/forecast')).atRisk).toEqual([]);

  await lab.addOrder({
    client,
    dueDate: '2027-03-20',
    lines: [{ serviceId: service.id, qty: 6, teeth: [] }],
  });
  expect((await lab.admin.get('/forecast')).atRisk).toEqual([
    {
      orderId: last.id,
      finishDate: '2027-03-25',
      reason: 'Ceramic has 6 units to do first, so it needs about 4 working days more.',
    },
  ]);
});
