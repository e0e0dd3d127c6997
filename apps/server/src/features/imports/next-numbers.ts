import { financeEntries } from '@pontiva/database/schema/entries';
import { labCounters } from '@pontiva/database/schema/labs';
import { orders } from '@pontiva/database/schema/orders';
import { max, sql, type SQL } from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { inScope, type Scope } from '../../core/scope';

export const numberedTables = { order: orders, invoice: financeEntries };
export type Series = keyof typeof numberedTables;
type NextNumbers = Record<Series, number>;

export function lastNumberGiven(series: Series, scope: Scope): SQL<number> {
  return sql`coalesce((select ${labCounters.last} from ${labCounters}
    where ${inScope(labCounters, scope)} and ${labCounters.series} = ${series}), 0)`;
}

export async function nextNumbers({ db, scope }: LabContext): Promise<NextNumbers> {
  const { rows } = await db.execute<NextNumbers>(sql`select
    ${lastNumberGiven('order', scope)} + 1 as "order",
    ${lastNumberGiven('invoice', scope)} + 1 as invoice`);
  return found(rows, 'lab');
}

async function continueAt(
  { db, scope }: LabWriteContext,
  series: Series,
  next: number,
): Promise<void> {
  const table = numberedTables[series];
  const [used] = await db
    .select({ highest: max(table.number) })
    .from(table)
    .where(inScope(table, scope));
  if (used?.highest && next <= used.highest)
    throw refuse.field(
      series,
      `There is an ${series} ${used.highest} already. Enter a higher number.`,
    );
  await db
    .insert(labCounters)
    .values({ labId: scope.labId, series, last: next - 1 })
    .onConflictDoUpdate({
      target: [labCounters.labId, labCounters.series],
      set: { last: next - 1 },
    });
}

export async function continueNumbers(
  context: LabWriteContext,
  wanted: Partial<NextNumbers>,
): Promise<NextNumbers> {
  if (wanted.order) await continueAt(context, 'order', wanted.order);
  if (wanted.invoice) await continueAt(context, 'invoice', wanted.invoice);
  return nextNumbers(context);
}
