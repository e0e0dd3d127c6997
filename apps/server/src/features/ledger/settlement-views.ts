import { calendarDay } from '@pontiva/contract/inputs';
import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/payments';
import { clients } from '@pontiva/database/schema/clients';
import { financeEntries } from '@pontiva/database/schema/entries';
import { allocations, settlements } from '@pontiva/database/schema/settlements';
import { noMoney } from '@pontiva/domain/money';
import {
  and,
  eq,
  getTableColumns,
  ilike,
  isNotNull,
  isNull,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { byId, keyset, type Page } from '../../core/paging';
import { found } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { containingPattern, mentions } from '../../core/sql-parts';
import { moneySum } from './balance-sql';
import { ofClientCalled, withinDays } from './entry-filters';
import { comesIn, isCash, isReduction } from './figures';
import { counterpartyOf, nameOfMember } from './records';

export type SettlementView = ResultOf<typeof api.readSettlement>;
export type SettlementSummaryView = ResultOf<typeof api.listSettlements>['items'][number];
type Filters = QueryOf<typeof api.totalSettlements>;

const shownBy: Record<NonNullable<Filters['show']>, SQL | undefined> = {
  all: undefined,
  cash: isCash,
  in: and(isCash, comesIn),
  out: and(isCash, not(comesIn)),
  reductions: isReduction,
  reversed: isNotNull(settlements.reversedAt),
};

export function settlementSummaries(
  { db, scope }: LabContext,
  where: SQL | undefined,
  page?: { orderBy: SQL[]; rowsToFetch: number },
): Promise<SettlementSummaryView[]> {
  const rows = db
    .select({
      ...getTableColumns(settlements),
      counterparty: counterpartyOf(settlements),
      cash: sql<
        'in' | 'out' | null
      >`case when ${shownBy.in} then 'in' when ${isCash} then 'out' end`,
      createdByName: nameOfMember(settlements.createdBy),
      reversedByName: nameOfMember(settlements.reversedBy),
    })
    .from(settlements)
    .leftJoin(clients, eq(clients.id, settlements.clientId))
    .where(and(inScope(settlements, scope), where));
  return page
    ? rows.orderBy(...page.orderBy).limit(page.rowsToFetch)
    : rows.orderBy(settlements.date, settlements.id);
}

function matching(
  context: LabContext,
  { show = 'all', q, clientId, from, to }: Filters,
): SQL | undefined {
  const foundBy = (words: string): SQL | undefined =>
    or(
      ofClientCalled(context, settlements.clientId, words),
      and(isNull(settlements.clientId), mentions(settlements.counterparty, words)),
      ilike(settlements.reference, containingPattern(words)),
    );
  return and(
    shownBy[show],
    q ? foundBy(q) : undefined,
    clientId ? eq(settlements.clientId, clientId) : undefined,
    withinDays(settlements.date, from, to),
  );
}

export async function settlementsPage(
  context: LabContext,
  query: QueryOf<typeof api.listSettlements>,
): Promise<Page<SettlementSummaryView>> {
  const page = keyset<SettlementSummaryView>(
    query,
    [
      { column: settlements.date, valueOf: ({ date }) => date, schema: calendarDay },
      byId(settlements.id),
    ],
    'desc',
  );
  return page.toPage(
    await settlementSummaries(context, and(matching(context, query), page.afterCursor), page),
  );
}

export async function cashTotalled(
  context: LabContext,
  filters: Filters,
): Promise<ResultOf<typeof api.totalSettlements>> {
  return found(
    await context.db
      .select({
        cashIn: moneySum(settlements.amount, comesIn),
        cashOut: moneySum(settlements.amount, not(comesIn)),
      })
      .from(settlements)
      .where(and(inScope(settlements, context.scope), isCash, matching(context, filters))),
    'total',
  );
}

export async function settlementById(context: LabContext, id: string): Promise<SettlementView> {
  const settlement = found(await settlementSummaries(context, eq(settlements.id, id)), 'payment');
  const { id: entryId, number, description } = financeEntries;
  const parts = await context.db
    .select({ entry: { entryId, number, description }, amount: moneySum(allocations.amount) })
    .from(allocations)
    .leftJoin(financeEntries, eq(entryId, allocations.entryId))
    .where(and(eq(allocations.settlementId, id), isNull(allocations.releasedAt)))
    .groupBy(entryId)
    .orderBy(financeEntries.dueDate, entryId);
  return {
    ...settlement,
    appliedTo: parts.flatMap(({ entry, amount }) => (entry ? { ...entry, amount } : [])),
    refunded: parts.find(({ entry }) => !entry)?.amount ?? noMoney,
  };
}
