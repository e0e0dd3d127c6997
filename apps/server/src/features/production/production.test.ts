import { expect, test } from 'vitest';
import { addMixedOrder } from '../../../test/mixed-order';
import { step } from '../../../test/order-steps';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const pathOf = (name) => `/reports/${name}?from=2027-03-01&to=2027-04-30`;
const report = (lab, name) => lab.admin.get(pathOf(name));

test('with no data the figures are zeros, in a zone with an old name too', async () => {
  const lab = await server.newLab({ timeZone: 'Asia/Calcutta' });
  const zeros = { finished: 0, onTime: 0, onTimePercent: 0 };
  expect(await report(lab, 'on-time-by-month')).toEqual({
    rows: [
      { month: '2027-03', ...zeros },
      { month: '2027-04', ...zeros },
    ],
    ...zeros,
  });
  expect(await report(lab, 'turnaround-by-service')).toEqual({
    rows: [],
    finished: 0,
    averageDays: 0,
  });
  expect(await report(lab, 'units-by-technician')).toEqual({ rows: [], units: 0 });
  expect(await report(lab, 'remakes-by-client')).toMatchObject({
    rows: [],
    remakes: 0,
    remakePercent: 0,
  });
});

test("figures follow the lab's calendar, and a split loses neither days nor units", async () => {
  server.clock.set('2027-03-22T12:00:00Z');
  const lab = await server.newLab({ timeZone: 'America/Sao_Paulo' });
  await lab.admin.patch('/lab', { closedDates: ['2027-03-26', '2027-03-29'] });
  const [{ order }, technician] = [await addMixedOrder(lab), await lab.addMember('technician')];
  const inDesign = await step(technician, await step(technician, order, 'advance'), 'advance');
  server.clock.set('2027-03-25T12:00:00Z');
  const part = await step(lab.admin, inDesign, 'split', { lineIds: [order.lines[1].id] });
  server.clock.set('2027-03-31T23:30:00-03:00');
  await lab.makeReady(await lab.admin.get(`/orders/${order.id}`));
  server.clock.set('2027-04-01T00:01:00-03:00');
  await lab.makeReady(part);

  expect(await report(lab, 'on-time-by-month')).toMatchObject({
    rows: [
      { finished: 1, onTime: 1 },
      { finished: 1, onTime: 0 },
    ],
    onTimePercent: 50,
  });
  expect(await report(lab, 'turnaround-by-service')).toMatchObject({
    rows: [
      { name: 'Night guard', averageDays: 6, onTimePercent: 0 },
      { name: 'Zirconia crown', averageDays: 5, onTimePercent: 100 },
    ],
    averageDays: 5.5,
  });
  const { text } = await lab.admin.send('get', `${pathOf('units-by-technician')}&format=csv`);
  expect(text.trim().split('\r\n')).toEqual([
    'Technician,Stage,Units',
    'Ana Ribeiro,Design,3',
    'Ana Ribeiro,Glaze,3',
    'Ana Ribeiro,Polish,1',
    'Lena Sato,Model,4',
  ]);
});

test('an order with one service on two lines counts once in its turnaround', async () => {
  server.clock.set('2027-04-30T23:59:00Z');
  const lab = await server.newLab();
  const line = { serviceId: (await lab.addService({ stages: [] })).id, qty: 1 };
  await lab.makeReady(await lab.addOrder({ lines: [line, line] }));
  expect((await report(lab, 'turnaround-by-service')).rows).toMatchObject([{ finished: 1 }]);
});

test('remakes are grouped by client and reason in any case, without cancelled ones', async () => {
  server.clock.set('2027-03-22T12:00:00Z');
  const lab = await server.newLab();
  const [first, second] = [
    await lab.deliver(await lab.addOrder()),
    await lab.deliver(await lab.addOrder()),
  ];
  const remake = ({ id }, reason, fault) =>
    lab.admin.post(`/orders/${id}/remake`, { reason, fault, chargePercent: 0 });
  await lab.makeReady(await remake(first, 'Shade', 'lab'));
  await lab.makeReady(await remake(first, 'shade', 'clinic'));
  await remake(second, 'shade');
  await step(lab.admin, await remake(second, 'Fit', 'lab'), 'cancel');

  expect(await report(lab, 'remakes-by-client')).toMatchObject({
    rows: [
      { clientId: first.clientId, reason: 'Shade', remakes: 2, labFault: 1, clinicFault: 1 },
      { clientId: second.clientId, reason: 'Shade', remakes: 1, labFault: 0, clinicFault: 0 },
    ],
    remakes: 3,
    remakePercent: 75,
  });
});
