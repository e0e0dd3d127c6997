import type { revenueReport } from '@pontiva/contract/schemas/reports';
import { services } from '@pontiva/database/schema/catalogue';
import { clients } from '@pontiva/database/schema/clients';
import { orderLines } from '@pontiva/database/schema/orders';
import { addUp, type Money } from '@pontiva/domain/money';
import type { Period } from '@pontiva/domain/periods';
import { desc, eq, isNull, not, sql, sum, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';
import { countWhere } from '../../core/sql-parts';
import { moneySum } from '../ledger/balance-sql';
import { invoicedRows, revenueRows, type Revenue } from '../ledger/figures';

export type RevenueSplit = z.input<typeof revenueReport>;

export const otherRowName = 'Other';

export const lineAmount = sql<Money>`${orderLines.qty} * ${orderLines.unitPrice}`;

/** Only a delivery's invoice has order lines. Its credit notes and write-offs have none. */
export const billsOrderLines = (revenue: Revenue): SQL =>
  sql`(${revenue.kind} = 'invoice' and ${revenue.orderId} is not null)`;

function nameOrOther(name: AnyPgColumn, id: AnyPgColumn, wanted: AnyPgColumn): SQL<string> {
  return sql`coalesce((select ${name} from ${name.table} where ${sql`${id} = ${wanted}`}), ${otherRowName})`;
}

const totalled = (rows: RevenueSplit['rows']): RevenueSplit => ({
  rows,
  total: addUp(rows.map(({ amount }) => amount)),
});

export async function revenuePerService(
  context: LabContext,
  period: Period,
): Promise<RevenueSplit> {
  const revenue = revenueRows(context, period);
  const id = orderLines.serviceId;
  const amount = moneySum(lineAmount);
  const invoiced = invoicedRows(context, period);
  const [billed, other] = await Promise.all([
    context.db
      .select({
        id,
        name: nameOrOther(services.name, services.id, id),
        amount,
        count: sum(orderLines.qty).mapWith(Number),
      })
      .from(invoiced)
      .innerJoin(orderLines, eq(orderLines.orderId, invoiced.orderId))
      .where(inScope(orderLines, context.scope))
      .groupBy(id)
      .orderBy(desc(amount), id),
    context.db
      .select({ amount: moneySum(revenue.amount) })
      .from(revenue)
      .where(not(billsOrderLines(revenue)))
      .having(sql`count(*) > 0`),
  ]);
  return totalled([
    ...billed,
    ...other.map((row) => ({ id: null, name: otherRowName, count: 0, ...row })),
  ]);
}

export async function revenuePerClient(context: LabContext, period: Period): Promise<RevenueSplit> {
  const revenue = revenueRows(context, period);
  const id = revenue.clientId;
  const amount = moneySum(revenue.amount);
  const count = countWhere(sql`${revenue.kind} = 'invoice'`);
  return totalled(
    await context.db
      .select({ id, name: nameOrOther(clients.clinicName, clients.id, id), amount, count })
      .from(revenue)
      .groupBy(id)
      .orderBy(isNull(id), desc(amount), id),
  );
}
