import type { ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/entries';
import { financeEntries, monthlyPayables } from '@pontiva/database/schema/entries';
import { allocations, settlements } from '@pontiva/database/schema/settlements';
import { addUp } from '@pontiva/domain/money';
import { eq, inArray, or } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { found } from '../../core/refusal';
import { idInScope } from '../../core/scope';
import { creditHeldFor, totalOf } from './credit';
import { historyOfEntry } from './entry-history';
import { entrySummaries } from './entry-lists';
import { nameOfMember, partyOf } from './records';
import { settlementSummaries } from './settlement-views';

export type EntryView = ResultOf<typeof api.readEntry>;

export async function entryById(context: LabContext, id: string): Promise<EntryView> {
  const { db, scope } = context;
  const entry = found(
    await entrySummaries(context, { where: idInScope(financeEntries, scope, id) }),
    'entry',
  );
  const { settlementId, amount, releasedAt, createdAt, createdBy } = allocations;
  const traces = await db
    .select({ settlementId, amount, releasedAt, at: createdAt, byName: nameOfMember(createdBy) })
    .from(allocations)
    .where(eq(allocations.entryId, id));
  const settled = await settlementSummaries(
    context,
    or(
      eq(settlements.entryId, id),
      inArray(
        settlements.id,
        traces.map((trace) => trace.settlementId),
      ),
    ),
  );
  const standing = traces.filter((trace) => !trace.releasedAt);
  const [monthly = null] = entry.monthlyId
    ? await db.select().from(monthlyPayables).where(eq(monthlyPayables.id, entry.monthlyId))
    : [];
  return {
    ...entry,
    monthly,
    payments: settled.map((settlement) => ({
      ...settlement,
      applied: addUp(
        standing
          .filter((trace) => trace.settlementId === settlement.id)
          .map((trace) => trace.amount),
      ),
    })),
    creditAvailable: totalOf(await creditHeldFor(context, partyOf(entry))),
    history: await historyOfEntry(context, id, settled, traces),
  };
}
