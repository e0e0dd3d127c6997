import { sql } from 'drizzle-orm';
import type { Runtime } from '../../core/context';

/**
 * Autovacuum waits until a tenth of a table has changed. Until then PostgreSQL takes a new lab for
 * empty, and may read all of its rows again for each one of them.
 */
export async function freshenStatistics({ database: { db } }: Runtime): Promise<void> {
  const { rows } = await db.execute<{ relname: string }>(sql`select relname from pg_stat_user_tables
    where schemaname = current_schema() and n_mod_since_analyze > greatest(500, n_live_tup / 200)`);
  for (const { relname } of rows)
    await db.execute(sql`analyze (skip_locked) ${sql.identifier(relname)}`);
}
