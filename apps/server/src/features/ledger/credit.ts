import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/payments';
import { settlements } from '@pontiva/database/schema/settlements';
import { addUp, exceeds, minus, type Money } from '@pontiva/domain/money';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { printedMoney } from '../documents/wording';
import {
  allocate,
  storeSettlement,
  type Need,
  type NewSettlement,
  type Source,
} from './allocating';
import { holdsCredit } from './balance-sql';
import { announceMoney } from './news';
import { entryToChange, partyOf, partyOfClient, settlementToChange, type Party } from './records';
import { settlementById, type SettlementView } from './settlement-views';
import { sharesOf } from './spread';

export const totalOf = (sources: readonly Source[]): Money =>
  addUp(sources.map((source) => source.amount));

/** A party's credit, the oldest first. */
export function creditHeldFor(
  { db, scope }: LabContext,
  { side, clientId, counterparty }: Party,
): Promise<Source[]> {
  const ofParty = clientId
    ? eq(settlements.clientId, clientId)
    : and(
        isNull(settlements.clientId),
        eq(settlements.side, side),
        sql`folded(${settlements.counterparty}) = folded(${counterparty})`,
      );
  return db
    .select({ id: settlements.id, date: settlements.date, amount: settlements.unapplied })
    .from(settlements)
    .where(and(inScope(settlements, scope), holdsCredit, ofParty))
    .orderBy(settlements.date, settlements.id);
}

async function spend(
  context: LabWriteContext,
  party: Party,
  credit: Source[],
  shares: Omit<Need, 'date'>[],
): Promise<void> {
  if (credit.length === 0) throw refuse.conflict('no_credit', 'There is no credit to apply.');
  if (shares.length === 0)
    throw refuse.conflict('nothing_owed', 'There is nothing to apply the credit to.');
  await allocate(
    context,
    credit,
    shares.map((share) => ({ ...share, date: context.today })),
  );
  announceMoney(context, party.clientId);
}

export async function spendCreditOnEntry(context: LabWriteContext, entryId: string): Promise<void> {
  const entry = await entryToChange(context, entryId);
  const party = partyOf(entry);
  const shares =
    entry.status === 'paid' ? [] : [{ entryId, amount: minus(entry.amount, entry.paid) }];
  await spend(context, party, await creditHeldFor(context, party), shares);
}

export async function spendCreditOnAccount(
  context: LabWriteContext,
  use: BodyOf<typeof api.spendClientCredit>,
): Promise<void> {
  const party = await partyOfClient(context, use.clientId);
  const credit = await creditHeldFor(context, party);
  await spend(context, party, credit, await sharesOf(context, use, totalOf(credit)));
}

/** Gives `credit` back, or as much of it as the draft says. */
export async function refundFrom(
  context: LabWriteContext,
  party: Party,
  credit: readonly Source[],
  draft: Omit<NewSettlement, 'kind'>,
): Promise<SettlementView> {
  if (exceeds(draft.amount, totalOf(credit)))
    throw refuse.conflict(
      'more_than_credit',
      `That is more than the ${printedMoney(totalOf(credit), context.lab.currency)} of credit.`,
      'amount',
    );
  const { id, date, amount } = await storeSettlement(context, party, { ...draft, kind: 'refund' });
  const heldThen = credit.filter((source) => source.date <= date);
  const { unmet } = await allocate(context, heldThen, [{ refundId: id, date, amount }]);
  if (unmet.length > 0)
    throw refuse.conflict(
      'before_credit',
      'That is before the credit came in. Choose a later day.',
      'date',
    );
  return settlementById(context, id);
}

export async function refundFromAccount(
  context: LabWriteContext,
  { clientId, ...draft }: BodyOf<typeof api.refundClientCredit>,
): Promise<SettlementView> {
  const party = await partyOfClient(context, clientId);
  return refundFrom(context, party, await creditHeldFor(context, party), draft);
}

export async function refundFromSettlement(
  context: LabWriteContext,
  id: string,
  draft: BodyOf<typeof api.refundUnapplied>,
): Promise<SettlementView> {
  const settlement = await settlementToChange(context, id);
  return refundFrom(context, settlement, [{ ...settlement, amount: settlement.unapplied }], draft);
}
