import { settlementFilters } from '@pontiva/contract/schemas/ledger-inputs';
import { minus } from '@pontiva/domain/money';
import { useTotalSettlements } from '@pontiva/queries/payments';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Card } from '@/components/ui/Card';
import { OneOfChips } from '@/components/ui/OneOfChips';
import type { PlaceholderOptions } from '@/components/ui/Placeholder';
import { Sums, type Sum } from '@/components/ui/Sums';
import { steadily } from '@/lib/cache/paging';
import { useUrlValues } from '@/lib/navigation';
import { soundValues } from '@/lib/sound-values';
import { ClientChip } from './lists/ClientChip';
import { nothingMatches } from './lists/empty-lists';
import { ListTools } from './lists/ListTools';
import { MonthsChip } from './lists/MonthsChip';
import { SettlementList } from './lists/SettlementList';

const showChoices = [
  { value: 'all', label: 'All' },
  { value: 'cash', label: 'Cash in and out' },
  { value: 'in', label: 'Cash in' },
  { value: 'out', label: 'Cash out' },
  { value: 'reductions', label: 'Credited, written off' },
  { value: 'reversed', label: 'Reversed' },
];

const noPayments: PlaceholderOptions = {
  icon: 'cash-outline',
  title: 'No payments yet',
  text: 'Record one on a receivable or a payable, and it is listed here.',
};

export function CashBookPage(): ReactNode {
  const [url, setUrl] = useUrlValues<keyof typeof settlementFilters.shape>();
  const filters = soundValues(settlementFilters, url);
  const totals = useTotalSettlements(filters, steadily).data;
  const sums: Sum[] = [
    { label: 'Cash in', amount: totals?.cashIn, paint: 'done' },
    { label: 'Cash out', amount: totals?.cashOut },
    { label: 'Net', amount: totals && minus(totals.cashIn, totals.cashOut) },
  ];
  return (
    <Page title="Payments" parent="/finance" scrolls={false}>
      <SettlementList
        filters={filters}
        empty={Object.values(filters).some(Boolean) ? nothingMatches : noPayments}
        header={
          <>
            <Card>
              <Sums sums={sums} />
            </Card>
            <ListTools
              searchLabel="Name or reference"
              csv={{ path: '/finance/payments', filters, name: 'payments' }}
            >
              <OneOfChips
                // Only a month of the cash report leads to both at once.
                choices={showChoices.filter(
                  ({ value }) => value !== 'cash' || filters.show === 'cash',
                )}
                value={filters.show ?? 'all'}
                onChange={(show) => setUrl({ show })}
              />
              <ClientChip />
              <MonthsChip
                label="Dated"
                from={filters.from}
                to={filters.to}
                onChange={(days) => setUrl({ from: days.from, to: days.to })}
              />
            </ListTools>
          </>
        }
      />
    </Page>
  );
}
