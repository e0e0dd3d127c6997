import type { cashReport } from '@pontiva/contract/schemas/reports';
import { addUp, noMoney } from '@pontiva/domain/money';
import { monthsOf, type Period } from '@pontiva/domain/periods';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { LabContext } from '../../core/context';
import { moneySum } from '../ledger/balance-sql';
import { cashRows } from '../ledger/figures';

export async function cashPerMonth(
  context: LabContext,
  period: Period,
): Promise<z.input<typeof cashReport>> {
  const cash = cashRows(context, period);
  const firstDay = sql`date_trunc('month', ${cash.date}::timestamp)`;
  const sums = await context.db
    .select({
      month: sql<string>`to_char(${firstDay}, 'YYYY-MM')`,
      cashIn: moneySum(cash.cashIn),
      cashOut: moneySum(cash.cashOut),
    })
    .from(cash)
    .groupBy(firstDay);
  const rows = monthsOf(period).map((days) => {
    const month = days.from.slice(0, 7);
    return {
      month,
      cashIn: noMoney,
      cashOut: noMoney,
      ...sums.find((sum) => sum.month === month),
      ...days,
    };
  });
  return {
    rows,
    cashIn: addUp(rows.map(({ cashIn }) => cashIn)),
    cashOut: addUp(rows.map(({ cashOut }) => cashOut)),
  };
}
