import { createAdapter } from '@socket.io/postgres-adapter';
import pg, { type Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

const startAfresh = 'start-afresh';

/** The adapter would answer a refusal by asking again, for ever. */
const noAnswer = (): Promise<never> => new Promise(() => undefined);

/** Passes events between servers through PostgreSQL, until `stopped` aborts after `io` has closed. */
export function relayThrough(pool: Pool, io: Server, log: Logger, stopped: AbortSignal): void {
  let [engaged, interrupted] = [false, false];

  // To a client this looks like a lost connection, so it returns by itself and shows its login again.
  function dropSockets(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  // While this server was cut off, it and the others missed each other's events and sign-outs.
  function catchUp(): void {
    dropSockets();
    io.serverSideEmit(startAfresh);
  }

  // The adapter asks for a connection only to listen on. A cut while it starts to listen makes it
  // ask twice, and two listeners would deliver every event twice.
  async function connect(): Promise<Pick<PoolClient, 'release'>> {
    if (engaged || stopped.aborted) return noAnswer();
    engaged = true;
    const listener = new pg.Client(pool.options);
    const release = (): void => void listener.end();
    stopped.addEventListener('abort', release);
    listener.on('error', release).once('end', () => {
      [engaged, interrupted] = [false, true];
      stopped.removeEventListener('abort', release);
    });
    await listener.connect();
    if (interrupted) listener.once('drain', catchUp);
    return Object.assign(listener, { release });
  }

  io.adapter(
    createAdapter({ query: pool.query.bind(pool), connect } as Pool, {
      errorHandler: (err) => log.warn({ err }, 'socket adapter failed'),
    }),
  );
  io.on(startAfresh, dropSockets);
}
