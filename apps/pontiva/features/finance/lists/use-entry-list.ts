import { entryFilters, entrySort } from '@pontiva/contract/schemas/ledger-inputs';
import type { EntryKind } from '@pontiva/domain/vocabulary';
import { useListEntriesInfinite } from '@pontiva/queries/entries';
import type { EntrySummary, TotalEntriesParams } from '@pontiva/queries/models';
import type { ListReading } from '@/components/ui/RecordList';
import type { Sorting } from '@/components/ui/Table';
import { paged } from '@/lib/cache/paging';
import { useUrlValues } from '@/lib/navigation';
import { soundValues } from '@/lib/sound-values';

const addressFilters = entryFilters.omit({ kind: true });

export const entryUrlNames = [...addressFilters.keyof().options, 'sort'] as const;
export type EntryUrlName = (typeof entryUrlNames)[number];

export const entryStatusChoices = [
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'paid', label: 'Paid' },
  { value: 'void', label: 'Void' },
  { value: 'all', label: 'All' },
];

interface EntryList {
  filters: TotalEntriesParams;
  status: string;
  /** Some filter besides the status is set. */
  narrowed: boolean;
  sorting: Sorting;
  query: ListReading<EntrySummary>;
}

/** The entries that the screen's address asks for: unless it says otherwise, the unpaid ones. */
export function useEntryList(kind: EntryKind): EntryList {
  const [url, setUrl] = useUrlValues<EntryUrlName>();
  const { status: asked, ...narrowing } = soundValues(addressFilters, url);
  const statuses = asked ?? [narrowing.owedOn ? 'all' : 'unpaid'];
  const status = statuses.join().replace('open,partial', 'unpaid');
  const sort =
    entrySort.safeParse(url.sort).data ??
    (['unpaid', 'overdue'].includes(status) ? 'dueDate' : '-issueDate');
  const filters = { ...narrowing, kind, status: statuses };
  return {
    filters,
    status,
    narrowed: Object.values(narrowing).some(Boolean),
    sorting: { value: sort, onChange: (chosen) => setUrl({ sort: chosen }) },
    query: useListEntriesInfinite({ ...filters, sort }, paged),
  };
}
