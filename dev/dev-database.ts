import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ServerSettings } from '@pontiva/server/settings';
import { seedDemoLab } from './demo/seed';
import { launchLocalServer } from './local-server';
import { ownDatabase, queryOnce } from './postgres';

async function holdsLabs(url: string): Promise<boolean> {
  return (await queryOnce(url, "select where to_regclass('labs') is not null")).length > 0;
}

/** The address of the development database. On the first start it gets the demo lab. */
export async function devDatabaseUrl(
  settings: Omit<ServerSettings, 'databaseUrl'>,
  filesFolder: string,
): Promise<string> {
  // Rows name stored files, so each checkout has a database of its own.
  const name = `pontiva_dev_${hash('sha256', filesFolder).slice(0, 8)}`;
  const finishedMark = path.join(filesFolder, '../database-name');
  const { url, drop } = await ownDatabase(name);
  if (existsSync(finishedMark) && (await holdsLabs(url))) return url;

  // A first start that was interrupted left half a lab.
  await drop();
  await ownDatabase(name);
  for (const left of [finishedMark, filesFolder]) await rm(left, { recursive: true, force: true });

  console.log('Making the demo lab. This happens once, and takes up to a minute.');
  const server = await launchLocalServer({
    settings: { ...settings, databaseUrl: url, port: 0, host: '127.0.0.1', recurringJobs: false },
    filesFolder,
    parts: { mailer: undefined, pushSender: undefined },
  });
  await seedDemoLab(server).finally(server.stop);
  await writeFile(finishedMark, name);
  return url;
}
