import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

test('twenty orders made at once get twenty consecutive numbers', async () => {
  const lab = await server.newLab();
  const [client, service] = [await lab.addClient(), await lab.addService()];
  const orders = await Promise.all(
    Array.from({ length: 20 }, () => lab.addOrder({ client, service })),
  );
  expect(orders.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
    orders.map((_, index) => index + 1),
  );
});

test('the due date follows the longest lead time and skips closed dates', async () => {
  server.clock.set('2027-03-23T01:30:00Z');
  const lab = await server.newLab({ timeZone: 'America/Sao_Paulo' });
  const services = [
    await lab.addService(),
    await lab.addService({ leadDays: 2, stages: ['Model', 'Wax', 'Glaze'] }),
  ];
  const lines = services.map(({ id }) => ({ serviceId: id, qty: 1 }));
  const [[model, design, glaze], [, wax]] = services.map(({ stageIds }) => stageIds);

  expect(await lab.addOrder({ lines })).toMatchObject({
    dueDate: '2027-03-29',
    route: [model, design, wax, glaze],
  });
  await lab.admin.patch('/lab', { closedDates: ['2027-03-26', '2027-03-29'] });
  expect((await lab.addOrder({ lines })).dueDate).toBe('2027-03-31');
});

test('staff set any date, while a clinic may not pick a past one and an early one is rush', async () => {
  server.clock.set('2027-03-22T12:00:00Z');
  const lab = await server.newLab();
  const [client, service] = [await lab.addClient(), await lab.addService()];
  const dentist = await lab.addMember('client', client);
  const draft = (dueDate) => ({
    patientRef: 'A',
    dueDate,
    lines: [{ serviceId: service.id, qty: 1 }],
  });

  expect(await lab.addOrder({ client, service, dueDate: '2027-03-01' })).toMatchObject({
    overdue: true,
    rush: false,
  });
  expect((await dentist.refused('post', '/orders', draft('2027-03-21'))).errors).toHaveProperty(
    'dueDate',
  );
  expect(await dentist.post('/orders', draft('2027-03-22'))).toMatchObject({
    clientId: client.id,
    rush: true,
  });
  expect((await dentist.post('/orders', draft('2027-03-29'))).rush).toBe(false);
});

test("a price is the admin's, else the client's own, else the list price less the discount", async () => {
  const lab = await server.newLab();
  const client = await lab.addClient({ discountPercent: 10 });
  const [agreed, listed] = [await lab.addService(), await lab.addService({ price: '128.45' })];
  await server.sql(
    'insert into client_prices (lab_id, client_id, service_id, price) values ($1, $2, $3, 80)',
    [lab.id, client.id, agreed.id],
  );
  const lines = [
    { serviceId: agreed.id, qty: 1, unitPrice: '0' },
    { serviceId: agreed.id, qty: 2 },
    { serviceId: listed.id, qty: 1 },
  ];

  const order = await lab.addOrder({ client, lines });
  expect([...order.lines.map(({ unitPrice }) => unitPrice), order.total]).toEqual([
    '0.00',
    '80.00',
    '115.61',
    '275.61',
  ]);
  for (const by of [await lab.addMember('technician'), await lab.addMember('client', client)])
    await expect(lab.addOrder({ client, lines, by })).rejects.toThrow('403');
});

test('bad input is refused at its field and uses up no number', async () => {
  const lab = await server.newLab();
  const [client, service] = [await lab.addClient(), await lab.addService()];
  const line = { serviceId: service.id, qty: 2 };
  const [formerClient, formerService] = [await lab.addClient(), await lab.addService()];
  await lab.admin.patch(`/clients/${formerClient.id}`, { archived: true });
  await lab.admin.patch(`/services/${formerService.id}`, { archived: true });
  const faults = [
    ['clientId', { clientId: formerClient.id }],
    ['lines.0.serviceId', { lines: [{ ...line, serviceId: formerService.id }] }],
    ['clientId', { clientId: undefined }],
    ['patientRef', { patientRef: 'x'.repeat(41) }],
    ['dueDate', { dueDate: '2027-02-30' }],
    ['lines', { lines: [] }],
    ['lines', { lines: Array(51).fill(line) }],
    ['lines', { lines: [{ ...line, unitPrice: '9999999999.99' }] }],
    ['lines.0.qty', { lines: [{ ...line, qty: 33 }] }],
    ['lines.0.teeth', { lines: [{ ...line, teeth: [19] }] }],
    ['lines.0.teeth', { lines: [{ ...line, teeth: [11, 11] }] }],
  ];
  for (const [field, fault] of faults) {
    const draft = { clientId: client.id, patientRef: 'A', lines: [line], ...fault };
    expect(Object.keys((await lab.admin.refused('post', '/orders', draft)).errors)).toEqual([
      field,
    ]);
  }
  expect((await lab.addOrder({ client, service })).number).toBe(1);
});
