import { addUp, exceeds, lessPercent, minus, times, type Money } from './money';

/** What a client pays for one unit: their own price, or else the list price less their discount. */
export function priceForClient(
  service: { price: Money; ownPrice: Money | null },
  discountPercent: number,
): Money {
  return service.ownPrice ?? lessPercent(service.price, discountPercent);
}

export function totalOfLines(lines: readonly { qty: number; unitPrice: Money }[]): Money {
  return addUp(lines.map(({ qty, unitPrice }) => times(unitPrice, qty)));
}

export function unitsOfLines(lines: readonly { qty: number }[]): number {
  return lines.reduce((sum, { qty }) => sum + qty, 0);
}

/** Rounds the price that results, half-up. A negative percentage lowers it. */
export function raisedBy(price: Money, percent: number): Money {
  return lessPercent(price, -percent);
}

/**
 * For each line of an edit, the earlier line whose price it keeps: the one that it names, or else
 * an unclaimed one. Either way the service must be the same.
 */
export function linesContinued<Line extends { id: string; serviceId: string }>(
  drafts: readonly { id?: string; serviceId: string }[],
  before: readonly Line[],
): (Line | undefined)[] {
  const unclaimed = new Set(before);
  const named = drafts.map((draft) => draft.id);
  return drafts.map((draft) => {
    const line = [...unclaimed].find(
      ({ id, serviceId }) =>
        serviceId === draft.serviceId && (draft.id ? id === draft.id : !named.includes(id)),
    );
    if (line) unclaimed.delete(line);
    return line;
  });
}

/** How far an order would take a client past their credit limit, or null if it would not. */
export function excessOverLimit(
  creditLimit: Money | null,
  {
    balance,
    openOrders,
    thisOrder,
    credit,
  }: Record<'balance' | 'openOrders' | 'thisOrder' | 'credit', Money>,
): Money | null {
  const exposure = minus(addUp([balance, openOrders, thisOrder]), credit);
  return creditLimit !== null && exceeds(exposure, creditLimit)
    ? minus(exposure, creditLimit)
    : null;
}
