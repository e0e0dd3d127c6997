import type { AccountStatement } from '@pontiva/contract/schemas/statements';
import { orders } from '@pontiva/database/schema/orders';
import { ageingDay, byAge } from '@pontiva/domain/ageing';
import type { Day } from '@pontiva/domain/calendar';
import { addUp, minus, type Money } from '@pontiva/domain/money';
import type { Period } from '@pontiva/domain/periods';
import { and, eq, sql } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { found } from '../../core/refusal';
import { inRange } from '../../core/sql-parts';
import { moneySum } from '../ledger/balance-sql';
import { movementRows, owedOn } from '../ledger/figures';
import { clientAccounts, type ClientAccount } from './accounts';

export type AddressedStatement = AccountStatement & ClientAccount;

type OfClient<Row> = Row & { clientId: string | null };
type Line = AccountStatement['lines'][number];

/** Each line's running total counts from the start of the period. */
function linesWithin(
  context: LabContext,
  { from, to }: Period,
  onlyClient?: string,
): Promise<OfClient<Line>[]> {
  const movements = movementRows(context);
  const { id, clientId, kind, date, amount, number, description, method, reference } = movements;
  return context.db
    .select({
      ...{ id, clientId, kind, date, amount, number, description, method, reference },
      runningTotal: sql<Money>`sum(${amount}) over (partition by ${clientId} order by ${date}, ${id})`,
      orderNumber: orders.number,
      patientRef: orders.patientRef,
    })
    .from(movements)
    .leftJoin(orders, eq(orders.id, movements.orderId))
    .where(and(inRange(date, from, to), onlyClient ? eq(clientId, onlyClient) : undefined))
    .orderBy(sql`${date}, ${id}`);
}

function debtsOn(
  context: LabContext,
  day: Day,
  onlyClient?: string,
): Promise<OfClient<{ dueDate: Day; amount: Money }>[]> {
  const owed = owedOn(context, day);
  const { clientId, dueDate } = owed;
  return context.db
    .select({ clientId, dueDate, amount: moneySum(owed.amount) })
    .from(owed)
    .where(onlyClient ? eq(clientId, onlyClient) : undefined)
    .groupBy(clientId, dueDate);
}

function perClient<Row extends OfClient<unknown>>(rows: Row[]): Map<string | null, Row[]> {
  const groups = new Map<string | null, Row[]>(rows.map(({ clientId }) => [clientId, []]));
  for (const row of rows) groups.get(row.clientId)?.push(row);
  return groups;
}

/** Every client's statement by name, or one client's. All of it is read at one moment, so it adds up. */
export async function statementsFor(
  context: LabContext,
  period: Period,
  onlyClient?: string,
): Promise<AddressedStatement[]> {
  const { from, to } = period;
  const { accounts, lines, debts } = await context.runtime.database.inSnapshot(async (db) => ({
    accounts: await clientAccounts({ ...context, db }, period, onlyClient),
    lines: await linesWithin({ ...context, db }, period, onlyClient),
    debts: await debtsOn({ ...context, db }, to, onlyClient),
  }));
  const agedOn = ageingDay(to, context.today);
  const [linesOf, debtsOf] = [perClient(lines), perClient(debts)];
  return accounts.map((account) => {
    const { id: clientId, clinicName: clientName } = account.client;
    const ageing = byAge(debtsOf.get(clientId) ?? [], agedOn);
    return {
      ...account,
      ...{ clientId, clientName, from, to, agedOn, ageing },
      lines: (linesOf.get(clientId) ?? []).map((line) => ({
        ...line,
        runningTotal: addUp([account.opening, line.runningTotal]),
      })),
      credit: minus(addUp(ageing.map(({ amount }) => amount)), account.closing),
    };
  });
}

export async function statementOf(
  context: LabContext,
  clientId: string,
  period: Period,
): Promise<AddressedStatement> {
  return found(await statementsFor(context, period, clientId), 'client');
}
