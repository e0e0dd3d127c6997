import type { ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/scanner';
import { scannerAccounts as accounts } from '@pontiva/database/schema/scans';
import { and, isNotNull, type SQL } from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { digestOf } from '../../core/secrets';
import { queueJob } from '../../jobs/job';
import { pollOneScanner } from '../../jobs/scans';
import { announceScanner } from './news';

type ScannerLink = ResultOf<typeof api.readScannerLink>;

const linkedTo = ({ scope }: LabContext): SQL | undefined =>
  and(inScope(accounts, scope), isNotNull(accounts.sealedKey));

function ensureSource({ runtime }: LabContext): void {
  if (!runtime.scannerSourceFor)
    throw refuse.conflict(
      'no_scanner_source',
      'This server is not connected to a scanner service. Drop scans into the inbox, or post them with an intake key.',
    );
}

export async function scannerLinkOf(context: LabContext): Promise<ScannerLink> {
  const [account = null] = await context.db.select().from(accounts).where(linkedTo(context));
  return { available: context.runtime.scannerSourceFor !== undefined, account };
}

export async function askForPoll(context: LabWriteContext): Promise<ScannerLink> {
  const { db, lab } = context;
  ensureSource(context);
  const [account] = await db
    .update(accounts)
    .set({ checking: true })
    .where(linkedTo(context))
    .returning();
  if (!account) throw refuse.conflict('scanner_not_linked', 'Link a scanner account first.');
  await queueJob(db, pollOneScanner, { labId: lab.id }, { key: `poll-scanner:${lab.id}` });
  announceScanner(context);
  return { available: true, account };
}

export async function unlinkAccount(context: LabWriteContext): Promise<void> {
  await context.db
    .update(accounts)
    .set({ sealedKey: null, lastError: null, lastErrorAt: null })
    .where(linkedTo(context));
  announceScanner(context);
}

export async function linkAccount(
  context: LabWriteContext,
  accountKey: string,
): Promise<ScannerLink> {
  const { db, lab, scope, now, runtime } = context;
  await unlinkAccount(context);
  const sealedKey = runtime.secrets.seal(accountKey).toString('base64');
  const [claimed] = await db
    .insert(accounts)
    .values({
      keyHash: digestOf(accountKey),
      labId: lab.id,
      sealedKey,
      since: new Date(0),
      nextPollAt: now,
    })
    .onConflictDoUpdate({
      target: accounts.keyHash,
      set: { sealedKey },
      setWhere: inScope(accounts, scope),
    })
    .returning();
  if (!claimed)
    throw refuse.conflict(
      'account_taken',
      'This key belongs to another lab. Use an account of your own.',
      'accountKey',
    );
  return askForPoll(context);
}
