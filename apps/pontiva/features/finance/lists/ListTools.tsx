import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import type { Choice } from '@/components/ui/ChoiceList';
import { Row } from '@/components/ui/Flex';
import type { PlaceholderOptions } from '@/components/ui/Placeholder';
import { SearchBox } from '@/components/ui/SearchBox';
import { useIsOnline } from '@/lib/connection';
import { useSaveFile } from '@/lib/files/use-save-file';
import { useFormats } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';
import { useIsWide } from '@/lib/theme';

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
  const [wide, online, save, { today }] = [useIsWide(), useIsOnline(), useSaveFile(), useFormats()];
  const exporting = {
    label: 'Export CSV',
    icon: 'download-outline',
    disabled: !online || save.isPending,
    onPress: () =>
      save.mutate({
        path: csv.path,
        params: { ...csv.filters, format: 'csv' },
        name: `${csv.name}-${today}.csv`,
      }),
  } as const;
  return (
    <Row>
      <SearchBox
        grow
        label={searchLabel}
        maxLength={100}
        value={q}
        onSearch={(words) => setUrl({ q: words })}
      />
      {wide ? <Button kind="outlined" {...exporting} /> : <IconButton outlined {...exporting} />}
    </Row>
  );
}

interface OneOfChipsOptions<Value extends string> {
  choices: readonly Choice<Value>[];
  value: string;
  onChange: (value: Value) => void;
}

export function OneOfChips<Value extends string>({
  choices,
  value,
  onChange,
}: OneOfChipsOptions<Value>): ReactNode {
  return choices.map((choice) => (
    <Chip
      key={choice.value}
      label={choice.label}
      chosen={choice.value === value}
      onPress={() => onChange(choice.value)}
    />
  ));
}
