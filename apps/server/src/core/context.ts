import type { Database, Db } from '@pontiva/database/connection';
import type { labs } from '@pontiva/database/schema/labs';
import type { members } from '@pontiva/database/schema/people';
import type { Day } from '@pontiva/domain/calendar';
import type { Logger } from 'pino';
import type { Piscina } from 'piscina';
import type { Clock } from '../ports/clock';
import type { FileStore } from '../ports/file-store';
import type { Mailer } from '../ports/mailer';
import type { PushSender } from '../ports/push-sender';
import type { ScannerSourceFor } from '../ports/scanner-source';
import type { Live } from '../realtime/live';
import type { ServerSettings } from '../settings';
import type { Scope } from './scope';
import type { Secrets } from './secrets';

export type LabRecord = typeof labs.$inferSelect;
export type MemberRecord = typeof members.$inferSelect;

/** What an entry point hands to the server. */
export interface ServerParts {
  settings: ServerSettings;
  clock: Clock;
  log: Logger;
  files: FileStore;
  threads: Piscina;
  mailer?: Mailer;
  pushSender?: PushSender;
  scannerSourceFor?: ScannerSourceFor;
}

/** The running server, as operations and jobs reach it. */
export interface Runtime extends ServerParts {
  database: Database;
  secrets: Secrets;
  live: Live;
}

/** Work inside one lab: a member's request, or a job, which has no member. */
export interface LabContext {
  runtime: Runtime;
  db: Db;
  lab: LabRecord;
  member: MemberRecord | null;
  scope: Scope;
  now: Date;
  today: Day;
}

/** Only a write has these. What is passed to them happens after the commit, or not at all. */
export interface Effects {
  announce: Live['announce'];
  afterCommit: (effect: () => void) => void;
}

export interface ReadContext extends LabContext {
  member: MemberRecord;
  /** Null when a program calls with an intake key. */
  loginId: string | null;
}

export type LabWriteContext = LabContext & Effects;
export type WriteContext = ReadContext & Effects;
