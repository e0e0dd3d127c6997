import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

/** Passes events between servers through PostgreSQL. */
export function relayThrough(pool: Pool, io: Server, log: Logger): void {
  let interrupted = false;

  // The adapter asks for a connection only to listen on. While it had none, this server missed the
  // others' events and sign-outs, so its sockets must show their logins again and catch up.
  async function connect(): Promise<PoolClient> {
    const listener = await pool.connect();
    if (interrupted) listener.once('drain', () => io.local.disconnectSockets(true));
    return listener.once('end', () => {
      interrupted = true;
      listener.release(true);
    });
  }

  io.adapter(
    createAdapter({ query: pool.query.bind(pool), connect } as Pool, {
      errorHandler: (err) => log.warn({ err }, 'socket adapter failed'),
    }),
  );
}
