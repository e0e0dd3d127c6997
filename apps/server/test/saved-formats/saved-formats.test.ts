import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrationsFolder } from '@pontiva/database/migrate';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { queryOnce, scratchDatabase } from '../../../../dev/postgres';
import { launchScratchServer } from '../../../../dev/scratch-server';
import { everyRecordIn } from '../every-table';
import { withTestKit } from '../kit';

const formats = (await readdir(import.meta.dirname)).filter((name) => name.endsWith('.json'));

async function migrateAsFarAs(databaseUrl, count) {
  const folder = await mkdtemp(path.join(tmpdir(), 'pontiva-migrations-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(migrationsFolder, folder, { recursive: true });
  const journalFile = path.join(folder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(journalFile, JSON.stringify({ entries: entries.slice(0, count) }));
  const db = drizzle(databaseUrl);
  await migrate(db, { migrationsFolder: folder }).finally(() => db.$client.end());
}

/** In one statement, since foreign keys are checked at its end. */
async function loadRows(databaseUrl, tables) {
  const inserts = await queryOnce(
    databaseUrl,
    `select format('fill_%1$s as (insert into %1$I (%2$s) select %2$s from jsonb_populate_recordset(null::%1$I, $1::jsonb -> %3$L))',
        table_name, string_agg(quote_ident(column_name), ', '), 'public.' || table_name) as text
      from information_schema.columns where table_schema = 'public' and is_generated = 'NEVER' group by table_name`,
  );
  await queryOnce(databaseUrl, `with ${inserts.map(({ text }) => text).join(', ')} select`, [
    tables,
  ]);
}

async function serverOpening(saved) {
  const old = await scratchDatabase('format');
  onTestFinished(old.drop);
  await migrateAsFarAs(old.url, saved.migrations.length);
  await loadRows(old.url, saved.tables);
  const server = withTestKit(await launchScratchServer({ template: old.name }));
  onTestFinished(server.stop);
  for (const [key, content] of Object.entries(saved.files)) {
    const file = server.runtime.files.pathOf(key);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, content, 'base64');
  }
  return server;
}

test.each(formats)('what was saved in %s opens whole', async (name) => {
  const saved = JSON.parse(await readFile(path.join(import.meta.dirname, name), 'utf8'));
  expect(
    readMigrationFiles({ migrationsFolder })
      .slice(0, saved.migrations.length)
      .map(({ hash }) => hash),
    'A saved migration has changed. Add a new one instead, or if this version is unreleased, run npm run save-format',
  ).toEqual(saved.migrations);

  const server = await serverOpening(saved);
  const migrated = await everyRecordIn(server.sql);
  for (const [table, rows] of Object.entries(saved.tables)) {
    expect(migrated[table], table).toHaveLength(rows.length);
    for (const row of rows)
      expect(migrated[table], table).toContainEqual(expect.objectContaining(row));
  }

  const admin = await server.signInAgain(saved.admin);
  expect((await admin.get('/finance/balances')).items).toMatchObject(saved.balances);
  for (const { id, number, status, total } of saved.tables['public.orders'])
    expect(await admin.get(`/orders/${id}`)).toMatchObject({
      number,
      status,
      total: total.toFixed(2),
    });
  for (const file of saved.tables['public.attachments']) {
    const { body } = await admin.request('get', `/files/${file.id}`).responseType('blob');
    expect(body.toString('base64')).toBe(saved.files[file.file_key]);
  }
});
