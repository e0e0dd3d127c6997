import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ServerSettings } from '@pontiva/server/settings';
import { launchLocalServer, type LocalServer, type LocalServerOptions } from './local-server';
import { scratchDatabase } from './postgres';

interface ScratchOptions extends Pick<LocalServerOptions, 'webApp' | 'parts'> {
  settings?: Partial<ServerSettings>;
  /** A migrated database to copy, which is quicker than migrating. */
  template?: string;
}

/** A local server on loopback whose database and files go when it stops. */
export async function launchScratchServer({ template, ...options }: ScratchOptions = {}): Promise<
  LocalServer & { filesFolder: string }
> {
  const database = await scratchDatabase('test', template);
  const filesFolder = await mkdtemp(path.join(tmpdir(), 'pontiva-files-'));
  const settings: ServerSettings = {
    databaseUrl: database.url,
    tokenSecret: randomBytes(32).toString('hex'),
    publicUrl: '',
    port: 0,
    host: '127.0.0.1',
    recurringJobs: false,
    ...options.settings,
  };
  const server = await launchLocalServer({ ...options, settings, filesFolder });
  // The port is known only once the server listens.
  settings.publicUrl ||= server.url;
  const stop = async (): Promise<void> => {
    await server.stop();
    await Promise.all([database.drop(), rm(filesFolder, { recursive: true, force: true })]);
  };
  return { ...server, filesFolder, stop };
}
