import type { creditUse } from '@pontiva/contract/schemas/ledger-inputs';
import { financeEntries } from '@pontiva/database/schema/entries';
import { spreadOver, type Share } from '@pontiva/domain/ledger';
import { addUp, exceeds, isAboveZero, noMoney, type Money } from '@pontiva/domain/money';
import { and, eq, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import type { LabContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { printedMoney } from '../documents/wording';
import { isUnpaid, leftToPay } from './balance-sql';

export function refuseBeyondLeft(
  { lab }: LabContext,
  amount: Money,
  left: Money,
  field = 'amount',
): void {
  if (!exceeds(amount, left)) return;
  const message = isAboveZero(left)
    ? `That is more than the ${printedMoney(left, lab.currency)} left to pay.`
    : 'Nothing is left to pay on this.';
  throw refuse.conflict('more_than_left', message, field);
}

/** How `available` goes to a client's invoices: as chosen, or else to the earliest due first. */
export async function sharesOf(
  context: LabContext,
  { clientId, spread }: z.output<typeof creditUse>,
  available: Money,
): Promise<Share[]> {
  const { db, scope, lab } = context;
  const wanted = spread
    ? inArray(
        financeEntries.id,
        spread.map((share) => share.entryId),
      )
    : isUnpaid;
  const owed = await db
    .select({ id: financeEntries.id, left: leftToPay })
    .from(financeEntries)
    .where(and(inScope(financeEntries, scope), eq(financeEntries.clientId, clientId), wanted))
    .orderBy(financeEntries.dueDate, financeEntries.id);
  if (!spread) return spreadOver(available, owed);

  const leftOn = new Map(owed.map(({ id, left }) => [id, left]));
  const shares = spread.map(({ entryId, amount }) => ({ entryId, amount: amount ?? noMoney }));
  for (const [index, { entryId, amount }] of shares.entries()) {
    const left = leftOn.get(entryId);
    if (left === undefined) throw refuse.missing('invoice');
    refuseBeyondLeft(context, amount, left, `spread.${index}.amount`);
  }
  const total = addUp(shares.map((share) => share.amount));
  if (exceeds(total, available))
    throw refuse.conflict(
      'spread_too_large',
      `The invoices would get ${printedMoney(total, lab.currency)}, but there is only ${printedMoney(available, lab.currency)} to spread.`,
    );
  return shares.filter((share) => isAboveZero(share.amount));
}
