import { unfinishedStatuses } from '@pontiva/domain/vocabulary';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { useIdentity } from '@/lib/login/state';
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

/** The views that a flag in the address stands for. Any other view is a list of statuses. */
const flagNames = {
  overdue: 'Overdue',
  dueSoon: 'Due soon',
  atRisk: 'At risk',
  needsAttention: 'Needs attention',
  needsDetails: 'Needs details',
} as const;
const flags = Object.keys(flagNames) as (keyof typeof flagNames)[];

const statusViews = { [unfinishedStatuses.join()]: 'Not ready yet', ...statusNames, all: 'All' };
const viewNames: Record<string, string> = { open: 'Open', ...flagNames, ...statusViews };

function viewOf({ filtering: { filters }, withoutStatuses }: OrderChipsOptions): string {
  const everything = filters.open || withoutStatuses ? 'open' : 'all';
  return flags.find((flag) => filters[flag]) ?? filters.status?.join() ?? everything;
}

function show({ change }: OrderFiltering, view: string): void {
  change({ ...noView, ...(view in noView ? { [view]: 'true' } : { status: view }) });
}

function countOf(view: string, counts: ViewCounts | undefined): number | undefined {
  const count = counts?.[view as keyof ViewCounts];
  return typeof count === 'number' ? count : undefined;
}

function useDailyViews({ filtering, counts, withoutStatuses }: OrderChipsOptions): string[] {
  if (useIdentity().member.role === 'client') return ['open', 'ready', 'delivered', 'all'];
  return [
    'open',
    'overdue',
    ...(counts?.anyAtRisk || filtering.filters.atRisk ? ['atRisk'] : []),
    withoutStatuses ? 'dueSoon' : 'ready',
  ];
}

/** The few views that are wanted every day, of which one is chosen at a time. */
export function OrderViewChips(options: OrderChipsOptions): ReactNode {
  const { filtering, counts } = options;
  return useDailyViews(options).map((view) => (
    <Chip
      key={view}
      label={viewNames[view] ?? view}
      count={countOf(view, counts)}
      chosen={view === viewOf(options)}
      onPress={() => show(filtering, view)}
    />
  ));
}

/** The chosen view, if it has no chip of its own. */
export function useOtherView(options: OrderChipsOptions): string | undefined {
  const view = viewOf(options);
  return useDailyViews(options).includes(view) ? undefined : view;
}

export function OtherViewsChip(options: OrderChipsOptions): ReactNode {
  const { filtering, counts, withoutStatuses } = options;
  const [daily, { role }] = [useDailyViews(options), useIdentity().member];
  const chosen = useOtherView(options);
  const offered = [
    ...(role === 'client' ? ['overdue', 'dueSoon'] : flags),
    ...(withoutStatuses ? [] : Object.keys(statusViews)),
  ];
  return (
    <ChoiceChip
      label="Status"
      noneLabel="Open"
      choices={offered
        .filter((view) => !daily.includes(view))
        .map((view) => ({
          value: view,
          label: viewNames[view] ?? view,
          detail: countOf(view, counts)?.toLocaleString(),
        }))}
      value={chosen}
      count={chosen ? countOf(chosen, counts) : undefined}
      onChange={(view = 'open') => show(filtering, view)}
    />
  );
}
