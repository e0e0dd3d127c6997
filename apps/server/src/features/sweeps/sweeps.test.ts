import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { dayMs, hourMs } from '@pontiva/domain/calendar';
import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';
import { sweepExpiredRows } from './expired-rows';
import { fileKeyColumns, sweepOrphanedFiles } from './orphaned-files';

const server = useTestServer();
const wrongDatabase = useTestServer();

const strayFile = async () => (await server.runtime.files.write(Readable.from(['stray']))).key;
const isStored = (key) => existsSync(server.runtime.files.pathOf(key));
const countOf = async (table) => (await server.sql(`select from ${table}`)).length;

test('every column that may name a file is known to the sweep', async () => {
  const namingNoFile = [
    'attempt_counts.key',
    'intake_keys.key_hash',
    'remembered_replies.key',
    'scanner_accounts.key_hash',
    'scanner_accounts.sealed_key',
  ];
  const suspects = await server.sql(`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and udt_name ~ 'text|varchar|json'
      and column_name ~ '(^|_)(key|file|path|photo|image|logo|signature)s?($|_)'`);
  const known = fileKeyColumns.map(
    (column) => `${getTableName(column.table)}.${toSnakeCase(column.name)}`,
  );
  expect(
    suspects.map(({ name }) => name).filter((name) => ![...known, ...namingNoFile].includes(name)),
    'Add it to fileKeyColumns, or its files will be swept. If it names none, list it in this test',
  ).toEqual([]);
});

test('a file goes a day after its last byte, unless a row names it', async () => {
  const lab = await server.newLab();
  const create = { width: 40, height: 30, channels: 3, background: 'white' };
  const picture = await sharp({ create }).png().toBuffer();
  const upload = (to) => lab.admin.request('post', to).attach('file', picture, 'picture.png');
  const { body: photo } = await upload(`/orders/${(await lab.addOrder()).id}/attachments`);
  await upload('/lab/logo');
  const downloads = ['', '?copy=thumbnail', '?copy=viewing']
    .map((copy) => `/files/${photo.id}${copy}`)
    .concat('/lab/logo');
  const before = await Promise.all(downloads.map((address) => lab.admin.get(address)));
  const stray = await strayFile();
  const arriving = new PassThrough();
  const uploading = server.runtime.files.write(arriving);
  arriving.write('the first half');

  server.clock.advance(23 * hourMs);
  await sweepOrphanedFiles(server.runtime);
  arriving.end();
  expect([stray, (await uploading).key].map(isStored)).toEqual([true, true]);

  server.clock.advance(2 * hourMs);
  await sweepOrphanedFiles(server.runtime);
  expect(isStored(stray)).toBe(false);
  expect(await Promise.all(downloads.map((address) => lab.admin.get(address)))).toEqual(before);
});

test('a server with the wrong database sweeps no file', async () => {
  await server.newLab();
  await sweepOrphanedFiles(server.runtime);
  const older = await strayFile();
  async function sweepWrongly() {
    wrongDatabase.clock.advance(2 * dayMs);
    await sweepOrphanedFiles({ ...wrongDatabase.runtime, files: server.runtime.files });
    wrongDatabase.clock.reset();
  }

  await sweepWrongly();
  expect(isStored(older), 'while it is empty').toBe(true);

  await (await wrongDatabase.newLab()).addClient();
  const newer = await strayFile();
  await sweepWrongly();
  expect([older, newer].map(isStored), 'once it has a lab').toEqual([true, true]);

  await rm(path.join(server.filesFolder, '.owner'));
  await sweepWrongly();
  expect(isStored(older), "without the folder's mark").toBe(true);
});

test('logins, codes, counters and replies go once they are of no more use', async () => {
  const lab = await server.newLab();
  await lab.admin.post('/invites', { role: 'technician' });
  await server.stranger.post('/auth/sign-in-code', { email: lab.admin.email });
  await server.sql(`select graphile_worker.permanently_fail_jobs(array[id])
    from graphile_worker.add_job('erase_bytes')`);
  await server.jobsSettled();
  const addStage = async (device) =>
    (await device.request('post', '/stages').set('Idempotency-Key', 'one').send({ name: 'Wax' }))
      .body;
  const stage = await addStage(lab.admin);
  const tables = [
    'sign_in_codes',
    'attempt_counts',
    'graphile_worker.jobs',
    'logins',
    'remembered_replies',
    'invites',
  ];
  async function tablesInUseAfter(days) {
    server.clock.advance(days * dayMs);
    await sweepExpiredRows(server.runtime);
    const counts = await Promise.all(tables.map(countOf));
    return tables.filter((_table, index) => counts[index] > 0);
  }

  expect(await tablesInUseAfter(0)).toEqual(tables);
  expect(await tablesInUseAfter(59)).toEqual(['logins', 'remembered_replies', 'invites']);
  expect(await tablesInUseAfter(30)).toEqual(['remembered_replies', 'invites']);
  expect(await addStage(await server.signInAgain(lab.admin))).toEqual(stage);
  expect(await tablesInUseAfter(10)).toEqual(['logins']);
});
