import { useListClientsInfinite } from '@pontiva/queries/clients';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import type { PlaceholderOptions } from '@/components/ui/Placeholder';
import { RecordList } from '@/components/ui/RecordList';
import { SearchBox } from '@/components/ui/SearchBox';
import { paged } from '@/lib/cache/paging';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useUrlValues } from '@/lib/navigation';
import { ImportButton } from '../imports/ImportButton';
import { ClinicCard, contactColumns, moneyColumns } from './client-rows';
import { ClientSheet } from './ClientSheet';

const openClient = ({ id }: { id: string }): void => router.push(`/clients/${id}`);

const noMatch: PlaceholderOptions = {
  icon: 'search-outline',
  title: 'No clients here',
  text: 'Try other words, or switch between archived and current clients.',
};

export function ClientsPage(): ReactNode {
  const [formats, isAdmin] = [useFormats(), useIdentity().member.role === 'admin'];
  const [{ q, archived }, setFilters] = useUrlValues<'q' | 'archived'>();
  const [adding, setAdding] = useState(false);
  const clients = useListClientsInfinite({ q, archived: Boolean(archived) }, paged);
  const noneYet: PlaceholderOptions = {
    icon: 'business-outline',
    title: 'No clients yet',
    text: isAdmin ? 'Add the clinics that send you work.' : "The lab's admin adds the clinics.",
    action: isAdmin && <Button label="Add your first client" onPress={() => setAdding(true)} />,
  };
  return (
    <Page
      title="Clients"
      scrolls={false}
      actions={
        isAdmin && (
          <>
            <ImportButton kind="clients" />
            <AddButton label="Add client" onPress={() => setAdding(true)} />
          </>
        )
      }
    >
      <RecordList
        query={clients}
        keyOf={(client) => client.id}
        onOpen={openClient}
        header={
          <Row>
            <SearchBox
              grow
              label="Clinic or contact"

              value={q}
              onSearch={(words) => setFilters({ q: words })}
            />
            <Chip
              label="Archived"
              chosen={Boolean(archived)}
              onPress={() => setFilters({ archived: archived ? undefined : 'true' })}
            />
          </Row>
        }
        columns={isAdmin ? [...contactColumns, ...moneyColumns(formats)] : contactColumns}
        card={(client) => <ClinicCard client={client} onPress={() => openClient(client)} />}
        empty={q || archived ? noMatch : noneYet}
      />
      {adding && <ClientSheet onClose={() => setAdding(false)} />}
    </Page>
  );
}
