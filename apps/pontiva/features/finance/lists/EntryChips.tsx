import { calendarDay } from '@pontiva/contract/inputs';
import type { EntryKind } from '@pontiva/domain/vocabulary';
import { useSuggestForEntry } from '@pontiva/queries/entries';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { OneOfChips } from '@/components/ui/OneOfChips';
import { useFormats } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';
import { ClientChip } from './ClientChip';
import { MonthsChip } from './MonthsChip';
import { entryStatusChoices, type EntryUrlName } from './use-entry-list';

export function EntryChips({ kind, status }: { kind: EntryKind; status: string }): ReactNode {
  const [url, setUrl] = useUrlValues<EntryUrlName>();
  const { day } = useFormats();
  const categories = useSuggestForEntry({ kind }).data?.categories ?? [];
  return (
    <>
      <OneOfChips
        choices={entryStatusChoices}
        value={status}
        onChange={(chosen) => setUrl({ status: chosen })}
      />
      {kind === 'receivable' && <ClientChip />}
      <MonthsChip
        label="Due"
        from={url.dueFrom}
        to={url.dueTo}
        onChange={({ from, to }) => setUrl({ dueFrom: from, dueTo: to })}
      />
      <MonthsChip
        label="Issued"
        from={url.issuedFrom}
        to={url.issuedTo}
        onChange={({ from, to }) => setUrl({ issuedFrom: from, issuedTo: to })}
      />
      <ChoiceChip
        label="Category"
        choices={categories.map((category) => ({ value: category, label: category }))}
        value={url.category}
        onChange={(category) => setUrl({ category })}
      />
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
    </>
  );
}
