import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/payments';
import { settlements } from '@pontiva/database/schema/settlements';
import { spreadOver, type Share } from '@pontiva/domain/ledger';
import { addUp, exceeds, minus, type Money } from '@pontiva/domain/money';
import { and, eq } from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { printedMoney } from '../documents/wording';
import { allocate, storeSettlement, type NewSettlement } from './allocating';
import { isReduction } from './figures';
import {
  entryToChange,
  partyOf,
  partyOfClient,
  type EntryRecord,
  type Party,
  type SettlementRecord,
} from './records';
import { settlementById, type SettlementView } from './settlement-views';
import { refuseBeyondLeft, sharesOf } from './spread';

async function settle(
  context: LabWriteContext,
  party: Party,
  draft: NewSettlement,
  shares: Share[],
): Promise<SettlementView> {
  const settlement = await storeSettlement(context, party, draft);
  await allocate(
    context,
    [settlement],
    shares.map((share) => ({ ...share, date: settlement.date })),
  );
  return settlementById(context, settlement.id);
}

/** Only a credit note may go beyond what is left, and then the rest is credit. */
function settleOne(
  context: LabWriteContext,
  entry: EntryRecord,
  draft: NewSettlement,
): Promise<SettlementView> {
  const left = minus(entry.amount, entry.paid);
  if (draft.kind !== 'credit_note') refuseBeyondLeft(context, draft.amount, left);
  const shares = spreadOver(draft.amount, entry.status === 'paid' ? [] : [{ id: entry.id, left }]);
  return settle(context, partyOf(entry), { ...draft, entryId: entry.id }, shares);
}

export async function payOneEntry(
  context: LabWriteContext,
  entryId: string,
  draft: BodyOf<typeof api.payEntry>,
): Promise<SettlementView> {
  return settleOne(context, await entryToChange(context, entryId), { ...draft, kind: 'payment' });
}

export async function takeOnAccount(
  context: LabWriteContext,
  { clientId, spread, ...draft }: BodyOf<typeof api.receiveOnAccount>,
): Promise<SettlementView> {
  const party = await partyOfClient(context, clientId);
  const shares = await sharesOf(context, { clientId, spread }, draft.amount);
  return settle(context, party, { ...draft, kind: 'payment' }, shares);
}

/** The credit notes and write-offs that stand on an entry. */
export function reductionsOn({ db }: LabContext, entry: EntryRecord): Promise<SettlementRecord[]> {
  return db
    .select()
    .from(settlements)
    .where(and(eq(settlements.entryId, entry.id), isReduction))
    .orderBy(settlements.id);
}

export async function reducedBy(context: LabContext, entry: EntryRecord): Promise<Money> {
  return addUp((await reductionsOn(context, entry)).map((reduction) => reduction.amount));
}

export async function reduceInvoice(
  context: LabWriteContext,
  entryId: string,
  kind: 'credit_note' | 'write_off',
  draft: BodyOf<typeof api.giveCreditNote>,
): Promise<SettlementView> {
  const entry = await entryToChange(context, entryId);
  if (entry.kind === 'payable')
    throw refuse.conflict('not_an_invoice', 'To lower a payable, change its amount or void it.');
  const room = minus(entry.amount, await reducedBy(context, entry));
  if (exceeds(draft.amount, room))
    throw refuse.conflict(
      'more_than_invoiced',
      `This invoice can be lowered by at most ${printedMoney(room, context.lab.currency)}.`,
      'amount',
    );
  return settleOne(context, entry, { ...draft, kind });
}
