import { monthsAfter } from '@pontiva/domain/calendar';
import { monthAround } from '@pontiva/domain/periods';
import type { ReactNode } from 'react';
import { DaysChip, type DaysChipOptions } from '@/components/ui/DaysChip';
import { useFormats } from '@/lib/format';

const monthsAway = { 'Last month': -1, 'This month': 0, 'Next month': 1 };

/** A filter by dates that offers whole months. */
export function MonthsChip(options: Omit<DaysChipOptions, 'presets'>): ReactNode {
  const { today } = useFormats();
  const presets = Object.entries(monthsAway).map(([label, count]) => ({
    label,
    ...monthAround(monthsAfter(today, count)),
  }));
  return <DaysChip {...options} presets={presets} />;
}
