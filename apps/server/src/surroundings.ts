import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import type { Environment } from './settings';

/** Its deepest cause, since Drizzle's own message is the whole query. */
function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error.cause ? reasonOf(error.cause) : error.message;
}

export function whyNoStart(error: unknown): string {
  const { syscall = '' } = error as NodeJS.ErrnoException;
  return ['listen', 'getaddrinfo'].includes(syscall)
    ? `PORT and HOST cannot be listened on: ${reasonOf(error)}.`
    : reasonOf(error);
}

async function tryFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  await rmdir(await mkdtemp(path.join(folder, '.probe-')));
}

async function tryDatabase(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  // The same failure reaches whichever call is waiting.
  client.on('error', () => undefined);
  try {
    await client.connect();
    const { rows } = await client.query("select where current_setting('server_encoding') = 'UTF8'");
    if (rows.length === 0) throw new Error('its encoding must be UTF8');
  } finally {
    await client.end();
  }
}

/** Throws one message that names every setting which is well formed but does not work. */
export async function checkSurroundings({ DATABASE_URL, FILES_DIR }: Environment): Promise<void> {
  const faults: string[] = [];
  const noting = (fault: string) => (error: unknown) =>
    faults.push(`${fault}: ${reasonOf(error)}.`);
  await tryDatabase(DATABASE_URL).catch(noting('DATABASE_URL leads to no usable database'));
  await tryFolder(FILES_DIR).catch(noting('FILES_DIR cannot be written to'));
  if (faults.length > 0) throw new Error(faults.join('\n'));
}
