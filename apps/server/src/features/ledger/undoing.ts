import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/entries';
import { financeEntries } from '@pontiva/database/schema/entries';
import { allocations, settlements } from '@pontiva/database/schema/settlements';
import { noMoney } from '@pontiva/domain/money';
import { and, eq, inArray } from 'drizzle-orm';
import type { WriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { allocate, release, storeSettlement, type Link, type Need } from './allocating';
import { refundFrom, totalOf } from './credit';
import { issueEntry } from './invoicing';
import { announceMoney } from './news';
import { reductionsOn } from './paying';
import {
  entryToChange,
  partyOf,
  settlementToChange,
  type Party,
  type SettlementRecord,
} from './records';

/** Takes a settlement out of every figure, and returns the allocations that go with it. */
async function strikeOut(
  context: WriteContext,
  { id, kind }: SettlementRecord,
  reason: string,
): Promise<Link[]> {
  const link = kind === 'refund' ? allocations.refundId : allocations.settlementId;
  const released = await release(context, eq(link, id));
  await context.db
    .update(settlements)
    .set({
      unapplied: noMoney,
      reversedAt: context.now,
      reversedBy: context.member.id,
      reversalReason: reason,
    })
    .where(eq(settlements.id, id));
  return released;
}

/**
 * A refund stays cash out when the credit behind it is reversed, so its receiver now owes it. It
 * moves to an invoice that is not revenue. An uncovered entry needs nothing: it is open again.
 */
async function chargeRefundsBack(
  context: WriteContext,
  party: Party,
  uncovered: Need[],
): Promise<void> {
  for (const need of uncovered.filter(({ refundId }) => refundId)) {
    if (party.side === 'payable')
      throw refuse.conflict(
        'refunded',
        'The supplier gave some of this payment back. Reverse that refund first.',
      );
    const { amount, date } = need;
    const entry = await issueEntry(context, {
      kind: 'receivable',
      clientId: party.clientId,
      counterparty: party.counterparty,
      category: 'Refund owed back',
      description: 'Refund of credit that was later reversed',
      amount,
      issueDate: date,
      dueDate: context.today,
      opening: true,
    });
    const recharge = await storeSettlement(context, party, {
      kind: 'recharge',
      entryId: entry.id,
      amount,
      date,
    });
    await allocate(context, [recharge], [need]);
  }
}

/** A refund that never happened is not owed back either. */
async function dropCharges(context: WriteContext, refundParts: Link[]): Promise<void> {
  const reason = 'The refund was reversed.';
  const sources = refundParts.map((part) => part.settlementId);
  const charges = await context.db
    .select({ recharge: settlements, invoice: financeEntries })
    .from(settlements)
    .innerJoin(financeEntries, eq(financeEntries.id, settlements.entryId))
    .where(and(inArray(settlements.id, sources), eq(settlements.kind, 'recharge')));
  for (const { recharge, invoice } of charges) {
    if (!invoice.voidedAt) await makeVoid(context, invoice.id, { reason });
    await strikeOut(context, recharge, reason);
  }
}

export async function reverseWhole(
  context: WriteContext,
  id: string,
  reason: string,
): Promise<void> {
  const settlement = await settlementToChange(context, id);
  if (settlement.kind === 'recharge')
    throw refuse.conflict(
      'not_reversible',
      'This follows from a refund. Reverse that refund instead.',
    );
  const released = await strikeOut(context, settlement, reason);
  if (settlement.kind === 'refund') await dropCharges(context, released);
  else await chargeRefundsBack(context, settlement, released);
  announceMoney(context, settlement.clientId);
}

export async function makeVoid(
  context: WriteContext,
  id: string,
  { reason, paidMoney }: BodyOf<typeof api.voidEntry>,
): Promise<void> {
  const entry = await entryToChange(context, id);
  const party = partyOf(entry);

  // Its credit notes go with it. What their credit paid for stays paid, from the money set free.
  const uncovered: Need[] = [];
  for (const reduction of await reductionsOn(context, entry))
    uncovered.push(...(await strikeOut(context, reduction, 'The invoice was voided.')));
  const freed = await release(context, eq(allocations.entryId, id));
  const { unspent, unmet } = await allocate(
    context,
    freed.map(({ settlementId, date, amount }) => ({ id: settlementId, date, amount })),
    uncovered.filter(({ entryId }) => entryId !== id),
  );
  await chargeRefundsBack(context, party, unmet);
  if (paidMoney === 'returned' && unspent.length > 0)
    await refundFrom(context, party, unspent, { amount: totalOf(unspent), entryId: id });

  await context.db
    .update(financeEntries)
    .set({ voidedAt: context.now, voidedBy: context.member.id, voidReason: reason })
    .where(eq(financeEntries.id, id));
  announceMoney(context, entry.clientId);
}
