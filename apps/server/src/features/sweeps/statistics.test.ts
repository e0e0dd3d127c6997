import { expect, test } from 'vitest';
import { queryOnce } from '../../../../../dev/postgres';
import { copyOrder } from '../../../test/order-steps';
import { useTestServer } from '../../../test/server';
import { freshenStatistics } from './statistics';

const server = useTestServer();

test('the planner learns of a table that has grown', async () => {
  const order = await (await server.newLab()).addOrder();
  // A connection reports what it changed when it closes, and otherwise only after some seconds.
  const sql = (text, values) => queryOnce(server.runtime.settings.databaseUrl, text, values);
  await copyOrder({ sql }, order, 600);

  await expect
    .poll(async () => {
      await freshenStatistics(server.runtime);
      return server.sql("select reltuples from pg_class where relname = 'orders'");
    })
    .toEqual([{ reltuples: 601 }]);
});
