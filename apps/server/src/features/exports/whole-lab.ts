import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { Db } from '@pontiva/database/connection';
import { sql } from 'drizzle-orm';
import type { LabContext, Runtime } from '../../core/context';
import { byteOrderMark, csvLines } from '../../core/csv';
import { Download } from '../../http/download';
import { originalPhoto } from '../files/photo-original';
import { exportedTables } from './exported-tables';
import { fileList } from './file-list';
import { rowsOf, type Listing, type TextRow } from './listing';
import { zipStream, type AddEntry } from './zip-stream';

const textOf = (lines: string[]): Readable => Readable.from(`${lines.join('\r\n')}\r\n`);

function readMe({ lab, now }: LabContext): string[] {
  return [
    `${lab.name}, as it stood at ${now.toISOString()}`,
    '',
    'Each CSV file holds one kind of record, in UTF-8. Records name each other by id.',
    `Amounts are in ${lab.currency}. Times are in UTC, and dates are the lab's (${lab.timeZone}).`,
    'Text that a spreadsheet would run as a formula has an apostrophe before it.',
    'attachments.csv gives the path of each file under files/.',
    'clients.csv, services.csv and client-prices.csv import into another lab, in that order.',
    'Passwords, keys and invite codes are left out.',
  ];
}

async function* csvOf(db: Db, labId: string, listing: Listing): AsyncGenerator<string> {
  yield byteOrderMark + csvLines([Object.keys(listing.columns)]);
  for await (const rows of rowsOf(db, labId, listing)) yield csvLines(rows);
}

/**
 * Resolves to the files that the records name. The CSVs wait on disk, so that a slow download
 * never keeps a database connection.
 */
async function addRecords(
  { runtime, lab }: LabContext,
  add: AddEntry,
  abandoned: AbortSignal,
): Promise<TextRow[]> {
  const { database, files } = runtime;
  const [waiting, named] = [new Map<string, string>(), new Array<TextRow>()];
  try {
    await database.inSnapshot(async (db) => {
      await db.execute(sql`set local time zone 'UTC'`);
      for (const [name, listing] of Object.entries(exportedTables)) {
        abandoned.throwIfAborted();
        const csv = Readable.from(csvOf(db, lab.id, listing), { objectMode: false });
        waiting.set(name, (await files.write(csv)).key);
      }
      for await (const rows of rowsOf(db, lab.id, fileList)) named.push(...rows);
    });
    for (const [name, key] of waiting)
      await add(`${name}.csv`, createReadStream(files.pathOf(key)));
    return named;
  } finally {
    await Promise.all([...waiting.values()].map(files.remove));
  }
}

function unlessGone(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function contentOf(runtime: Runtime, key: string, isPhoto: boolean): Promise<Readable> {
  return isPhoto
    ? originalPhoto(runtime, key)
    : (await open(runtime.files.pathOf(key))).createReadStream();
}

async function addFiles(
  { runtime, lab }: LabContext,
  add: AddEntry,
  named: TextRow[],
): Promise<void> {
  const gone: string[] = [];
  for (const [key, path, photo] of [[lab.logoKey, 'files/logo.png'], ...named]) {
    if (!key || !path) continue;
    const content = await contentOf(runtime, key, photo === 'true').catch(unlessGone);
    if (content) await add(path, content);
    else gone.push(path);
  }
  if (gone.length > 0)
    await add(
      'missing-files.txt',
      textOf(['These were no longer there when their turn came:', ...gone]),
    );
}

export function wholeLabDownload(context: LabContext): Download {
  const zip = zipStream(async (add, abandoned) => {
    await add('README.txt', textOf(readMe(context)));
    await addFiles(context, add, await addRecords(context, add, abandoned));
  });
  return new Download(`pontiva-${context.today}.zip`, 'application/zip', zip);
}
