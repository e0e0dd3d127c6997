import type { EntryKind } from '@pontiva/domain/vocabulary';
import { useTotalEntries } from '@pontiva/queries/entries';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { PlaceholderOptions } from '@/components/ui/Placeholder';
import { RecordList } from '@/components/ui/RecordList';
import { Sums, type Sum } from '@/components/ui/Sums';
import { steadily } from '@/lib/cache/paging';
import { itemsIn } from '@/lib/cache/reads';
import { dotted, useFormats } from '@/lib/format';
import { useIsPhone } from '@/lib/theme';
import { useOpenEntry } from '../use-open-entry';
import { nothingMatches } from './empty-lists';
import { EntryCard, useEntryColumns } from './entry-rows';
import { EntryChips } from './EntryChips';
import { ListTools } from './ListTools';
import { useEntryList } from './use-entry-list';

const nothingUnpaid: Record<EntryKind, PlaceholderOptions> = {
  receivable: {
    icon: 'receipt-outline',
    title: 'Nobody owes you anything',
    text: 'Delivering an order makes its invoice. You can also add a receivable yourself.',
  },
  payable: {
    icon: 'wallet-outline',
    title: 'Nothing to pay',
    text: 'Add rent, wages and supplier bills, to see what goes out each month.',
  },
};

export function EntriesTab({ kind }: { kind: EntryKind }): ReactNode {
  const [phone, openEntry] = [useIsPhone(), useOpenEntry()];
  const { filters, status, narrowed, sorting, query } = useEntryList(kind);
  const columns = useEntryColumns(kind, itemsIn(query.data));
  const totals = useTotalEntries(filters, steadily).data;
  const { day, today } = useFormats();
  const receivable = kind === 'receivable';
  const sums: Sum[] = [
    { label: receivable ? 'Left to receive' : 'Left to pay', amount: totals?.left },
    { label: 'Overdue', amount: totals?.overdue, paint: 'alarm' },
    { label: receivable ? 'Invoiced' : 'Billed', amount: totals?.amount },
    { label: 'Already settled', amount: totals?.paid },
  ];
  return (
    <RecordList
      query={query}
      keyOf={(entry) => entry.id}
      onOpen={openEntry}
      sorting={sorting}
      columns={columns}
      card={(entry) => (
        <EntryCard
          entry={entry}
          title={dotted(receivable && `#${entry.number}`, entry.counterparty)}
        />
      )}
      empty={narrowed || status !== 'unpaid' ? nothingMatches : nothingUnpaid[kind]}
      header={
        <>
          <Card>
            <Sums sums={phone ? sums.slice(0, 2) : sums} />
          </Card>
          <ListTools
            searchLabel={receivable ? 'Client, invoice or order' : 'Supplier or description'}
            csv={{
              path: '/finance/entries',
              filters: { ...filters, sort: sorting.value },
              name: `${kind}s`,
            }}
          >
            <EntryChips kind={kind} status={status} />
          </ListTools>
          {filters.owedOn && filters.owedOn < today && (
            <Notice
              tone="quiet"
              text={`Amounts are as they stood on ${day(filters.owedOn)}. Each status is today's.`}
            />
          )}
        </>
      }
    />
  );
}
