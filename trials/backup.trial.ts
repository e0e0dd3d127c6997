import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { folderFileStore } from '@pontiva/server/ports/file-store';
import { readEnvironment, settingsFrom } from '@pontiva/server/settings';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { everyRecordIn, labInEveryTable } from '../apps/server/test/every-table';
import { withTestKit } from '../apps/server/test/kit';
import { launchLocalServer } from '../dev/local-server';
import { printFigures } from './support/figures';
import { openSite, runProgram, scratchFolder } from './support/site';
import { startStubbornClients } from './support/stubborn-clients';

const schemas = ['public', 'drizzle', 'graphile_worker'];

async function fill({ settings, filesFolder }) {
  const server = await launchLocalServer({
    settings: settingsFrom(readEnvironment(settings)),
    filesFolder,
  });
  return labInEveryTable(withTestKit(server)).finally(server.stop);
}

/** Backs the site up as the operator's page says, and gives its records as the dump saw them. */
async function backUp({ settings: { DATABASE_URL, FILES_DIR } }, folder) {
  const witness = new pg.Client(DATABASE_URL);
  await witness.connect();
  const sql = async (text, values) => (await witness.query(text, values)).rows;
  await sql('begin isolation level repeatable read');
  const [{ snapshot }] = await sql('select pg_export_snapshot() as snapshot');
  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${folder}/pontiva.dump`,
    `--snapshot=${snapshot}`,
    DATABASE_URL,
  ]);
  await runProgram('cp', ['-Rp', `${FILES_DIR}/.`, `${folder}/files`]);
  return everyRecordIn(sql, schemas).finally(() => witness.end());
}

async function restore({ settings: { DATABASE_URL, FILES_DIR } }, folder) {
  await runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${DATABASE_URL}`,
    path.join(folder, 'pontiva.dump'),
  ]);
  await runProgram('cp', ['-Rp', `${folder}/files/.`, FILES_DIR]);
}

test('a backup taken during work restores into an empty database with every record and file', async () => {
  const original = await openSite();
  const lab = await fill(original);
  const server = await original.launch();
  const busyLab = await server.newLab();
  const clients = startStubbornClients({
    people: [busyLab.admin, await busyLab.addMember('admin')],
    client: await busyLab.addClient(),
    service: await busyLab.addService(),
    someServer: () => server,
  });
  onTestFinished(clients.stop);
  await expect.poll(() => clients.tally.cases.length).toBeGreaterThan(20);
  const backup = await scratchFolder();
  const records = await backUp(original, backup);
  expect(await clients.stop()).toEqual([]);

  const copy = await openSite({ TOKEN_SECRET: original.settings.TOKEN_SECRET });
  await restore(copy, backup);
  expect(await everyRecordIn(copy.sql, schemas)).toEqual(records);
  const keys = [
    ...records['public.attachments'].flatMap((row) => [
      row.file_key,
      row.thumbnail_key,
      row.viewing_key,
    ]),
    ...records['public.labs'].map((row) => row.logo_key),
  ].filter(Boolean);
  const bytesAt = ({ filesFolder }, key) => readFile(folderFileStore(filesFolder).pathOf(key));
  for (const key of keys) expect(await bytesAt(copy, key)).toEqual(await bytesAt(original, key));

  const [before, after] = [server.as(lab.admin), (await copy.launch()).as(lab.admin)];
  for (const list of [
    '/orders',
    '/clients?q=clinica',
    '/finance/entries',
    '/finance/balances',
    '/scans',
  ])
    expect(await after.get(list), list).toEqual(await before.get(list));
  const [last] = (await after.get('/orders?sort=-number')).items;
  const [{ id: serviceId }] = (await after.get('/services')).items;
  const next = {
    clientId: last.clientId,
    patientRef: 'P-1',
    lines: [{ serviceId, qty: 1, teeth: [11] }],
  };
  expect(await after.post('/orders', next)).toMatchObject({ number: last.number + 1 });
  printFigures({
    'Tables compared': Object.keys(records).length,
    'Records compared': Object.values(records).flat().length,
    'Files compared': keys.length,
  });
});
