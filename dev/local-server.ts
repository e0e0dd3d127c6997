import type { ServerParts } from '@pontiva/server/core/context';
import { redactingLog } from '@pontiva/server/core/logging';
import { folderFileStore } from '@pontiva/server/ports/file-store';
import { smtpMailer } from '@pontiva/server/ports/mailer';
import { launchServer, type RunningServer } from '@pontiva/server/server';
import type { ServerSettings } from '@pontiva/server/settings';
import { threadPool } from '@pontiva/server/threads/pool';
import express, { type RequestHandler } from 'express';
import { catchMail, type MailCatcher } from './mail-catcher';
import { mailInbox } from './mail-inbox';
import { settableClock, type SettableClock } from './settable-clock';
import { recordingPushSender, type RecordingPushSender } from './stand-ins/push';
import { scannerStandIn, type ScannerStandIn } from './stand-ins/scanner';

export const inboxPath = '/dev/mail';

export interface LocalServerOptions {
  settings: ServerSettings;
  filesFolder: string;
  webApp?: RequestHandler;
  /** Replaces a part, or with `undefined` leaves one out. */
  parts?: Partial<ServerParts>;
}

export interface LocalServer extends RunningServer {
  url: string;
  clock: SettableClock;
  mail: MailCatcher;
  push: RecordingPushSender;
  scanner: ScannerStandIn;
}

/** The real server, with the stand-ins handed in. */
export async function launchLocalServer({
  settings,
  filesFolder,
  webApp,
  parts,
}: LocalServerOptions): Promise<LocalServer> {
  const clock = settableClock();
  const [mail, push, scanner] = [await catchMail(), recordingPushSender(), scannerStandIn(clock)];
  const pages = express.Router().use(inboxPath, mailInbox(mail, settings.publicUrl + inboxPath));
  const server = await launchServer(
    {
      settings,
      clock,
      log: redactingLog('error'),
      files: folderFileStore(filesFolder),
      // A thread that compiles TypeScript is slow to start, so it is kept longer.
      threads: threadPool(new URL('thread-entry.js', import.meta.url), 30_000),
      mailer: smtpMailer(mail.url, 'Pontiva <pontiva@lab.example>'),
      pushSender: push,
      scannerSourceFor: scanner.sourceFor,
      ...parts,
    },
    webApp ? pages.use(webApp) : pages,
  );
  const stop = async (): Promise<void> => {
    await server.stop();
    await mail.stop();
  };
  return { ...server, url: `http://127.0.0.1:${server.port}`, clock, mail, push, scanner, stop };
}
