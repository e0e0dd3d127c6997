import { useReadEntry } from '@pontiva/queries/entries';
import type { ReactNode } from 'react';
import { DrawerPage } from '@/components/page/DrawerPage';
import { Loaded } from '@/components/ui/Placeholder';
import { useIdentity } from '@/lib/login/state';
import { useRecordId } from '@/lib/navigation';
import { EntryOverview } from '../entry/EntryOverview';
import { EntrySettlements } from '../entry/EntrySettlements';
import { entryTitle } from '../words';
import { HowToPay } from './HowToPay';

export function OwnInvoiceDrawer(): ReactNode {
  const query = useReadEntry(useRecordId());
  const { lab } = useIdentity();
  return (
    <DrawerPage
      width={600}
      parent="/invoices"
      title={query.data ? entryTitle(query.data) : 'Invoice'}
      subtitle={lab.name}
    >
      <Loaded query={query}>
        {(entry) => (
          <>
            <EntryOverview entry={entry}>
              <HowToPay owed={entry.left} />
            </EntryOverview>
            <EntrySettlements entry={entry} />
          </>
        )}
      </Loaded>
    </DrawerPage>
  );
}
