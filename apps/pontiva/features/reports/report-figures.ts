import { isAboveZero, type Money } from '@pontiva/domain/money';
import { keepPreviousData } from '@tanstack/react-query';

/** Options for a report's hook. The old figures stay in view while a new period loads. */
export const steadily = { query: { placeholderData: keepPreviousData } };

export function shareInWords(amount: Money, total: Money): string {
  const share = isAboveZero(total) ? Number(amount) / Number(total) : 0;
  return share.toLocaleString(undefined, { style: 'percent', minimumFractionDigits: 1 });
}
