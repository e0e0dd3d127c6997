import { expect, test } from 'vitest';
import { useTestServer } from '../../test/server';

const server = useTestServer();

test('simultaneous repeats do the work once and all get its result', async () => {
  const { admin } = await server.newLab();
  const send = (name) =>
    admin.request('post', '/stages').set('Idempotency-Key', 'one').send({ name });

  const replies = await Promise.all(Array.from({ length: 10 }, () => send('Milling')));

  const { items } = await admin.get('/stages');
  expect(items).toHaveLength(1);
  for (const reply of replies) expect([reply.status, reply.body]).toEqual([201, items[0]]);
  expect((await send('Glaze')).body.code).toBe('idempotency_key_reused');
});

test("a key is its member's", async () => {
  const lab = await server.newLab();
  const second = await lab.addMember('admin');
  await lab.admin.request('post', '/stages').set('Idempotency-Key', 'same').send({ name: 'Model' });
  const reply = await second
    .request('post', '/stages')
    .set('Idempotency-Key', 'same')
    .send({ name: 'Glaze' });
  expect(reply.body.name).toBe('Glaze');
});

test('a repeat after a demotion does nothing, and shows no amount', async () => {
  const lab = await server.newLab();
  const [second, { clientId, lines }] = [await lab.addMember('admin'), await lab.addOrder()];
  const draft = {
    clientId,
    patientRef: 'PT-1',
    lines: [{ serviceId: lines[0].serviceId, qty: 1 }],
  };
  const send = () => second.request('post', '/orders').set('Idempotency-Key', 'one').send(draft);
  expect((await send()).body.total).toBe('100.00');

  await lab.admin.patch(`/members/${second.member.id}`, { role: 'technician' });

  expect((await send()).body.code).toBe('idempotency_key_reused');
  expect((await lab.admin.get('/orders')).items).toHaveLength(2);
});
