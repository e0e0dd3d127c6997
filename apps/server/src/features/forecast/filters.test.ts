import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

test('the list, its counts and the board filter by risk, which tells a client nothing', async () => {
  server.clock.set('2027-03-22T07:00:00Z');
  const lab = await server.newLab();
  const [client, service] = [await lab.addClient(), await lab.addService()];
  for (const day of ['19', '23', '25', '31'])
    await lab.addOrder({ client, service, dueDate: `2027-03-${day}` });
  const dentist = await lab.addMember('client', client);
  const numbersAt = async (actor, path) =>
    (await actor.get(path)).items.map(({ number }) => number).sort();

  expect(await numbersAt(lab.admin, '/orders?atRisk=true')).toEqual([2, 3]);
  expect(await numbersAt(lab.admin, '/orders?atRisk=false')).toEqual([1, 4]);
  expect(await numbersAt(lab.admin, '/board?atRisk=true')).toEqual([2, 3]);
  expect(await numbersAt(lab.admin, '/orders?needsAttention=true')).toEqual([1, 2, 3]);
  expect((await lab.admin.get('/orders/counts?needsAttention=true')).open).toBe(3);
  expect(await numbersAt(dentist, '/orders?atRisk=true')).toEqual([]);
  expect(await numbersAt(dentist, '/orders?needsAttention=true')).toEqual([1, 2]);
});
