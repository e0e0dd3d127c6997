import { useListClientsInfinite } from '@pontiva/queries/clients';
import type { Client } from '@pontiva/queries/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { AddButton } from '@/components/ui/AddButton';
import { ArchiveChips } from '@/components/ui/ArchiveChips';
import { Button } from '@/components/ui/Button';
import { FilterBar } from '@/components/ui/FilterBar';
import type { PlaceholderOptions } from '@/components/ui/Placeholder';
import { RecordList } from '@/components/ui/RecordList';
import { paged } from '@/lib/cache/paging';
import { flashToast } from '@/lib/feedback';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useUrlValues } from '@/lib/navigation';
import { NextStepNotice } from '../dashboard/NextStepNotice';
import { ImportButton } from '../imports/ImportButton';
import { ClinicCard, contactColumns, moneyColumns } from './client-rows';
import { ClientSheet } from './ClientSheet';

const openClient = ({ id }: { id: string }): void => router.push(`/clients/${id}`);

function sayAdded(client: Client): void {
  flashToast({
    text: `${client.clinicName} added.`,
    action: { label: 'Open', onPress: () => openClient(client) },
  });
}

const noMatch: PlaceholderOptions = {
  icon: 'search-outline',
  title: 'Nothing matches',
  text: 'Try other words, or switch between archived and current clients.',
};

export function ClientsPage(): ReactNode {
  const [formats, isAdmin] = [useFormats(), useIdentity().member.role === 'admin'];
  const [{ q, archived, add }, setUrl] = useUrlValues<'q' | 'archived' | 'add'>();
  const startAdding = (): void => setUrl({ add: 'true' });
  const clients = useListClientsInfinite({ q, archived: Boolean(archived) }, paged);
  const noneYet: PlaceholderOptions = {
    icon: 'business-outline',
    title: 'No clients yet',
    text: isAdmin ? 'Add the clinics that send you work.' : "The lab's admin adds the clinics.",
    action: isAdmin && <Button label="Add your first client" onPress={startAdding} />,
  };

  return (
    <Page
      title="Clients"
      scrolls={false}
      actions={
        isAdmin && (
          <>
            <ImportButton kind="clients" />
            <AddButton label="Add client" onPress={startAdding} />
          </>
        )
      }
    >
      <RecordList
        query={clients}
        keyOf={(client) => client.id}
        onOpen={openClient}
        header={
          <>
            {isAdmin && <NextStepNotice after="client" />}
            <FilterBar
              search={{
                label: 'Clinic or contact',
                value: q,
                onSearch: (words) => setUrl({ q: words }),
              }}
            >
              <ArchiveChips
                archived={Boolean(archived)}
                onChange={(chosen) => setUrl({ archived: chosen ? 'true' : undefined })}
              />
            </FilterBar>
          </>
        }
        columns={isAdmin ? [...contactColumns, ...moneyColumns(formats)] : contactColumns}
        card={(client) => <ClinicCard client={client} onPress={() => openClient(client)} />}
        empty={q || archived ? noMatch : noneYet}
      />
      {isAdmin && add === 'true' && (
        <ClientSheet onSaved={sayAdded} onClose={() => setUrl({ add: undefined })} />
      )}
    </Page>
  );
}
