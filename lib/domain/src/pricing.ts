import { addUp, lessPercent, times, type Money } from './money';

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

/** Rounds the price that results, half-up. A negative percentage lowers it. */
export function raisedBy(price: Money, percent: number): Money {
  return lessPercent(price, -percent);
}
