import { calendarDay, textUpTo } from '@pontiva/contract/inputs';
import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/payments';
import { noMoney, type Money } from '@pontiva/domain/money';
import { and, eq, gt, not, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { LabContext } from '../../core/context';
import { byId, keyset, readSort, type Page, type SortPart } from '../../core/paging';
import { found } from '../../core/refusal';
import { mentions } from '../../core/sql-parts';
import { clientById } from '../clients/clients';
import { moneySum } from './balance-sql';
import { balanceRows, movementRows, type Balances } from './figures';

export type BalanceView = ResultOf<typeof api.readBalance>;
type MovementView = ResultOf<typeof api.listMovements>['items'][number];
type Filters = QueryOf<typeof api.totalBalances>;

// A sum of amounts may pass the largest single amount.
const anySum = z.string().regex(/^\d{1,20}\.\d\d$/);

function matching(rows: Balances, { show = 'all', q, clientId }: Filters): SQL | undefined {
  const [owing, credit] = [gt(rows.balance, noMoney), gt(rows.credit, noMoney)];
  const shownBy = {
    all: clientId ? undefined : or(not(rows.archived), owing, credit),
    owing,
    credit,
    overdue: gt(rows.overdue, noMoney),
    over_limit: eq(rows.overLimit, true),
  };
  return and(
    shownBy[show],
    q ? mentions(rows.clinicName, q) : undefined,
    clientId ? eq(rows.clientId, clientId) : undefined,
  );
}

export async function balancesPage(
  context: LabContext,
  query: QueryOf<typeof api.listBalances>,
): Promise<Page<BalanceView>> {
  const rows = balanceRows(context);
  const [field, direction] = readSort(query.sort ?? 'name');
  const byName: SortPart<BalanceView> = {
    column: rows.clinicName,
    folded: true,
    valueOf: (row) => row.clinicName,
    schema: textUpTo(120),
  };
  const page = keyset<BalanceView>(
    query,
    field === 'name'
      ? [byName]
      : [{ column: rows[field], valueOf: (row) => row[field], schema: anySum }, byName],
    direction,
  );
  return page.toPage(
    await context.db
      .select()
      .from(rows)
      .where(and(matching(rows, query), page.afterCursor))
      .orderBy(...page.orderBy)
      .limit(page.rowsToFetch),
  );
}

export async function balancesTotalled(
  context: LabContext,
  filters: Filters,
): Promise<ResultOf<typeof api.totalBalances>> {
  const rows = balanceRows(context);
  return found(
    await context.db
      .select({
        balance: moneySum(rows.balance),
        overdue: moneySum(rows.overdue),
        credit: moneySum(rows.credit),
      })
      .from(rows)
      .where(matching(rows, filters)),
    'total',
  );
}

export async function balanceOfClient(context: LabContext, clientId: string): Promise<BalanceView> {
  const rows = balanceRows(context);
  return found(await context.db.select().from(rows).where(eq(rows.clientId, clientId)), 'client');
}

export async function movementsPage(
  context: LabContext,
  clientId: string,
  query: QueryOf<typeof api.listMovements>,
): Promise<Page<MovementView>> {
  await clientById(context, clientId);
  const rows = movementRows(context);
  const { id, kind, date, amount, number, description, method } = rows;
  const page = keyset<MovementView>(
    query,
    [{ column: date, valueOf: (row) => row.date, schema: calendarDay }, byId(id)],
    'desc',
  );
  // The cursor drops only later lines, so the total still runs over everything before each line.
  const runningTotal = sql<Money>`sum(${amount}) over (order by ${date}, ${id})`;
  return page.toPage(
    await context.db
      .select({
        id,
        kind,
        date,
        amount,
        number,
        description,
        method,
        reference: rows.reference,
        runningTotal,
      })
      .from(rows)
      .where(and(eq(rows.clientId, clientId), page.afterCursor))
      .orderBy(...page.orderBy)
      .limit(page.rowsToFetch),
  );
}
