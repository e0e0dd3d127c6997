import type { ServerSettings } from '@pontiva/server/settings';
import { seedDemoLab } from './demo/seed';
import { launchLocalServer } from './local-server';
import { ownDatabase, queryOnce } from './postgres';

const name = 'pontiva_dev';
const unfinished = 'The demo lab is being made';

/** The address of the development database. On the first start it gets the demo lab. */
export async function devDatabaseUrl(
  settings: Omit<ServerSettings, 'databaseUrl'>,
  filesFolder: string,
): Promise<string> {
  const { url, drop } = await ownDatabase(name);
  const [state] = await queryOnce<{ migrated: boolean; note: string | null }>(
    url,
    "select to_regclass('labs') is not null as migrated, shobj_description(oid, 'pg_database') as note from pg_database where datname = current_database()",
  );
  if (state?.migrated && state.note !== unfinished) return url;

  // A first start that was interrupted left half a lab.
  await drop();
  await ownDatabase(name);
  await queryOnce(url, `comment on database ${name} is '${unfinished}'`);
  console.log('Making the demo lab. This happens once.');
  const server = await launchLocalServer({
    settings: { ...settings, databaseUrl: url, port: 0, host: '127.0.0.1', recurringJobs: false },
    filesFolder,
    parts: { mailer: undefined, pushSender: undefined },
  });
  await seedDemoLab(server).finally(server.stop);
  await queryOnce(url, `comment on database ${name} is null`);
  return url;
}
