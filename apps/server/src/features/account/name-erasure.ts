import type { Db } from '@pontiva/database/connection';
import { clients } from '@pontiva/database/schema/clients';
import { entryEdits, financeEntries, monthlyPayables } from '@pontiva/database/schema/entries';
import { orders } from '@pontiva/database/schema/orders';
import { members } from '@pontiva/database/schema/people';
import { rememberedReplies } from '@pontiva/database/schema/plumbing';
import { settlements } from '@pontiva/database/schema/settlements';
import { formerMemberName } from '@pontiva/domain/accounts';
import { and, eq, getTableColumns, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { MemberRecord } from '../../core/context';
import type { Secrets } from '../../core/secrets';
import type { Seat } from '../auth/seats';
import type { AccountWrite } from '../auth/turns';

type Reply = typeof rememberedReplies.$inferSelect;

const repliesPerBatch = 500;

/** Records point at members by id. These are the fields where people type a name instead. */
export async function eraseTypedName(
  db: Db,
  { labId, clientId, displayName }: MemberRecord,
): Promise<void> {
  const names = (column: SQLWrapper): SQL => sql`folded(${column}) = folded(${displayName})`;
  if (clientId) {
    await db
      .update(orders)
      .set({ dentist: formerMemberName })
      .where(and(eq(orders.clientId, clientId), names(orders.dentist)));
    await db
      .update(clients)
      .set({ contactName: formerMemberName })
      .where(and(eq(clients.id, clientId), names(clients.contactName)));
    return;
  }
  for (const table of [financeEntries, settlements, monthlyPayables])
    await db
      .update(table)
      .set({ counterparty: formerMemberName })
      .where(
        and(
          eq(table.labId, labId),
          'clientId' in table ? isNull(table.clientId) : undefined,
          names(table.counterparty),
        ),
      );
  for (const side of ['from', 'to']) {
    const asEdited = (name: string): string => `"${side}": ${JSON.stringify(name)}`;
    const edits = sql`${entryEdits.changes}::text`;
    await db
      .update(entryEdits)
      .set({
        changes: sql`replace(${edits}, ${asEdited(displayName)}, ${asEdited(formerMemberName)})::jsonb`,
      })
      .where(and(eq(entryEdits.labId, labId), sql`strpos(${edits}, ${asEdited(displayName)}) > 0`));
  }
}

function readable({ unseal }: Secrets, { sealedBody }: Reply): string {
  try {
    return unseal(sealedBody);
  } catch {
    // It was sealed under an earlier TOKEN_SECRET, so nobody can read it.
    return '';
  }
}

async function* repliesInLab(db: Db, labId: string): AsyncGenerator<Reply> {
  const { memberId, key } = rememberedReplies;
  let last: Reply | undefined;
  do {
    const batch = await db
      .select(getTableColumns(rememberedReplies))
      .from(rememberedReplies)
      .innerJoin(members, and(eq(members.id, memberId), eq(members.labId, labId)))
      .where(last && sql`(${memberId}, ${key}) > (${last.memberId}, ${last.key})`)
      .orderBy(memberId, key)
      .limit(repliesPerBatch);
    yield* batch;
    last = batch[repliesPerBatch - 1];
  } while (last);
}

/** Colleagues' remembered replies are rewritten, as deleting them would let a repeat run twice. */
export async function eraseFromReplies(
  { db, runtime: { secrets } }: AccountWrite,
  { account, member, lab }: Seat,
): Promise<void> {
  const personal = [member.displayName.toLowerCase(), account.email];
  const anonymous = (_key: string, value: unknown): unknown =>
    typeof value === 'string' && personal.includes(value.toLowerCase()) ? formerMemberName : value;
  for await (const reply of repliesInLab(db, lab.id)) {
    const body = readable(secrets, reply);
    const cleaned = body && JSON.stringify(JSON.parse(body), anonymous);
    if (cleaned !== body)
      await db
        .update(rememberedReplies)
        .set({ sealedBody: secrets.seal(cleaned) })
        .where(
          and(eq(rememberedReplies.memberId, reply.memberId), eq(rememberedReplies.key, reply.key)),
        );
  }
}
