import { createRequire } from 'node:module';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type { Database } from './connection';

// Found through the package, because this file moves when the server is bundled.
const packageFile = createRequire(import.meta.url).resolve('@pontiva/database/package.json');
export const migrationsFolder = path.join(path.dirname(packageFile), 'migrations');

/** Brings our tables and the job queue's up to date. Servers that start together take turns. */
export async function migrateDatabase({ pool }: Database): Promise<void> {
  const client = await pool.connect();
  try {
    // A migration, and so the wait for one, may take longer than any query of a request.
    await client.query('set statement_timeout = 0');
    await client.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    client.release(true);
  }
}
