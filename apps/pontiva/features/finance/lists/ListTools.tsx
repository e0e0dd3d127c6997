import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Flex';
import type { PlaceholderOptions } from '@/components/ui/Placeholder';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { useFormats } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';

export const nothingMatches: PlaceholderOptions = {
  icon: 'search-outline',
  title: 'Nothing matches',
  text: 'Try other words, or fewer filters.',
};

interface ListToolsOptions {
  searchLabel: string;
  /** The list's API path and filters, and the first word of its file's name. */
  csv: { path: string; filters: object; name: string };
}

/** A list's search, and its export of exactly what the filters leave. */
export function ListTools({ searchLabel, csv }: ListToolsOptions): ReactNode {
  const [{ q }, setUrl] = useUrlValues<'q'>();
  const { today } = useFormats();
  const file = {
    path: csv.path,
    params: { ...csv.filters, format: 'csv' },
    name: `${csv.name}-${today}.csv`,
  };
  return (
    <Row>
      <SearchBox
        grow
        label={searchLabel}

        value={q}
        onSearch={(words) => setUrl({ q: words })}
      />
      <SaveFileButton label="Export CSV" iconOnPhones="outlined" file={file} />
    </Row>
  );
}
