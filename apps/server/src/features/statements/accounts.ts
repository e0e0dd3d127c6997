import type { AccountSums } from '@pontiva/contract/schemas/statements';
import { clients } from '@pontiva/database/schema/clients';
import { addUp, minus, noMoney } from '@pontiva/domain/money';
import type { Period } from '@pontiva/domain/periods';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';
import type { ClientRecord } from '../clients/clients';
import { moneySum } from '../ledger/balance-sql';
import { movementRows } from '../ledger/figures';

export interface ClientAccount extends AccountSums {
  client: ClientRecord;
  /** Nothing happened in the period, and nothing is owed either way. */
  quiet: boolean;
}

const untouched = { opening: noMoney, invoiced: noMoney, closing: noMoney, moved: false };

/** The sums of one client's account over the period, or of every client's, by name. */
export async function clientAccounts(
  context: LabContext,
  { from, to }: Period,
  clientId?: string,
): Promise<ClientAccount[]> {
  const { db, scope } = context;
  const movements = movementRows(context);
  const { amount, date, kind } = movements;
  const sums = await db
    .select({
      id: movements.clientId,
      opening: moneySum(amount, sql`${date} < ${from}`),
      invoiced: moneySum(amount, sql`${date} >= ${from} and ${kind} = 'invoice'`),
      closing: moneySum(amount),
      moved: sql<boolean>`max(${date}) >= ${from}`,
    })
    .from(movements)
    .where(and(lte(date, to), clientId ? eq(movements.clientId, clientId) : undefined))
    .groupBy(movements.clientId);
  const named = await db
    .select()
    .from(clients)
    .where(and(inScope(clients, scope), clientId ? eq(clients.id, clientId) : undefined))
    .orderBy(sql`folded(${clients.clinicName})`);

  const sumsById = new Map(sums.map((sum) => [sum.id, sum]));
  return named.map((client) => {
    const { opening, invoiced, closing, moved } = sumsById.get(client.id) ?? untouched;
    const settled = minus(addUp([opening, invoiced]), closing);
    return { client, opening, invoiced, settled, closing, quiet: !moved && closing === noMoney };
  });
}
