import { useReadClient } from '@pontiva/queries/clients';
import type { Client } from '@pontiva/queries/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Loaded } from '@/components/ui/Placeholder';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useIdentity } from '@/lib/login/state';
import { useRecordId } from '@/lib/navigation';
import { useIsPhone, useIsWide } from '@/lib/theme';
import { ClientAccountCard } from '../finance/ClientAccountCard';
import { MovementsCard } from '../finance/MovementsCard';
import { ClientOpenWork } from '../orders/ClientOpenWork';
import { StatementButton } from '../statements/StatementButton';
import { ClientUsers } from '../team/ClientUsers';
import { ClientActions } from './ClientActions';
import { ClinicDetails } from './ClinicDetails';
import { OwnPrices } from './OwnPrices';

export function ClientPage(): ReactNode {
  const id = useRecordId();
  const [wide, isAdmin] = [useIsWide(), useIdentity().member.role === 'admin'];
  const query = useReadClient(id);
  const client = query.data;
  const ordering = client && !client.archived && (
    <Button
      grow={!wide}
      kind={wide ? 'outlined' : 'primary'}
      icon="add"
      label="Order for this client"
      onPress={() => router.push({ pathname: '/orders/new', params: { clientId: id } })}
    />
  );
  return (
    <Page
      title={client?.clinicName ?? 'Client'}
      parent="/clients"
      footer={!wide && ordering}
      actions={
        <>
          {wide && ordering}
          {client && isAdmin && <ClientActions client={client} />}
        </>
      }
    >
      <Loaded query={query}>{(loaded) => <ClientCards client={loaded} isAdmin={isAdmin} />}</Loaded>
    </Page>
  );
}

function ClientCards({ client, isAdmin }: { client: Client; isAdmin: boolean }): ReactNode {
  const details = <ClinicDetails client={client} />;
  const work = <ClientOpenWork clientId={client.id} />;
  return (
    <>
      {client.archived && (
        <Notice
          icon="archive-outline"
          text="This client is archived. Its records stay, and it can have no new orders."
        />
      )}
      {isAdmin ? (
        <AdminCards {...{ client, details, work }} />
      ) : (
        <TwoColumns>
          {details}
          {work}
        </TwoColumns>
      )}
    </>
  );
}

interface AdminCardsOptions {
  client: Client;
  details: ReactNode;
  work: ReactNode;
}

/** The money has a column of its own. On a phone the balance leads, and its long ledger comes last. */
function AdminCards({ client, details, work }: AdminCardsOptions): ReactNode {
  const phone = useIsPhone();
  const account = <ClientAccountCard clientId={client.id} />;
  return (
    <TwoColumns>
      <>
        {phone && account}
        {details}
        {work}
        <OwnPrices client={client} />
        <ClientUsers client={client} />
      </>
      <>
        {!phone && account}
        <MovementsCard clientId={client.id} action={<StatementButton clientId={client.id} />} />
      </>
    </TwoColumns>
  );
}
