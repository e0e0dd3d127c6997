import type { Money } from '@pontiva/domain/money';
import type { Sum } from '@/components/ui/Sums';

export function sumsOfAccount(
  account: Record<'balance' | 'overdue' | 'credit', Money> | undefined,
): Sum[] {
  return [
    { label: 'Balance', amount: account?.balance },
    { label: 'Overdue', amount: account?.overdue, paint: 'alarm' },
    { label: 'Credit', amount: account?.credit, paint: 'done' },
  ];
}
