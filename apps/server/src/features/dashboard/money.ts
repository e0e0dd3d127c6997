import type { Overview } from '@pontiva/contract/schemas/dashboard';
import { financeEntries } from '@pontiva/database/schema/entries';
import { daysAfter, type Day } from '@pontiva/domain/calendar';
import { addUp, noMoney, type Money } from '@pontiva/domain/money';
import { monthAround, thirtyDaysTo } from '@pontiva/domain/periods';
import type { EntryKind } from '@pontiva/domain/vocabulary';
import { and, gte, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { found } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { isUnpaid, leftToPay, moneySum } from '../ledger/balance-sql';
import { revenueRows } from '../ledger/figures';

type MoneyDue = Pick<
  Overview,
  `${EntryKind}s${'DueThisMonth' | 'FromEarlierMonths'}` | 'nextPayableDate'
>;
type RecentRevenue = Pick<
  Overview,
  'revenueLast30Days' | 'revenuePrevious30Days' | 'runningRevenue'
>;

export async function moneyDue({ db, scope, today }: LabContext): Promise<MoneyDue> {
  const { kind, dueDate } = financeEntries;
  const month = monthAround(today);
  const [thisMonth, earlier] = [gte(dueDate, month.from), lt(dueDate, month.from)];
  const leftOn = (side: EntryKind, due: SQL): SQL<Money> =>
    moneySum(leftToPay, sql`${kind} = ${side} and ${due}`);
  return found(
    await db
      .select({
        receivablesDueThisMonth: leftOn('receivable', thisMonth),
        receivablesFromEarlierMonths: leftOn('receivable', earlier),
        payablesDueThisMonth: leftOn('payable', thisMonth),
        payablesFromEarlierMonths: leftOn('payable', earlier),
        nextPayableDate: sql<Day | null>`min(${dueDate}) filter (where ${kind} = 'payable' and ${dueDate} >= ${today})`,
      })
      .from(financeEntries)
      .where(and(inScope(financeEntries, scope), isUnpaid, lte(dueDate, month.to))),
    'lab',
  );
}

export async function recentRevenue(context: LabContext): Promise<RecentRevenue> {
  const { from, to } = thirtyDaysTo(context.today);
  const thirtyDaysBefore = (day: Day): Day => daysAfter(day, -30);
  const revenue = revenueRows(context, { from: thirtyDaysBefore(from), to });
  const days = await context.db
    .select({ date: revenue.date, amount: moneySum(revenue.amount) })
    .from(revenue)
    .groupBy(sql`${revenue.date}`);
  const earnedOn = (day: Day): Money => days.find(({ date }) => date === day)?.amount ?? noMoney;

  const runningRevenue: RecentRevenue['runningRevenue'] = [];
  let [last, previous] = [noMoney, noMoney];
  for (let date = from; date <= to; date = daysAfter(date, 1)) {
    last = addUp([last, earnedOn(date)]);
    previous = addUp([previous, earnedOn(thirtyDaysBefore(date))]);
    runningRevenue.push({ date, last, previous });
  }
  return { revenueLast30Days: last, revenuePrevious30Days: previous, runningRevenue };
}
