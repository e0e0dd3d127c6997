import type { Db } from '@pontiva/database/connection';
import { attachments } from '@pontiva/database/schema/attachments';
import { labs } from '@pontiva/database/schema/labs';
import { dayMs } from '@pontiva/domain/calendar';
import { sql } from 'drizzle-orm';
import type { Runtime } from '../../core/context';

/** Every column that names a stored file. A file that none of them names is removed. */
export const fileKeyColumns = [
  attachments.fileKey,
  attachments.thumbnailKey,
  attachments.viewingKey,
  labs.logoKey,
];

/** Far longer than any request may take from a file's last byte to its row. */
const graceMs = dayMs;
const keysAtOnce = 10_000;

async function unnamedAmong(db: Db, keys: string[]): Promise<string[]> {
  const named = fileKeyColumns.map((column) => sql`except select ${column} from ${column.table}`);
  const { rows } = await db.execute<{ key: string }>(
    sql`select unnest(${sql.param(keys)}::text[]) as key ${sql.join(named, sql` `)}`,
  );
  return rows.map(({ key }) => key);
}

async function* unnamedKeys({ database: { db }, files }: Runtime): AsyncGenerator<string> {
  let batch: string[] = [];
  for await (const keys of files.keys()) {
    batch = batch.concat(keys);
    if (batch.length >= keysAtOnce) yield* await unnamedAmong(db, batch.splice(0));
  }
  yield* await unnamedAmong(db, batch);
}

/**
 * To a server that was given the wrong database, every file looks orphaned. So the folder must be
 * marked with a lab of this database, and a file from before its first lab is never removed.
 */
export async function sweepOrphanedFiles(runtime: Runtime): Promise<void> {
  const { database, files, clock, log } = runtime;
  const [firstLab] = await database.db.select().from(labs).orderBy(labs.createdAt).limit(1);
  if (!firstLab) return;
  const owner = await files.claim(firstLab.id);
  if ((await database.db.$count(labs, sql`${labs.id}::text = ${owner}`)) === 0)
    return log.warn('FILES_DIR belongs to another database, so no file is swept');

  const settled = new Date(clock.now().getTime() - graceMs);
  let removed = 0;
  for await (const key of unnamedKeys(runtime)) {
    const writtenAt = await files.writtenAt(key);
    if (!writtenAt || writtenAt < firstLab.createdAt || writtenAt > settled) continue;
    await files.remove(key);
    removed += 1;
  }
  if (removed > 0) log.info({ removed }, 'orphaned files swept');
}
