import type { ReactNode } from 'react';
import { FilterBar } from '@/components/ui/FilterBar';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { useFormats } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';

interface ListToolsOptions {
  searchLabel: string;
  /** The list's API path and filters, and the first word of its file's name. */
  csv: { path: string; filters: object; name: string };
  /** The chips. */
  children: ReactNode;
}

/** A list's filters, and its export of exactly what they leave. */
export function ListTools({ searchLabel, csv, children }: ListToolsOptions): ReactNode {
  const [{ q }, setUrl] = useUrlValues<'q'>();
  const { today } = useFormats();
  const file = {
    path: csv.path,
    params: { ...csv.filters, format: 'csv' },
    name: `${csv.name}-${today}.csv`,
  };
  return (
    <FilterBar
      search={{ label: searchLabel, value: q, onSearch: (words) => setUrl({ q: words }) }}
      action={<SaveFileButton label="Export CSV" iconOnPhones="outlined" file={file} />}
    >
      {children}
    </FilterBar>
  );
}
