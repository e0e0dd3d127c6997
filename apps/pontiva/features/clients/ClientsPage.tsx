import { useListClientsInfinite } from '@pontiva/queries/clients';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { AddButton } from '@/components/ui/AddButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Flex';
import { RecordList } from '@/components/ui/RecordList';
import { SearchBox } from '@/components/ui/SearchBox';
import { paged } from '@/lib/cache/paging';
import { useIdentity } from '@/lib/login/state';
import { useUrlValues } from '@/lib/navigation';
import { ClientSheet } from './ClientSheet';

const openClient = ({ id }: { id: string }): void => router.push(`/clients/${id}`);

export function ClientsPage(): ReactNode {
  const isAdmin = useIdentity().member.role === 'admin';
  const [{ q, archived }, setFilters] = useUrlValues<'q' | 'archived'>();
  const [adding, setAdding] = useState(false);
  const clients = useListClientsInfinite({ q, archived: Boolean(archived) }, paged);
  return (
    <Page
      title="Clients"
      scrolls={false}
      actions={isAdmin && <AddButton label="Add client" onPress={() => setAdding(true)} />}
    >
      <RecordList
        query={clients}
        keyOf={(client) => client.id}
        onOpen={openClient}
        header={
          <>
            <SearchBox
              label="Clinic or contact"
              value={q}
              onSearch={(words) => setFilters({ q: words })}
            />
            <ChipStrip>
              <Chip
                label="Active"
                chosen={!archived}
                onPress={() => setFilters({ archived: undefined })}
              />
              <Chip
                label="Archived"
                chosen={Boolean(archived)}
                onPress={() => setFilters({ archived: 'true' })}
              />
            </ChipStrip>
          </>
        }
        columns={[
          {
            title: 'Clinic',
            share: 2,
            cell: (client) => (
              <AppText variant="strong" numberOfLines={1}>
                {client.clinicName}
              </AppText>
            ),
          },
          { title: 'Contact', cell: (client) => client.contactName },
          { title: 'Phone', cell: (client) => client.phone },
        ]}
        card={(client) => (
          <Card onPress={() => openClient(client)}>
            <Column gap={4}>
              <AppText variant="strong">{client.clinicName}</AppText>
              <AppText paint="softInk">{client.contactName}</AppText>
            </Column>
          </Card>
        )}
        empty={{
          icon: 'business-outline',
          title: 'No clients here',
          text: 'Add the clinics that send you work.',
        }}
      />
      {adding && <ClientSheet onClose={() => setAdding(false)} />}
    </Page>
  );
}
