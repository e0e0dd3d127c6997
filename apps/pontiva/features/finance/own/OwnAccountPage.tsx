import { useReadBalance } from '@pontiva/queries/payments';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Page, usePageStyles } from '@/components/page/Page';
import { Card } from '@/components/ui/Card';
import { OneOfChips } from '@/components/ui/OneOfChips';
import type { PlaceholderOptions } from '@/components/ui/Placeholder';
import { RecordList } from '@/components/ui/RecordList';
import { Segments } from '@/components/ui/Segments';
import { Sums } from '@/components/ui/Sums';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { itemsIn } from '@/lib/cache/reads';
import { useIdentity } from '@/lib/login/state';
import { useUrlValues } from '@/lib/navigation';
import { useIsWide } from '@/lib/theme';
import { MonthlyStatements } from '../../statements/MonthlyStatements';
import { sumsOfAccount } from '../account-sums';
import { nothingMatches } from '../lists/empty-lists';
import { EntryCard, useEntryColumns } from '../lists/entry-rows';
import { ListTools } from '../lists/ListTools';
import { SettlementList } from '../lists/SettlementList';
import { entryStatusChoices, useEntryList } from '../lists/use-entry-list';
import { MovementsCard } from '../MovementsCard';
import { useOpenEntry } from '../use-open-entry';
import { WithinGutters } from '../WithinGutters';
import { entryTitle } from '../words';
import { HowToPay } from './HowToPay';

const tabChoices = [
  { value: 'invoices', label: 'Invoices' },
  { value: 'payments', label: 'Payments' },
  { value: 'statements', label: 'Statements' },
] as const;

const nothingToPay: PlaceholderOptions = {
  icon: 'checkmark-circle-outline',
  title: 'Nothing to pay',
  text: 'An invoice appears here when the lab delivers your work.',
};

const noPayments: PlaceholderOptions = {
  icon: 'cash-outline',
  title: 'No payments yet',
  text: 'A payment appears here once the lab has recorded it.',
};

function OwnInvoices({ head }: { head: ReactNode }): ReactNode {
  const [openEntry, [, setUrl]] = [useOpenEntry(), useUrlValues<'status'>()];
  const { filters, status, narrowed, sorting, query } = useEntryList('receivable');
  const columns = useEntryColumns('own', itemsIn(query.data));
  return (
    <RecordList
      query={query}
      keyOf={(entry) => entry.id}
      onOpen={openEntry}
      sorting={sorting}
      columns={columns}
      card={(entry) => <EntryCard entry={entry} title={entryTitle(entry)} />}
      empty={narrowed || status !== 'unpaid' ? nothingMatches : nothingToPay}
      header={
        <>
          {head}
          <ListTools
            searchLabel="Invoice, order or patient"
            csv={{ path: '/finance/entries', filters, name: 'invoices' }}
          >
            <OneOfChips
              choices={entryStatusChoices}
              value={status}
              onChange={(chosen) => setUrl({ status: chosen })}
            />
          </ListTools>
        </>
      }
    />
  );
}

/** A client user's invoices, payments and statements. */
export function OwnAccountPage(): ReactNode {
  const [{ member, lab }, wide, page] = [useIdentity(), useIsWide(), usePageStyles()];
  const clientId = member.clientId ?? '';
  const [url, setUrl] = useUrlValues<'tab'>();
  const tab = tabChoices.find(({ value }) => value === url.tab)?.value ?? 'invoices';
  const account = useReadBalance(clientId).data;
  const head = (
    <Card>
      <Sums sums={sumsOfAccount(account)} />
      <HowToPay owed={account?.balance} />
    </Card>
  );
  return (
    <Page title="Invoices" subtitle={`Your account at ${lab.name}`} scrolls={false}>
      <WithinGutters>
        <Segments
          label="Your account"
          choices={tabChoices}
          value={tab}
          onChange={(chosen) => setUrl({ tab: chosen })}
        />
      </WithinGutters>
      {tab === 'invoices' && <OwnInvoices head={head} />}
      {tab === 'payments' && (
        <SettlementList filters={{ clientId }} header={head} empty={noPayments} />
      )}
      {tab === 'statements' && (
        <ScrollView contentContainerStyle={wide ? page.wideContent : page.content}>
          {head}
          <TwoColumns>
            <MonthlyStatements clientId={clientId} />
            <MovementsCard clientId={clientId} />
          </TwoColumns>
        </ScrollView>
      )}
    </Page>
  );
}
