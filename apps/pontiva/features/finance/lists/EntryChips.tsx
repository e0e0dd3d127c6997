import { calendarDay } from '@pontiva/contract/inputs';
import type { EntryKind } from '@pontiva/domain/vocabulary';
import { useSuggestForEntry } from '@pontiva/queries/entries';
import type { ReactNode } from 'react';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { OneOfChips } from '@/components/ui/OneOfChips';
import { useFormats } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';
import { useIsWide } from '@/lib/theme';
import { ClientChip } from './ClientChip';
import { MonthsChip } from './MonthsChip';
import { entryStatusChoices, type EntryUrlName } from './use-entry-list';

export function EntryChips({ kind, status }: { kind: EntryKind; status: string }): ReactNode {
  const [url, setUrl] = useUrlValues<EntryUrlName>();
  const { day } = useFormats();
  const categories = useSuggestForEntry({ kind }).data?.categories ?? [];
  const chips = [
    {
      chip: (
        <OneOfChips
          key="status"
          choices={entryStatusChoices}
          value={status}
          onChange={(chosen) => setUrl({ status: chosen })}
        />
      ),
    },
    { set: url.clientId, chip: kind === 'receivable' && <ClientChip key="client" /> },
    {
      set: url.dueFrom ?? url.dueTo,
      chip: (
        <MonthsChip
          key="due"
          label="Due"
          from={url.dueFrom}
          to={url.dueTo}
          onChange={({ from, to }) => setUrl({ dueFrom: from, dueTo: to })}
        />
      ),
    },
    {
      set: url.issuedFrom ?? url.issuedTo,
      chip: (
        <MonthsChip
          key="issued"
          label="Issued"
          from={url.issuedFrom}
          to={url.issuedTo}
          onChange={({ from, to }) => setUrl({ issuedFrom: from, issuedTo: to })}
        />
      ),
    },
    {
      set: url.category,
      chip: (
        <ChoiceChip
          key="category"
          label="Category"
          choices={categories.map((category) => ({ value: category, label: category }))}
          value={url.category}
          onChange={(category) => setUrl({ category })}
        />
      ),
    },
  ];
  // On a phone the strip runs off the screen, so the filters in force come first.
  if (!useIsWide()) chips.sort((first, second) => Number(!first.set) - Number(!second.set));
  return (
    <ChipStrip>
      {url.owedOn && calendarDay.safeParse(url.owedOn).success ? (
        <Chip
          chosen
          label={`Owed on ${day(url.owedOn)}`}
          endIcon="close"
          onPress={() => setUrl({ owedOn: undefined })}
        />
      ) : null}
      {url.orderId ? (
        <Chip
          chosen
          label="One order"
          endIcon="close"
          onPress={() => setUrl({ orderId: undefined })}
        />
      ) : null}
      {chips.map(({ chip }) => chip)}
    </ChipStrip>
  );
}
