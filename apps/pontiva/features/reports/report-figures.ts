import { isAboveZero, type Money } from '@pontiva/domain/money';

export function shareInWords(amount: Money, total: Money): string {
  const share = isAboveZero(total) ? Number(amount) / Number(total) : 0;
  return share.toLocaleString(undefined, { style: 'percent', minimumFractionDigits: 1 });
}
