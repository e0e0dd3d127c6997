import { beforeAll, expect, test } from 'vitest';
import { refusedStep, step } from '../../../test/order-steps';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
let lab, client, service, technician, dentist;

beforeAll(async () => {
  lab = await server.newLab();
  [client, service] = [await lab.addClient(), await lab.addService()];
  [technician, dentist] = [
    await lab.addMember('technician'),
    await lab.addMember('client', client),
  ];
});

test('a technician is sent no amount', async () => {
  const order = await lab.addOrder({ client, service, by: technician });
  const answers = [
    order,
    await step(technician, order, 'advance'),
    await technician.get('/orders'),
    await technician.get('/board'),
  ];
  expect(JSON.stringify(answers)).not.toMatch(/total|unitPrice|"[12]00\.00"/i);
});

test("a client user sees progress and prices, but nothing of the lab's staff", async () => {
  const order = await step(technician, await lab.addOrder({ client, service }), 'advance');
  await step(lab.admin, order, 'assign', { assigneeId: technician.member.id });

  const seen = await dentist.get(`/orders/${order.id}`);
  expect(seen).toMatchObject({ total: '200.00', stageEvents: [{ stageName: 'Model' }] });
  expect(JSON.stringify(seen)).not.toMatch(
    new RegExp(`history|assignee|Lena|${technician.member.id}`),
  );
  expect((await dentist.refused('get', '/board')).status).toBe(403);
  expect(await dentist.get('/orders?assigneeId=none')).toEqual(await dentist.get('/orders'));
});

test("another client's or lab's order is not there, by any path", async () => {
  const order = await lab.addOrder({ service });
  for (const outsider of [dentist, (await server.newLab()).admin]) {
    expect((await outsider.get(`/orders?clientId=${order.clientId}`)).items).toEqual([]);
    expect((await outsider.get(`/orders?q=${order.patientRef}`)).items).toEqual([]);
    expect((await outsider.get(`/orders/counts?clientId=${order.clientId}`)).open).toBe(0);
    expect((await outsider.refused('get', `/orders/${order.id}`)).status).toBe(404);
    expect((await refusedStep(outsider, order, 'cancel')).status).toBe(404);
    await expect(
      lab.addOrder({ client: { id: order.clientId }, service, by: outsider }),
    ).rejects.toThrow('404');
  }
});

test('a client user may cancel a received order, and take no other step', async () => {
  const order = await lab.addOrder({ client, service, by: dentist });
  for (const name of ['advance', 'move', 'undo', 'assign', 'hold', 'resume', 'deliver'])
    expect((await refusedStep(dentist, order, name)).status).toBe(403);
  expect((await dentist.refused('patch', `/orders/${order.id}`, order)).status).toBe(403);
  expect((await step(dentist, order, 'cancel')).status).toBe('cancelled');

  const started = await step(technician, await lab.addOrder({ client, service }), 'advance');
  expect(await refusedStep(dentist, started, 'cancel')).toMatchObject({
    status: 409,
    code: 'order_started',
  });
});

test("an order is assigned only to the lab's own staff", async () => {
  const order = await lab.addOrder({ client, service });
  const outsider = (await server.newLab()).admin;
  const assigning = ({ member }) =>
    refusedStep(technician, order, 'assign', { assigneeId: member.id });
  expect([(await assigning(dentist)).status, (await assigning(outsider)).status]).toEqual([
    400, 404,
  ]);

  const assigned = await step(technician, order, 'assign', { assigneeId: lab.admin.member.id });
  expect(assigned.history.at(-1)).toMatchObject({ aboutName: 'Ana Ribeiro', byName: 'Lena Sato' });
  expect(
    (await step(technician, assigned, 'assign', { assigneeId: null })).assigneeName,
  ).toBeNull();
});
