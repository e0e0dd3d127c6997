import { balanceFilters, balanceSort } from '@pontiva/contract/schemas/ledger-inputs';
import type { ClientBalance } from '@pontiva/queries/models';
import { useListBalancesInfinite, useTotalBalances } from '@pontiva/queries/payments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Card } from '@/components/ui/Card';
import { OneOfChips } from '@/components/ui/OneOfChips';
import { RecordList } from '@/components/ui/RecordList';
import { Sums } from '@/components/ui/Sums';
import { paged, steadily } from '@/lib/cache/paging';
import { useUrlValues } from '@/lib/navigation';
import { sumsOfAccount } from '../account-sums';
import { useAccountActions } from '../sheets/use-account-actions';
import { AccountSummary, balanceColumns } from './balance-rows';
import { noClients, nothingMatches } from './empty-lists';
import { ListTools } from './ListTools';

const showChoices = [
  { value: 'all', label: 'All' },
  { value: 'owing', label: 'Owing' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'over_limit', label: 'Over limit' },
  { value: 'credit', label: 'In credit' },
];

const openClient = ({ clientId }: ClientBalance): void => router.push(`/clients/${clientId}`);

export function BalancesTab(): ReactNode {
  const [url, setUrl] = useUrlValues<'q' | 'show' | 'sort'>();
  const filters = { q: url.q, show: balanceFilters.shape.show.safeParse(url.show).data ?? 'all' };
  const sort = balanceSort.safeParse(url.sort).data ?? '-balance';
  const query = useListBalancesInfinite({ ...filters, sort }, paged);
  const totals = useTotalBalances(filters, steadily).data;
  const { actionsFor, sheet } = useAccountActions();
  return (
    <>
      <RecordList
        query={query}
        keyOf={(account) => account.clientId}
        onOpen={openClient}
        sorting={{ value: sort, onChange: (chosen) => setUrl({ sort: chosen }) }}
        columns={balanceColumns}
        after={(account) => (
          <ActionMenu label={`Actions for ${account.clinicName}`} actions={actionsFor(account)} />
        )}
        card={(account) => <AccountSummary account={account} onPress={() => openClient(account)} />}
        empty={filters.q || filters.show !== 'all' ? nothingMatches : noClients}
        header={
          <>
            <Card>
              <Sums sums={sumsOfAccount(totals)} />
            </Card>
            <ListTools
              searchLabel="Client name"
              csv={{ path: '/finance/balances', filters: { ...filters, sort }, name: 'balances' }}
            >
              <OneOfChips
                choices={showChoices}
                value={filters.show}
                onChange={(show) => setUrl({ show })}
              />
            </ListTools>
          </>
        }
      />
      {sheet}
    </>
  );
}
