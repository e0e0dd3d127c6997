import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

test('a name that differs only in case or spaces is pointed out', async () => {
  const { admin } = await server.newLab();
  await admin.post('/clients', { clinicName: 'North Dental', contactName: 'Desk', taxId: '' });
  expect(await admin.refused('post', '/clients', { clinicName: ' north  dental ' })).toMatchObject({
    status: 409,
    errors: { clinicName: expect.stringContaining('already exists') },
  });
});

test('each role reads only its own share of a client', async () => {
  const lab = await server.newLab();
  const [own, other] = [await lab.addClient({ creditLimit: '500' }), await lab.addClient()];
  const [technician, dentist] = [
    await lab.addMember('technician'),
    await lab.addMember('client', own),
  ];
  const stranger = (await server.newLab()).admin;

  expect((await dentist.get(`/clients/${own.id}`)).creditLimit).toBe('500.00');
  expect(await technician.get(`/clients/${own.id}`)).not.toHaveProperty('creditLimit');
  expect((await dentist.refused('get', `/clients/${other.id}`)).status).toBe(404);
  expect((await dentist.refused('get', '/clients')).status).toBe(403);
  expect((await stranger.refused('patch', `/clients/${own.id}`, {})).status).toBe(404);
});

test('pages follow each other without a gap or a repeat', async () => {
  const lab = await server.newLab();
  for (const clinicName of ['beech', 'Ébano', 'Ash', 'Fir', 'Cedar'])
    await lab.addClient({ clinicName });
  const first = await lab.admin.get('/clients?limit=3');
  const second = await lab.admin.get(`/clients?limit=3&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map((client) => client.clinicName)).toEqual([
    'Ash',
    'beech',
    'Cedar',
    'Ébano',
    'Fir',
  ]);
  expect(second.nextCursor).toBeNull();
  expect((await lab.admin.refused('get', '/clients?cursor=nonsense')).status).toBe(400);
});

test('a client that has been used keeps its orders and balance, and can only be archived', async () => {
  const lab = await server.newLab();
  const [client, unused] = [await lab.addClient(), await lab.addClient()];
  const order = await lab.deliver(await lab.addOrder({ client }));
  await lab.admin.put(`/clients/${unused.id}/prices/${order.lines[0].serviceId}`, { price: '5' });

  await lab.admin.patch(`/clients/${client.id}`, { clinicName: 'North Dental', archived: true });
  expect((await lab.admin.refused('delete', `/clients/${client.id}`)).code).toBe('client_in_use');
  await lab.admin.delete(`/clients/${unused.id}`);

  expect((await lab.admin.get('/clients')).items).toMatchObject([
    { clinicName: 'North Dental', balance: '200.00' },
  ]);
  expect((await lab.admin.get(`/orders?clientId=${client.id}`)).items).toMatchObject([
    { id: order.id, clientName: 'North Dental' },
  ]);
  expect((await (await lab.addMember('technician')).get('/clients')).items[0]).not.toHaveProperty(
    'balance',
  );
  expect(
    (await lab.admin.refused('post', '/clients', { clinicName: ' north dental ' })).status,
  ).toBe(409);
});
