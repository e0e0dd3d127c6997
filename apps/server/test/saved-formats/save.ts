// npm run save-format: keeps a small database and its files as this version stores them.
import { readFile, writeFile } from 'node:fs/promises';
import { migrationsFolder } from '@pontiva/database/migrate';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { launchScratchServer } from '../../../../dev/scratch-server';
import { version } from '../../../../package.json';
import { everyRecordIn, labInEveryTable } from '../every-table';
import { withTestKit } from '../kit';

const server = withTestKit(await launchScratchServer());
try {
  const { admin } = await labInEveryTable(server);
  const saved = {
    migrations: readMigrationFiles({ migrationsFolder }).map(({ hash }) => hash),
    admin: { email: admin.email, password: admin.password },
    balances: (await admin.get('/finance/balances')).items.map(({ clientId, balance, credit }) => ({
      clientId,
      balance,
      credit,
    })),
    tables: await everyRecordIn(server.sql),
    files: {},
  };
  const { keys, pathOf } = server.runtime.files;
  for await (const batch of keys())
    for (const key of batch) saved.files[key] = await readFile(pathOf(key), 'base64');

  const rowPerLine = JSON.stringify(saved, null, 1).replace(/\n {4,}|\n {3}(?=})/g, '');
  await writeFile(new URL(`${version}.json`, import.meta.url), `${rowPerLine}\n`);
  console.log(
    `Saved ${Object.values(saved.tables).flat().length} rows of ${Object.keys(saved.tables).length} tables, and ${Object.keys(saved.files).length} files, as ${version}.json.`,
  );
} finally {
  await server.stop();
}
