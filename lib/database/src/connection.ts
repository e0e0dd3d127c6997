import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { PreparingClient } from './preparing-client';
import { waitingRoom } from './waiting-room';

/** Drizzle over the pool, or over the one connection of a transaction. */
export type Db = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

type Work<Result> = (db: Db) => Promise<Result>;

export interface Database {
  pool: pg.Pool;
  db: Db;
  /**
   * One transaction that first waits its turn behind others with the same `turnId`, on any server.
   * Writes use their lab's id, so two writes of one lab never interleave. Several turns are always
   * taken in the same order, so they can't deadlock.
   */
  inTurn: <Result>(turnId: string | string[], work: Work<Result>) => Promise<Result>;
  /** Several reads that see the database at one moment. */
  inSnapshot: <Result>(work: Work<Result>) => Promise<Result>;
}

const drizzleOver = (client: pg.Pool | pg.PoolClient): Db =>
  drizzle({ client, casing: 'snake_case' });

/** Further writes wait without a connection, so that one busy lab can't take the whole pool. */
const connectionsPerTurn = 3;

const awaitTurn = (turnId: string): string =>
  `select pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(turnId)}, 0))`;

export function connectDatabase(
  connectionString: string,
  onLostConnection: (error: Error) => void,
): Database {
  const pool = new pg.Pool({
    connectionString,
    Client: PreparingClient,
    // A plan made while a table was small goes with its connection.
    maxUses: 1000,
    max: 16,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    statement_timeout: 60_000,
    // Each side notices in about 15 s that the other has vanished, so no lab's turn stays taken.
    keepAlive: true,
    keepAliveInitialDelayMillis: 5000,
    options: [
      '-c tcp_keepalives_idle=5 -c tcp_keepalives_interval=2 -c tcp_keepalives_count=5',
      // Compiling a report takes PostgreSQL many times as long as running it.
      '-c jit=off',
    ].join(' '),
  });
  // A lost connection is reported on the client, and again on the pool if it was idle.
  pool.on('connect', (client) => client.on('error', onLostConnection));
  pool.on('error', () => undefined);

  // One Drizzle per connection, so that prepared statements are built once for each.
  const drizzles = new WeakMap<pg.PoolClient, Db>();

  async function transact<Result>(opening: string, work: Work<Result>): Promise<Result> {
    const client = await pool.connect();
    const db = drizzles.get(client) ?? drizzleOver(client);
    drizzles.set(client, db);
    let broken = false;
    try {
      await client.query(opening);
      const result = await work(db);
      const { command } = await client.query('commit');
      // After a failed statement PostgreSQL answers a commit by rolling back, without an error.
      if (command !== 'COMMIT') throw new Error('The transaction was rolled back.');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  const whenNearTurn = waitingRoom(connectionsPerTurn);

  function inTurn<Result>(turnId: string | string[], work: Work<Result>): Promise<Result> {
    const ids = [turnId].flat().sort();
    const run = (): Promise<Result> => transact(['begin', ...ids.map(awaitTurn)].join('; '), work);
    return ids[0] ? whenNearTurn(ids[0], run) : run();
  }

  return {
    pool,
    db: drizzleOver(pool),
    inTurn,
    inSnapshot: (work) => transact('begin isolation level repeatable read read only', work),
  };
}

/** A hot query that Drizzle builds once and PostgreSQL plans once. `name` must be unique. */
export function statement<Prepared>(
  name: string,
  build: (db: Db) => { prepare: (name: string) => Prepared },
): (db: Db) => Prepared {
  const built = new WeakMap<Db, Prepared>();
  return (db) => {
    const prepared = built.get(db) ?? build(db).prepare(name);
    built.set(db, prepared);
    return prepared;
  };
}
