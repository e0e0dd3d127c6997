import { inviteLifeDays } from '@pontiva/domain/accounts';
import { useRenewInvite, useWithdrawInvite } from '@pontiva/queries/invites';
import type { Invite } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Badge } from '@/components/ui/Badge';
import { ItemRow } from '@/components/ui/Rows';
import { askFirst, flashToast } from '@/lib/feedback';
import { useServerFacts } from '@/lib/use-server-facts';
import { roleInWords } from './role-words';

interface InviteOptions {
  invite: Invite;
  onShow: (invite: Invite) => void;
}

export const inviteTitle = ({ email, code }: Invite): string => email ?? `Code ${code}`;

export function InviteBadge({ invite }: { invite: Invite }): ReactNode {
  return invite.expired ? <Badge label="Expired" /> : <Badge label="Invited" tone="open" />;
}

export function InviteMenu({ invite, onShow }: InviteOptions): ReactNode {
  const mailed = useServerFacts().sendsMail && invite.email !== null;
  const renewed = mailed ? 'Invite sent again' : `The code works for ${inviteLifeDays} more days`;
  const renewal = useRenewInvite({ mutation: { onSuccess: () => flashToast({ text: renewed }) } });
  const withdrawal = useWithdrawInvite();

  async function revoke(): Promise<void> {
    const agreed = await askFirst({
      title: 'Revoke this invite?',
      text: `The code ${invite.code} and its link stop working.`,
      yes: 'Revoke',
      no: 'Keep it',
      destructive: true,
    });
    if (agreed) withdrawal.mutate({ id: invite.id });
  }

  return (
    <ActionMenu
      label={`Invite: ${inviteTitle(invite)}`}
      actions={[
        { label: 'Show the code', icon: 'key-outline', onPress: () => onShow(invite) },
        {
          label: mailed ? 'Send again' : 'Renew',
          icon: mailed ? 'paper-plane-outline' : 'refresh-outline',
          onPress: () => renewal.mutate({ id: invite.id }),
        },
        {
          label: 'Revoke invite',
          icon: 'close-circle-outline',
          destructive: true,
          onPress: revoke,
        },
      ]}
    />
  );
}

export function InviteRow({ invite, onShow }: InviteOptions): ReactNode {
  return (
    <ItemRow
      icon={invite.email ? 'mail-outline' : 'key-outline'}
      title={inviteTitle(invite)}
      caption={`${invite.expired ? 'Expired' : 'Invited'} · ${roleInWords(invite)}`}
      trailing={<InviteMenu key={invite.id} invite={invite} onShow={onShow} />}
    />
  );
}
