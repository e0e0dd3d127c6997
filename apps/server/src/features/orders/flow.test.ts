import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

test('an order passes its three stages, becomes ready and is invoiced on delivery', async () => {
  const lab = await server.newLab();
  const order = await lab.addOrder();
  expect(order).toMatchObject({ number: 1, total: '200.00', status: 'received' });

  const delivered = await lab.deliver(order);

  expect(delivered.stageEvents.map((stay) => stay.stageName)).toEqual(['Model', 'Design', 'Glaze']);
  expect((await lab.admin.get('/orders?q=1&status=delivered')).items).toMatchObject([
    { id: order.id },
  ]);
  expect(
    await server.sql('select amount from finance_entries where order_id = $1', [order.id]),
  ).toEqual([{ amount: '200.00' }]);
});
