import { once } from 'node:events';
import { createServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { connectDatabase } from '@pontiva/database/connection';
import { migrateDatabase } from '@pontiva/database/migrate';
import { hourMs } from '@pontiva/domain/calendar';
import type { RequestHandler } from 'express';
import { Server as SocketServer } from 'socket.io';
import type { Runtime, ServerParts } from './core/context';
import { deriveSecrets } from './core/secrets';
import { httpApp } from './http/app';
import { connectionDrain } from './http/draining';
import { runJobs } from './jobs/runner';
import { answerUnparsed } from './middlewares/problems';
import { admitSockets } from './realtime/admission';
import { liveOver } from './realtime/live';
import { relayThrough } from './realtime/relay';

export interface RunningServer {
  port: number;
  http: HttpServer;
  runtime: Runtime;
  /** Finishes the requests and jobs that are under way. */
  stop: () => Promise<void>;
}

const timeLimits = {
  // A scan of 1 GB on a slow line needs far longer than Node's five minutes.
  requestTimeout: 4 * hourMs,
  // Longer than proxies keep a connection, so that none sends a request just as it closes.
  keepAliveTimeout: 125_000,
};

/** Migrates the database, then serves the API, sockets and `webApp` on one port, and runs jobs. */
export async function launchServer(
  parts: ServerParts,
  webApp?: RequestHandler,
): Promise<RunningServer> {
  const { settings, log, clock } = parts;
  const database = connectDatabase(settings.databaseUrl, (err) =>
    log.warn({ err }, 'database connection lost'),
  );
  await migrateDatabase(database);

  // Other upgrades are left to whoever else listens, such as a proxy to the app's bundler.
  const io = new SocketServer({
    serveClient: false,
    destroyUpgrade: false,
    maxHttpBufferSize: 10_000,
  });
  const socketsClosed = new AbortController();
  relayThrough(database.pool, io, log, socketsClosed.signal);
  const runtime: Runtime = {
    ...parts,
    database,
    secrets: deriveSecrets(settings.tokenSecret, clock),
    live: liveOver(io),
  };
  admitSockets(io, runtime);

  const http = createServer(timeLimits, httpApp(runtime, webApp));
  http.on('clientError', answerUnparsed);
  io.attach(http);
  const drainConnections = connectionDrain(http);
  const jobs = await runJobs(runtime);
  await once(http.listen(settings.port, settings.host), 'listening');

  return {
    port: (http.address() as AddressInfo).port,
    http,
    runtime,
    stop: async () => {
      const closing = Promise.all([io.close(), jobs.stop()]);
      drainConnections();
      await closing;
      socketsClosed.abort();
      await Promise.all([parts.threads.destroy(), database.pool.end()]);
    },
  };
}
