import * as contract from '@pontiva/contract/operations/invites';
import { issueInvite } from '@pontiva/queries/invites';
import type { Client, Invite } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { boxFor } from '@/components/form/boxes';
import { FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Notice } from '@/components/ui/Notice';
import { useServerFacts } from '@/lib/use-server-facts';
import { InviteCodeSheet } from './InviteCodeSheet';
import { RoleFields } from './RoleFields';

interface InviteSheetOptions {
  /** Invites a user of this client. Without one, the admin chooses the role. */
  client?: Pick<Client, 'id' | 'clinicName'>;
  onInvited?: () => void;
  onClose: () => void;
}

export function InviteSheet({ client, onInvited, onClose }: InviteSheetOptions): ReactNode {
  const { sendsMail } = useServerFacts();
  const [made, setMade] = useState<Invite>();
  const form = useApiForm({
    schema: contract.issueInvite.body,
    defaultValues: {
      role: client ? 'client' : 'technician',
      clientId: client?.id ?? null,
      email: '',
    },
    send: ({ role, clientId, email }) =>
      issueInvite({ role, email, clientId: role === 'client' ? clientId : null }),
    onDone: (invite) => {
      setMade(invite);
      onInvited?.();
    },
  });

  if (made) return <InviteCodeSheet invite={made} onClose={onClose} />;
  return (
    <SheetForm
      form={form}
      title={client ? `Invite someone at ${client.clinicName}` : 'Invite someone'}
      submitLabel={form.watch('email') ? 'Send invite' : 'Make a code'}
      onClose={onClose}
    >
      {!client && <RoleFields form={form} roleName="role" clientName="clientId" />}
      {sendsMail ? (
        <FormText
          form={form}
          name="email"
          {...boxFor.email}
          autoFocus={Boolean(client)}
          autoComplete="off"
          hint="Leave it empty to pass the code on yourself."
        />
      ) : (
        <Notice
          tone="quiet"
          text="Mail is not set up on this server, so you get a code to pass on yourself."
        />
      )}
    </SheetForm>
  );
}
