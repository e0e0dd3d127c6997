// The only code that changes allocations, and with them an entry's `paid` and a settlement's credit.
import { financeEntries } from '@pontiva/database/schema/entries';
import { allocations, settlements } from '@pontiva/database/schema/settlements';
import type { Day } from '@pontiva/domain/calendar';
import { matchUp, type Matching } from '@pontiva/domain/ledger';
import { noMoney, type Money } from '@pontiva/domain/money';
import { and, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { LabWriteContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { moneySum } from './balance-sql';
import { announceMoney } from './news';
import { madeIn, type Party, type SettlementRecord } from './records';

/** Money that the settlement `id` can give. */
export interface Source {
  id: string;
  date: Day;
  amount: Money;
}

/** Money that an entry or a refund is to get. */
export interface Need {
  entryId?: string | null;
  refundId?: string | null;
  date: Day;
  amount: Money;
}

export type Link = Need & { settlementId: string };

export type NewSettlement = Pick<SettlementRecord, 'kind' | 'amount'> &
  Partial<Pick<SettlementRecord, 'entryId' | 'date' | 'method' | 'reference' | 'reason'>>;

// Keeps a statement well under PostgreSQL's 65,535 parameters.
const rowsPerInsert = 2000;

/** Stores a settlement, all of it as credit until it is allocated. */
export async function storeSettlement(
  context: LabWriteContext,
  { side, clientId, counterparty }: Party,
  { date = context.today, ...settlement }: NewSettlement,
): Promise<SettlementRecord> {
  if (date > context.today) throw refuse.field('date', 'Choose today or an earlier day.');
  const unapplied = settlement.kind === 'refund' ? noMoney : settlement.amount;
  announceMoney(context, clientId);
  return found(
    await context.db
      .insert(settlements)
      .values({ ...settlement, ...madeIn(context), side, clientId, counterparty, date, unapplied })
      .returning(),
    'payment',
  );
}

/** Meets the needs from the sources, in order, and says what remains of either. */
export async function allocate(
  context: LabWriteContext,
  sources: readonly Source[],
  needs: readonly Need[],
): Promise<Matching<Source, Need>> {
  const matching = matchUp(sources, needs);
  const rows = matching.pairs.map(({ source, need, amount }) => ({
    ...madeIn(context),
    settlementId: source.id,
    entryId: need.entryId,
    refundId: need.refundId,
    amount,
    date: need.date > source.date ? need.date : source.date,
  }));
  for (let start = 0; start < rows.length; start += rowsPerInsert)
    await context.db.insert(allocations).values(rows.slice(start, start + rowsPerInsert));
  await recount(context, rows);
  return matching;
}

/** Undoes the standing allocations that meet `where`, and returns them, the earliest first. */
export async function release(context: LabWriteContext, where: SQL): Promise<Link[]> {
  const rows = await context.db
    .update(allocations)
    .set({ releasedAt: context.now })
    .where(and(where, isNull(allocations.releasedAt)))
    .returning();
  await recount(context, rows);
  return rows.toSorted((first, second) => first.id.localeCompare(second.id));
}

function overStanding(figure: SQL, link: SQL): SQL {
  return sql`(select ${figure} from ${allocations} where ${link} and ${allocations.releasedAt} is null)`;
}

const isAmong = (id: SQLWrapper, ids: string[]): SQL => sql`${id} = any(${sql.param(ids)}::uuid[])`;

async function recount({ db }: LabWriteContext, links: Link[]): Promise<void> {
  if (links.length === 0) return;
  const allocated = moneySum(allocations.amount);
  const toEntry = eq(allocations.entryId, financeEntries.id);
  await db
    .update(financeEntries)
    .set({
      paid: overStanding(allocated, toEntry),
      lastPaidOn: overStanding(sql`max(${allocations.date})`, toEntry),
    })
    .where(
      isAmong(
        financeEntries.id,
        links.flatMap((link) => link.entryId ?? []),
      ),
    );
  const spent = overStanding(allocated, eq(allocations.settlementId, settlements.id));
  await db
    .update(settlements)
    .set({ unapplied: sql`${settlements.amount} - ${spent}` })
    .where(
      isAmong(
        settlements.id,
        links.map((link) => link.settlementId),
      ),
    );
}
