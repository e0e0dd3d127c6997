import { useDropClient, useEditClient } from '@pontiva/queries/clients';
import type { Client } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/Button';
import { askFirst } from '@/lib/feedback';
import { goBackOr } from '@/lib/navigation';
import { useIsWide } from '@/lib/theme';
import { ClientSheet } from './ClientSheet';

export function ClientActions({ client }: { client: Client }): ReactNode {
  const { id, clinicName, archived } = client;
  const [editing, setEditing] = useState(false);
  const [wide, archiving] = [useIsWide(), useEditClient()];
  const dropping = useDropClient({ mutation: { onSuccess: () => goBackOr('/clients') } });

  async function drop(): Promise<void> {
    const text = 'This is only possible if it has never been used. Otherwise, archive it.';
    if (await askFirst({ title: `Delete ${clinicName}?`, text, yes: 'Delete', destructive: true }))
      dropping.mutate({ id });
  }

  return (
    <>
      <IconButton
        outlined={wide}
        label="Edit client"
        icon="create-outline"
        onPress={() => setEditing(true)}
      />
      <ActionMenu
        outlined={wide}
        actions={[
          {
            label: archived ? 'Restore client' : 'Archive client',
            icon: 'archive-outline',
            onPress: () => archiving.mutate({ id, data: { archived: !archived } }),
          },
          {
            label: 'Delete client',
            icon: 'trash-outline',
            destructive: true,
            onPress: () => void drop(),
          },
        ]}
      />
      {editing && <ClientSheet client={client} onClose={() => setEditing(false)} />}
    </>
  );
}
