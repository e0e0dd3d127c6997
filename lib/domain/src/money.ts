import Big from 'big.js';

/** A decimal string with two places, such as "200.00". Money never passes through a float. */
export type Money = string;

export const noMoney: Money = '0.00';
export const largestAmount: Money = '9999999999.99';

export function toMoney(value: Big.BigSource): Money {
  // Adding zero turns a rounded "-0.00" into "0.00".
  return new Big(value).round(2, Big.roundHalfUp).plus(0).toFixed(2);
}

export function addUp(amounts: readonly Money[]): Money {
  return toMoney(amounts.reduce((total, amount) => total.plus(amount), new Big(0)));
}

export function minus(amount: Money, deduction: Money): Money {
  return toMoney(new Big(amount).minus(deduction));
}

export function times(amount: Money, factor: number): Money {
  return toMoney(new Big(amount).times(factor));
}

export function percentOf(amount: Money, percent: string | number): Money {
  return toMoney(new Big(amount).times(percent).div(100));
}

/** Rounds the price that results, not the discount: 128.45 less 10% is 115.61. */
export function lessPercent(amount: Money, percent: string | number): Money {
  return percentOf(amount, new Big(100).minus(percent).toString());
}

export function exceeds(amount: Money, limit: Money): boolean {
  return new Big(amount).gt(limit);
}

export function isAboveZero(amount: Money): boolean {
  return exceeds(amount, noMoney);
}

export function lesserOf(first: Money, second: Money): Money {
  return exceeds(first, second) ? second : first;
}

/**
 * Reads an amount as a person types it, with a comma or a point. A lone mark before three digits
 * ("1,250") counts only as the viewer's own thousands mark. Anything unclear gives null.
 */
export function readTypedAmount(typed: string, thousandsMark: string): Money | null {
  const text = typed.replace(/[\s'’]/g, '');
  const [, whole = '', decimalMark, cents = '0'] =
    /^([\d.,]*?)(?:([.,])(\d{0,2}))?$/.exec(text) ?? [];
  if (!/\d/.test(text) || (whole === '' && decimalMark === undefined)) return null;
  const groupMark = /[.,]/.exec(whole)?.[0];
  if (groupMark !== undefined) {
    const wellGrouped = /^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/.test(whole);
    const standsAlone = decimalMark === undefined && whole.split(groupMark).length === 2;
    if (!wellGrouped || groupMark === decimalMark) return null;
    if (standsAlone && groupMark !== thousandsMark) return null;
  }
  return toMoney(`0${whole.replace(/[.,]/g, '')}.${cents}0`);
}
