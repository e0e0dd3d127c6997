import { isAboveZero, type Money } from '@pontiva/domain/money';
import type { Formats } from '@/lib/format';

export function shareInWords(amount: Money, total: Money): string {
  const share = isAboveZero(total) ? Number(amount) / Number(total) : 0;
  return share.toLocaleString(undefined, { style: 'percent', minimumFractionDigits: 1 });
}

const mostDigitsAtBar = 8;

/** What a bar's end has room for. The table under the chart has every digit. */
export function barText(amount: Money, { money, briefMoney }: Formats): string {
  return amount.replace(/\D/g, '').length > mostDigitsAtBar
    ? briefMoney(Number(amount))
    : money(amount);
}
