import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A relay on loopback between servers and their database, which a trial can cut. */
export async function databaseCable(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const postgres = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const connections = new Set();
  let isCut = false;

  const relay = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.resetAndDestroy();
    const far = connect({ ...postgres, noDelay: true });
    connections.add(near);
    near.pipe(far).pipe(near);
    far.on('error', () => near.destroy());
    near
      .on('error', () => undefined)
      .on('close', () => {
        far.destroy();
        connections.delete(near);
      });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;
  for (const name of ['host', 'port']) url.searchParams.delete(name);
  return {
    url: url.href,
    cut() {
      isCut = true;
      for (const near of connections) near.destroy();
    },
    mend: () => (isCut = false),
  };
}
