import { expect, test } from 'vitest';
import { pagesAt } from '../../../test/papers';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

test('the round lists ready orders by clinic, with a note for each that shows amounts to admins only', async () => {
  const lab = await server.newLab();
  const [service, technician] = [await lab.addService(), await lab.addMember('technician')];
  const oak = await lab.addClient({ clinicName: 'Oak Street', address: '4 Oak Street' });
  const elm = await lab.addClient({ clinicName: 'elm Dental' });
  const ready = [];
  for (const client of [oak, elm, oak])
    ready.push(await lab.makeReady(await lab.addOrder({ client, service })));
  const unready = await lab.addOrder({ service });
  await lab.deliver(await lab.addOrder({ client: oak, service }));

  const first = await technician.get('/deliveries?limit=1');
  const second = await technician.get(`/deliveries?limit=1&cursor=${first.nextCursor}`);
  expect(first.items).toMatchObject([{ clinicName: 'elm Dental', orders: [{ number: 2 }] }]);
  expect(second).toMatchObject({
    items: [{ address: '4 Oak Street', readyOrders: 2, orders: [{ number: 1 }, { number: 3 }] }],
    nextCursor: null,
  });
  expect(second.items[0].orders[0]).not.toHaveProperty('total');

  const notes = `/deliveries/notes.pdf?ids=${ready.map(({ id }) => id)}`;
  expect(await pagesAt(lab.admin, notes)).toEqual([
    expect.stringMatching(/elm Dental.*#2 .*Total USD 200\.00/),
    expect.stringMatching(/4 Oak Street.*#1 .*#3 .*Total USD 400\.00.*Signature/),
  ]);
  const forTechnician = (await pagesAt(technician, notes)).join();
  expect(forTechnician).toContain(ready[2].patientRef);
  expect(forTechnician).not.toMatch(/\.00|USD|Amount/);
  expect((await technician.refused('get', `${notes},${unready.id}`)).detail).toBe(
    'Order #4 is not ready to deliver.',
  );
});
