import { daysAfter } from '@pontiva/domain/calendar';
import { monthAround } from '@pontiva/domain/periods';
import type { ReactNode } from 'react';
import { DaysChip } from '@/components/ui/DaysChip';
import { useFormats } from '@/lib/format';
import type { OrderFiltering } from './use-order-filters';

export function DueRangeChip({ filtering }: { filtering: OrderFiltering }): ReactNode {
  const { today } = useFormats();
  const tomorrow = daysAfter(today, 1);
  return (
    <DaysChip
      label="Due"
      from={filtering.filters.dueFrom}
      to={filtering.filters.dueTo}
      presets={[
        { label: 'Today', from: today, to: today },
        { label: 'Tomorrow', from: tomorrow, to: tomorrow },
        { label: 'Next 7 days', from: today, to: daysAfter(today, 6) },
        { label: 'This month', ...monthAround(today) },
      ]}
      onChange={({ from, to }) => filtering.change({ dueFrom: from, dueTo: to })}
    />
  );
}
