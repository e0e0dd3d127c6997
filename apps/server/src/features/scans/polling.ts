import { labs } from '@pontiva/database/schema/labs';
import { scannerAccounts as accounts } from '@pontiva/database/schema/scans';
import { minuteMs } from '@pontiva/domain/calendar';
import { sinceAfterPoll } from '@pontiva/domain/scan-polls';
import { and, eq, isNotNull, isNull, lt } from 'drizzle-orm';
import type { Runtime } from '../../core/context';
import { writeForLab } from '../../core/lab-write';
import { Refusal } from '../../core/refusal';
import type { OfferedScan, ScannerSource } from '../../ports/scanner-source';
import { storeOffer, unlessStalled } from './fetching';
import { announceScanner } from './news';

type Account = typeof accounts.$inferSelect;

interface PollOutcome {
  since: Date;
  /** A sentence for the admin. */
  trouble?: string;
}

const usualPatienceMs = 20_000;
const accountsAtOnce = 8;
/** A round ends before the next begins, so a slow service never takes up every job worker. */
const roundMs = 30_000;
/** How long other rounds leave an account alone while one downloads from it. */
const leaseMs = 10 * minuteMs;

/** A source's own message may hold its key or a patient's reference, so it is neither shown nor logged. */
function reasonFor({ log }: Runtime, labId: string, error: unknown, otherwise: string): string {
  const reason = error instanceof Refusal ? error.message : otherwise;
  log.warn(
    { labId, reason, type: error instanceof Error ? error.name : typeof error },
    'scanner poll failed',
  );
  return reason;
}

async function collect(
  runtime: Runtime,
  { labId, since }: Account,
  source: ScannerSource,
  patienceMs: number,
): Promise<PollOutcome> {
  const askedAt = runtime.clock.now();
  const [stored, failed]: [OfferedScan[], OfferedScan[]] = [[], []];
  let reason: string | undefined;
  for (const offer of await unlessStalled(source.listNew(since), patienceMs)) {
    try {
      await storeOffer(runtime, labId, offer, patienceMs);
      stored.push(offer);
    } catch (error) {
      reason = reasonFor(runtime, labId, error, 'A file did not arrive whole.');
      failed.push(offer);
    }
  }
  return {
    since: sinceAfterPoll({ since, askedAt, stored, failed }),
    trouble:
      reason &&
      `${failed.length === 1 ? 'One scan' : `${failed.length} scans`} could not be stored. ${reason}`,
  };
}

async function pollAccount(runtime: Runtime, account: Account, patienceMs: number): Promise<void> {
  const { labId, keyHash, sealedKey } = account;
  if (!runtime.scannerSourceFor || !sealedKey) return;
  let outcome: PollOutcome;
  try {
    const source = runtime.scannerSourceFor(
      runtime.secrets.unseal(Buffer.from(sealedKey, 'base64')),
    );
    outcome = await collect(runtime, account, source, patienceMs);
  } catch (error) {
    const refused =
      'The scanner service refused. If this goes on, link the account again with its current key.';
    outcome = { since: account.since, trouble: reasonFor(runtime, labId, error, refused) };
  }
  const { since, trouble } = outcome;
  await writeForLab(runtime, labId, async (context) => {
    const { db, now } = context;
    const report = trouble ? { lastError: trouble, lastErrorAt: now } : { lastGoodPollAt: now };
    await db
      .update(accounts)
      .set({ ...report, since, checking: false, nextPollAt: now })
      .where(eq(accounts.keyHash, keyHash));
    announceScanner(context);
  });
}

export async function pollLab(
  runtime: Runtime,
  labId: string,
  patienceMs = usualPatienceMs,
): Promise<void> {
  for (const account of await runtime.database.db
    .select()
    .from(accounts)
    .where(eq(accounts.labId, labId)))
    await pollAccount(runtime, account, patienceMs);
}

async function leaseLongestWaiting(
  { database: { db } }: Runtime,
  began: Date,
): Promise<Account | undefined> {
  const due = db
    .select({ keyHash: accounts.keyHash })
    .from(accounts)
    .innerJoin(labs, eq(labs.id, accounts.labId))
    .where(
      and(isNotNull(accounts.sealedKey), isNull(labs.closedAt), lt(accounts.nextPollAt, began)),
    )
    .orderBy(accounts.nextPollAt)
    .limit(1)
    .for('update', { of: accounts, skipLocked: true });
  const lease = { nextPollAt: new Date(began.getTime() + leaseMs) };
  return (await db.update(accounts).set(lease).where(eq(accounts.keyHash, due)).returning())[0];
}

/** One round over the linked accounts of open labs. Those that it doesn't reach lead the next. */
export async function pollEveryLab(runtime: Runtime): Promise<void> {
  const began = runtime.clock.now();
  async function pollInTurn(): Promise<void> {
    while (runtime.clock.now().getTime() - began.getTime() < roundMs) {
      const account = await leaseLongestWaiting(runtime, began);
      if (!account) return;
      await pollAccount(runtime, account, usualPatienceMs);
    }
  }
  await Promise.all(Array.from({ length: accountsAtOnce }, pollInTurn));
}
