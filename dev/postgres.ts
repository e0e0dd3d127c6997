import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const user = userInfo().username;

const asksForPassword = 'it asks for a password';
const exampleAddress = '  export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/postgres';
const cureByOwnUser = [
  'Start the PostgreSQL server, then either let your user create databases:',
  `  sudo -u postgres createuser --createdb ${user}`,
  'or name a login that may:',
  exampleAddress,
];
const cureByPassword = [
  'Name a running server, and a login that may create databases:',
  exampleAddress,
  'To make such a login:',
  '  sudo -u postgres createuser --createdb --pwprompt USER',
];

function likelyAddresses(): string[] {
  const login = encodeURIComponent(user);
  const sockets = ['/var/run/postgresql', '/tmp'].filter((folder) =>
    existsSync(`${folder}/.s.PGSQL.5432`),
  );
  return [
    ...sockets.map((folder) => `postgres://${login}@localhost/postgres?host=${folder}`),
    `postgres://${login}@localhost:5432/postgres`,
    'postgres://postgres@localhost:5432/postgres',
  ];
}

export async function queryOnce<Row extends pg.QueryResultRow>(
  address: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: address, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** The address of a PostgreSQL login that may create databases. Throws the cure if there is none. */
export async function findPostgres(given = process.env.DATABASE_URL): Promise<string> {
  const reasons: string[] = [];
  for (const address of given ? [given] : likelyAddresses()) {
    try {
      const allowed = await queryOnce(
        address,
        'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)',
      );
      if (allowed.length > 0) return address;
      reasons.push('the login may not create databases');
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      reasons.push(message.startsWith('SASL') ? asksForPassword : message || String(code));
    }
  }
  const cure = given || reasons[0] === asksForPassword ? cureByPassword : cureByOwnUser;
  throw new Error([`Pontiva cannot use PostgreSQL: ${reasons[0]}.`, ...cure].join('\n'));
}

interface OwnDatabase {
  name: string;
  url: string;
  drop: () => Promise<unknown>;
}

/** `with (force)` is refused to a plain login while autovacuum is at work in the database. */
async function dropDatabase(address: string, name: string): Promise<void> {
  const quoted = pg.escapeIdentifier(name);
  await queryOnce(address, `alter database ${quoted} allow_connections false`);
  await queryOnce(
    address,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await queryOnce(address, `drop database ${quoted}`);
}

/** A UTF-8 database of our own beside the one that the address names. An existing one is kept. */
export async function ownDatabase(name: string, template?: string): Promise<OwnDatabase> {
  const address = await findPostgres();
  const quoted = pg.escapeIdentifier(name);
  const existing = await queryOnce(address, 'select from pg_database where datname = $1', [name]);
  if (existing.length === 0)
    await queryOnce(
      address,
      `create database ${quoted} encoding 'UTF8' template ${pg.escapeIdentifier(template ?? 'template0')}`,
    );
  const url = new URL(address);
  url.pathname = name;
  return { name, url: url.href, drop: () => dropDatabase(address, name) };
}

export function scratchDatabase(purpose: string, template?: string): Promise<OwnDatabase> {
  return ownDatabase(`pontiva_${purpose}_${randomBytes(6).toString('hex')}`, template);
}
