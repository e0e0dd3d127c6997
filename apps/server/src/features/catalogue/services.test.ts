import { raisedBy } from '@pontiva/domain/pricing';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const pricesFor = async (reader, query = '') =>
  (await reader.get(`/services${query}`)).items.map(({ price }) => price);

test("a client user reads their own prices, never the list's or another client's", async () => {
  const lab = await server.newLab();
  const [own, other] = [await lab.addClient({ discountPercent: 10 }), await lab.addClient()];
  const bridge = await lab.addService({ name: 'Bridge', price: '128.45' });
  const crown = await lab.addService({ name: 'Crown', price: '77.77' });
  await lab.admin.put(`/clients/${own.id}/prices/${crown.id}`, { price: '2.675' });
  await lab.admin.put(`/clients/${other.id}/prices/${bridge.id}`, { price: '1.005' });
  const [dentist, technician] = [
    await lab.addMember('client', own),
    await lab.addMember('technician'),
  ];

  const amountsIn = async (reader, path) =>
    JSON.stringify(await reader.get(path)).match(/\d+\.\d\d/g);
  expect(await amountsIn(dentist, '/services')).toEqual(['115.61', '2.68']);
  expect(await amountsIn(technician, `/services?clientId=${own.id}`)).toBeNull();
  expect((await dentist.refused('get', `/services?clientId=${other.id}`)).status).toBe(404);
  expect(await pricesFor(lab.admin, `?clientId=${other.id}`)).toEqual(['1.01', '77.77']);

  await lab.admin.put(`/clients/${own.id}/prices/${crown.id}`, { price: null });
  expect(await pricesFor(dentist)).toEqual(['115.61', '69.99']);
});

test('editing a service leaves its orders alone, and only an unused one is deleted', async () => {
  const [lab, stranger] = [await server.newLab(), (await server.newLab()).admin];
  const [used, unused] = [await lab.addService(), await lab.addService()];
  const order = await lab.addOrder({
    lines: [{ serviceId: used.id, qty: 3, teeth: [14, 15, 16] }],
  });
  const ownPrice = `/clients/${order.clientId}/prices/${unused.id}`;
  await lab.admin.put(ownPrice, { price: '5' });
  await lab.admin.patch(`/services/${used.id}`, { price: '120', stageIds: [], archived: true });

  expect(await lab.admin.get(`/orders/${order.id}`)).toMatchObject({
    total: '300.00',
    route: used.stageIds,
  });
  expect(await pricesFor(lab.admin, '?archived=false')).toEqual(['100.00']);
  expect((await lab.admin.refused('delete', `/services/${used.id}`)).code).toBe('service_in_use');
  expect((await stranger.refused('delete', `/services/${unused.id}`)).status).toBe(404);
  expect((await stranger.refused('put', ownPrice, { price: null })).status).toBe(404);
  await lab.admin.delete(`/services/${unused.id}`);
  expect(await pricesFor(lab.admin)).toEqual(['120.00']);
});

test('a price rise gives what its preview showed, and skips archived services', async () => {
  const lab = await server.newLab();
  const before = ['1.00', '128.45', '8888888888.89', '50.00'];
  const services = [];
  for (const [index, price] of before.entries())
    services.push(await lab.addService({ name: `Service ${index}`, price }));
  await lab.admin.patch(`/services/${services[3].id}`, { archived: true });
  const client = await lab.addClient();
  await lab.admin.put(`/clients/${client.id}/prices/${services[0].id}`, { price: '10' });
  const ownPrice = async () => (await pricesFor(lab.admin, `?clientId=${client.id}`))[0];

  expect(await lab.admin.post('/services/price-change', { percent: 4.5 })).toEqual({ changed: 3 });
  const raised = ['1.05', '134.23', '9288888888.89'];
  expect(before.slice(0, 3).map((price) => raisedBy(price, 4.5))).toEqual(raised);
  expect(
    (await lab.admin.refused('post', '/services/price-change', { percent: 50 })).errors,
  ).toHaveProperty('percent');
  expect(await pricesFor(lab.admin)).toEqual([...raised, '50.00']);
  expect(await ownPrice()).toBe('10.00');

  await lab.admin.post('/services/price-change', { percent: -10, clientPricesToo: true });
  expect(await ownPrice()).toBe('9.00');
});

test('the starter catalogue adds only what the lab lacks', async () => {
  const lab = await server.newLab();
  const own = await lab.addService({ name: 'zirconia crown', stages: ['MODEL'] });
  expect(await lab.admin.post('/services/starter-catalogue')).toEqual({ added: 13 });
  expect(await lab.admin.post('/services/starter-catalogue')).toEqual({ added: 0 });
  const { items } = await lab.admin.get('/services');
  expect(items.at(-1)).toMatchObject(own);
  expect(new Set(items.map(({ stageIds }) => stageIds[0]))).toEqual(new Set(own.stageIds));
});
