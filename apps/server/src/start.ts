import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import type { ServerParts } from './core/context';
import { redactingLog, standardOutput } from './core/logging';
import { exportedWebApp } from './http/web-app';
import { wallClock } from './ports/clock';
import { folderFileStore } from './ports/file-store';
import { smtpMailer } from './ports/mailer';
import { launchServer, type RunningServer } from './server';
import { readEnvironment, settingsFrom } from './settings';
import { checkSurroundings, whyNoStart } from './surroundings';
import { threadPool } from './threads/pool';

type OwnParts = Pick<ServerParts, 'pushSender' | 'scannerSourceFor'>;

const stopGraceMs = 60_000;
const firstParent = process.ppid;

async function launchFromEnvironment(ownParts: OwnParts, log: Logger): Promise<RunningServer> {
  const environment = readEnvironment(process.env);
  const { FILES_DIR, SMTP_URL, MAIL_FROM } = environment;
  await checkSurroundings(environment);
  return launchServer(
    {
      settings: settingsFrom(environment),
      clock: wallClock,
      log,
      files: folderFileStore(FILES_DIR),
      threads: threadPool(new URL('threads/entry.js', import.meta.url)),
      mailer: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : undefined,
      ...ownParts,
    },
    exportedWebApp(fileURLToPath(new URL('../../pontiva/dist', import.meta.url))),
  );
}

function stopOnSignal(server: RunningServer, log: Logger): void {
  async function stop(): Promise<void> {
    log.info('Pontiva is stopping');
    setTimeout(() => {
      log.warn('Pontiva stopped with work unfinished');
      process.exit(1);
    }, stopGraceMs);
    await server.stop();
    log.info('Pontiva has stopped');
    process.exit(0);
  }
  // Under npm, a signal to the process group arrives twice.
  let stopping: Promise<void> | undefined;
  const stopOnce = (): void => void (stopping ??= stop());
  process.on('SIGTERM', stopOnce).on('SIGINT', stopOnce);

  // A signal to npm alone reaches only its shell, and Debian's dies without passing it on.
  if (process.env.npm_lifecycle_event === 'start')
    setInterval(() => process.ppid !== firstParent && stopOnce(), 250);
}

/** Runs the production server as this process. An operator's own entry file may hand parts in. */
export async function startPontiva(ownParts: OwnParts = {}): Promise<void> {
  const log = redactingLog('info', standardOutput());
  // Node's own report would print a failed query's values.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'Pontiva crashed');
    process.exit(1);
  });
  const server = await launchFromEnvironment(ownParts, log).catch((error: unknown) => {
    console.error(`Pontiva cannot start.\n${whyNoStart(error)}`);
    process.exit(1);
  });
  stopOnSignal(server, log);
  const { publicUrl, trustedProxies } = server.runtime.settings;
  if (publicUrl.startsWith('https:') && !trustedProxies)
    log.warn("TRUST_PROXY is not set, so everyone shares the limits of the proxy's address");
  log.info({ port: server.port }, 'Pontiva is listening');
}
