import { fileURLToPath } from 'node:url';
import { redactingLog } from './core/logging';
import { exportedWebApp } from './http/web-app';
import { wallClock } from './ports/clock';
import { folderFileStore } from './ports/file-store';
import { smtpMailer } from './ports/mailer';
import { launchServer } from './server';
import { readEnvironment } from './settings';
import { threadPool } from './threads/pool';

try {
  const environment = readEnvironment(process.env);
  const { SMTP_URL, MAIL_FROM } = environment;
  const log = redactingLog('info');
  const server = await launchServer(
    {
      settings: {
        databaseUrl: environment.DATABASE_URL,
        tokenSecret: environment.TOKEN_SECRET,
        publicUrl: new URL(environment.PUBLIC_URL).origin,
        port: environment.PORT,
        host: environment.HOST,
        recurringJobs: true,
        closedToNewLabs: environment.NEW_LABS === 'closed',
      },
      clock: wallClock,
      log,
      files: folderFileStore(environment.FILES_DIR),
      threads: threadPool(new URL('threads/entry.js', import.meta.url)),
      mailer: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : undefined,
    },
    exportedWebApp(fileURLToPath(new URL('../../pontiva/dist', import.meta.url))),
  );
  log.info({ port: server.port }, 'Pontiva is listening');
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.stop());
} catch (error) {
  console.error(`Pontiva cannot start.\n${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
