import { isAboveZero, lesserOf, minus, noMoney, type Money } from './money';
import type { EntryStatus, SettlementKind, WayToPay } from './vocabulary';

export const settlementNames: Record<SettlementKind, string> = {
  payment: 'Payment',
  refund: 'Refund',
  credit_note: 'Credit note',
  write_off: 'Write-off',
  opening_credit: 'Opening credit',
  recharge: 'Refund moved to an invoice',
};

export const wayToPayNames: Record<WayToPay, string> = {
  transfer: 'Transfer',
  card: 'Card',
  cash: 'Cash',
  cheque: 'Cheque',
  other: 'Other',
};

export const entryStatusNames: Record<EntryStatus, string> = {
  open: 'Open',
  partial: 'Partial',
  paid: 'Paid',
  void: 'Void',
};

export const deliveryCategory = 'Lab work';

interface Sum {
  amount: Money;
}

export interface Matching<Source, Need> {
  pairs: { source: Source; need: Need; amount: Money }[];
  /** Each with only what is left of its amount. At most one of the two lists holds anything. */
  unspent: Source[];
  unmet: Need[];
}

/** Meets the needs from the sources, both in the order given. */
export function matchUp<Source extends Sum, Need extends Sum>(
  sources: readonly Source[],
  needs: readonly Need[],
): Matching<Source, Need> {
  const [unspent, unmet] = [[...sources], [...needs]];
  const pairs: Matching<Source, Need>['pairs'] = [];
  while (unspent[0] && unmet[0]) {
    const [source, need] = [unspent[0], unmet[0]];
    const amount = lesserOf(source.amount, need.amount);
    pairs.push({ source, need, amount });
    unspent.splice(0, 1, ...lessened(source, amount));
    unmet.splice(0, 1, ...lessened(need, amount));
  }
  return { pairs, unspent, unmet };
}

function lessened<Item extends Sum>(item: Item, taken: Money): Item[] {
  const amount = minus(item.amount, taken);
  return isAboveZero(amount) ? [{ ...item, amount }] : [];
}

export interface Share {
  entryId: string;
  amount: Money;
}

/** How `amount` covers unpaid entries, in the order given. Entries that get nothing are left out. */
export function spreadOver(amount: Money, unpaid: readonly { id: string; left: Money }[]): Share[] {
  const needs = unpaid.map(({ id, left }) => ({ id, amount: left }));
  return matchUp(lessened({ amount }, noMoney), needs).pairs.map((pair) => ({
    entryId: pair.need.id,
    amount: pair.amount,
  }));
}
