import { setTimeout as pause } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { seededDice } from '../dev/dice';
import { databaseCable } from './support/database-cable';
import { medianAndMost, millisecondsFor, printFigures } from './support/figures';
import { openSite } from './support/site';
import { startStubbornClients } from './support/stubborn-clients';

const faults = 20;
const until = (condition) => vi.waitUntil(condition, { timeout: 60_000, interval: 20 });

async function twoServersUnderLoad(site, settings) {
  const servers = await Promise.all([site.launch(settings), site.launch(settings)]);
  const lab = await servers[0].newLab();
  const [client, service] = [await lab.addClient(), await lab.addService()];
  const people = await Promise.all([1, 2, 3, 4].map(() => lab.addMember('admin')));
  const dice = seededDice(8);
  const someServer = () => dice.pick(servers);
  const clients = startStubbornClients({ people, client, service, someServer });
  onTestFinished(clients.stop);
  /** A fault then comes in the middle of the work, at a different step each time. */
  function afterSomeWrites() {
    const goal = clients.tally.writes + dice.whole(10, 30);
    return until(() => clients.tally.writes >= goal);
  }
  return { servers, lab, clients, dice, afterSomeWrites };
}

async function expectAllWhole(site, admin, clients) {
  expect(await clients.stop(), 'nobody is refused or signed out').toEqual([]);
  const { cases, serverErrors, writes, retries } = clients.tally;
  expect(serverErrors).toEqual([]);

  const tables = {
    order: 'orders',
    comment: 'order_comments',
    file: 'attachments',
    payment: 'settlements',
  };
  for (const [record, table] of Object.entries(tables)) {
    const stored = await site.sql(`select id from ${table} order by id`);
    const acknowledged = cases.map((each) => each[record].id).sort();
    expect(
      stored.map(({ id }) => id),
      table,
    ).toEqual(acknowledged);
  }
  expect(
    await site.sql(`select distinct status,
      (select count(*)::int from order_lines where order_id = orders.id) as lines,
      (select count(*)::int from stage_events where order_id = orders.id) as stays,
      (select sum(amount) from finance_entries where order_id = orders.id) as invoiced
      from orders`),
  ).toEqual([{ status: 'delivered', lines: 1, stays: 3, invoiced: '100.00' }]);
  for (const table of ['orders', 'finance_entries'])
    expect(await site.sql(`select max(number), count(*)::int from ${table}`), 'no gap').toEqual([
      { max: cases.length, count: cases.length },
    ]);
  for (const { order, file } of cases) {
    const { body } = await admin.request('get', `/files/${file.id}`).responseType('blob');
    expect(String(body)).toBe(order.patientRef);
  }

  expect(
    await site.sql(`select id from finance_entries
      where paid <> (select coalesce(sum(amount), 0) from allocations where entry_id = finance_entries.id)`),
  ).toEqual([]);
  expect((await admin.get('/finance/balances')).items).toMatchObject([
    { balance: `${cases.length * 30}.00`, credit: '0.00' },
  ]);
  printFigures({
    'Writes acknowledged, each stored once': writes,
    'Orders taken from intake to a payment': cases.length,
    'Tries that were repeated': retries,
  });
}

test('20 kills lose no acknowledged write, and double none', async () => {
  const site = await openSite();
  const { servers, lab, clients, afterSomeWrites } = await twoServersUnderLoad(site);
  const restarts = [];
  await Promise.all(
    servers.map(async (_server, which) => {
      for (let kills = 0; kills < faults / 2; kills++) {
        await until(() => servers[which].logged('request completed').length >= 5);
        await afterSomeWrites();
        expect(await servers[which].signal('SIGKILL')).toBe('SIGKILL');
        restarts.push(await millisecondsFor(async () => (servers[which] = await site.launch())));
      }
    }),
  );
  await expectAllWhole(site, servers[0].as(lab.admin), clients);
  printFigures({ 'A killed server listens again after': medianAndMost(restarts) });
});

test('after each of 20 cuts of the database, both servers are back within 5 seconds', async () => {
  const site = await openSite();
  const cable = await databaseCable(site.settings.DATABASE_URL);
  const { servers, lab, clients, dice, afterSomeWrites } = await twoServersUnderLoad(site, {
    DATABASE_URL: cable.url,
  });
  const admins = servers.map((server) => server.as(lab.admin));
  const socket = io(servers[1].url, {
    auth: { token: lab.admin.accessToken },
    transports: ['websocket'],
    reconnectionDelay: 250,
    reconnectionDelayMax: 500,
  });
  onTestFinished(() => void socket.disconnect());

  const takesWrites = async (admin) => (await admin.send('patch', '/lab', { taxId: 'back' })).ok;
  const recoveries = [];
  for (let cuts = 0; cuts < faults; cuts++) {
    await afterSomeWrites();
    // Every other time PostgreSQL says goodbye first, as it does when it restarts.
    if (cuts % 2)
      await site.sql(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
    cable.cut();
    await pause(cuts === faults - 1 ? 5000 : dice.whole(0, 800));
    cable.mend();
    recoveries.push(
      await millisecondsFor(() =>
        Promise.all(admins.map((admin) => until(() => takesWrites(admin)))),
      ),
    );
  }
  expect(Math.max(...recoveries)).toBeLessThan(5000);

  let crossed = false;
  socket.on('records:changed', ({ paths }) => (crossed ||= paths.includes('/lab')));
  const socketsBack = await millisecondsFor(() =>
    until(async () => (await takesWrites(admins[0])) && crossed),
  );
  await expectAllWhole(site, admins[0], clients);

  // With the other server frozen, only this one's own job runner can empty the queue.
  for (const { pid } of servers) {
    process.kill(pid, 'SIGSTOP');
    const queued =
      await site.sql(`select (graphile_worker.add_job('erase_bytes', '{"keys": []}')).id
      from generate_series(1, 10)`);
    const ids = queued.map(({ id }) => id);
    await until(
      async () =>
        (await site.sql('select from graphile_worker.jobs where id = any($1)', [ids])).length < 10,
    );
    process.kill(pid, 'SIGCONT');
  }
  expect(await servers[0].signal('SIGTERM')).toBe(0);
  cable.cut();
  expect(await servers[1].signal('SIGTERM'), 'without its database').toBe(0);
  printFigures({
    'Both take writes again after': medianAndMost(recoveries),
    'Events cross servers again after a cut of 5 s, within': `${recoveries.at(-1) + socketsBack} ms`,
  });
});
