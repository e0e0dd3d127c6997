import { createRequire } from 'node:module';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type { Database } from './connection';

// Found through the package, because this file moves when the server is bundled.
const packageFile = createRequire(import.meta.url).resolve('@pontiva/database/package.json');
const migrationsFolder = path.join(path.dirname(packageFile), 'migrations');

/** Brings our tables and the job queue's up to date. Servers that start together take turns. */
export async function migrateDatabase({ db, pool, inTurn }: Database): Promise<void> {
  await inTurn('migrations', async () => {
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    await migrate(db, { migrationsFolder });
  });
}
