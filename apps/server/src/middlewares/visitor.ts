import type { Db } from '@pontiva/database/connection';
import type { Runtime } from '../core/context';
import type { Visit } from '../http/visit';
import { onlyOnce } from './idempotency';

/** A caller as operations see them before, or apart from, any one lab. */
export interface Visitor {
  runtime: Runtime;
  address: string;
  userAgent: string;
  /** Honours the Idempotency-Key, as the account's. Hold the account's row or turn first. */
  once: (db: Db, accountId: string, input: unknown, work: () => Promise<string>) => Promise<string>;
}

export function visitorOf({ runtime, request }: Visit): Visitor {
  return {
    runtime,
    address: request.ip ?? '',
    userAgent: (request.get('user-agent') ?? '').slice(0, 300),
    once: (db, id, input, work) =>
      onlyOnce({ runtime, db, member: { id }, now: runtime.clock.now() }, request, input, work),
  };
}
