import { unfinishedStatuses } from '@pontiva/domain/vocabulary';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { statusNames } from './order-words';
import type { ViewCounts } from './use-order-counts';
import type { FilterChanges, OrderFiltering } from './use-order-filters';

export interface OrderChipsOptions {
  filtering: OrderFiltering;
  counts: ViewCounts | undefined;
  /** For the board, whose columns already tell the status. */
  withoutStatuses?: boolean;
}

const noView: FilterChanges = {
  all: undefined,
  open: undefined,
  status: undefined,
  overdue: undefined,
  dueSoon: undefined,
  atRisk: undefined,
  needsAttention: undefined,
  needsDetails: undefined,
};

const views = {
  open: { label: 'Open', sets: { open: 'true' } },
  overdue: { label: 'Overdue', sets: { overdue: 'true' } },
  dueSoon: { label: 'Due soon', sets: { dueSoon: 'true' } },
  atRisk: { label: 'At risk', sets: { atRisk: 'true' } },
  needsAttention: { label: 'Needs attention', sets: { needsAttention: 'true' } },
  needsDetails: { label: 'Needs details', sets: { needsDetails: 'true' } },
  ready: { label: 'Ready', sets: { status: 'ready' } },
  all: { label: 'All', sets: { all: 'true' } },
} satisfies Record<string, { label: string; sets: FilterChanges }>;
type OrdersView = keyof typeof views;

export function viewOf(filters: OrderFiltering['filters']): OrdersView | undefined {
  const flags = ['overdue', 'dueSoon', 'atRisk', 'needsAttention', 'needsDetails'] as const;
  const flag = flags.find((name) => filters[name]);
  if (flag) return flag;
  if (filters.status) return filters.status.join() === 'ready' ? 'ready' : undefined;
  return filters.open ? 'open' : 'all';
}

/** The usual selections of orders, of which one is chosen at a time. */
export function OrderViewChips({
  filtering,
  counts,
  withoutStatuses,
}: OrderChipsOptions): ReactNode {
  const chosen = viewOf(filtering.filters);
  const offered: OrdersView[] = ['open'];
  if (chosen === 'needsAttention') offered.push(chosen);
  offered.push('overdue');
  if (counts?.anyAtRisk || chosen === 'atRisk') offered.push('atRisk');
  offered.push('dueSoon');
  if (counts?.needsDetails || chosen === 'needsDetails') offered.push('needsDetails');
  if (!withoutStatuses) offered.push('ready', 'all');
  return offered.map((view) => (
    <Chip
      key={view}
      label={views[view].label}
      count={view === 'all' || view === 'needsAttention' ? undefined : counts?.[view]}
      chosen={view === chosen}
      onPress={() => filtering.change({ ...noView, ...views[view].sets })}
    />
  ));
}

const statusChoices = [
  { value: unfinishedStatuses.join(), label: 'Not ready yet' },
  ...Object.entries(statusNames)
    .filter(([value]) => !(value in views))
    .map(([value, label]) => ({ value, label })),
];

/** The statuses that have no chip of their own. */
export function OtherStatusChip({ filtering }: { filtering: OrderFiltering }): ReactNode {
  return (
    <ChoiceChip
      label="Status"
      choices={statusChoices}
      value={viewOf(filtering.filters) === 'ready' ? undefined : filtering.filters.status?.join()}
      onChange={(status) => filtering.change({ ...noView, status })}
    />
  );
}
