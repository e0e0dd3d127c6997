import { listInvites } from '@pontiva/queries/invites';
import { listMembers } from '@pontiva/queries/members';
import type { Client, Invite, ListedMember } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Placeholder';
import { gutter } from '@/constants/tokens';
import { useEveryPage } from '@/lib/cache/paging';
import { InviteCodeSheet } from './InviteCodeSheet';
import { InviteRow } from './InviteRow';
import { InviteSheet } from './InviteSheet';
import { MemberLine } from './MemberLine';
import { MemberSheet } from './MemberSheet';

/** For admins: who at a clinic can sign in, and who has been invited. */
export function ClientUsers({ client }: { client: Client }): ReactNode {
  const ofClient = { clientId: client.id };
  const members = useEveryPage(['/members', ofClient], (paging) =>
    listMembers({ ...ofClient, ...paging }),
  );
  const { data: invites } = useEveryPage(['/invites', ofClient], (paging) =>
    listInvites({ ...ofClient, ...paging }),
  );
  const [inviting, setInviting] = useState(false);
  const [opened, setOpened] = useState<ListedMember>();
  const [shown, setShown] = useState<Invite>();
  return (
    <Card
      flush
      title="Users"
      action={
        <Button
          kind="plain"
          label="Invite"

          onPress={() => setInviting(true)}
        />
      }
    >
      <Loaded query={members}>
        {(all) =>
          all.map((member) => (
            <MemberLine
              key={member.id}
              member={member}
              caption={member.email ?? undefined}
              onOpen={setOpened}
            />
          ))
        }
      </Loaded>
      {invites?.map((invite) => (
        <InviteRow key={invite.id} invite={invite} onShow={setShown} />
      ))}
      {members.data?.length === 0 && !invites?.length && (
        <AppText paint="softInk" style={{ padding: gutter, paddingTop: 0 }}>
          Invite someone at this clinic to send orders and follow them without phoning.
        </AppText>
      )}
      {inviting && <InviteSheet client={client} onClose={() => setInviting(false)} />}
      {opened && <MemberSheet member={opened} onClose={() => setOpened(undefined)} />}
      {shown && <InviteCodeSheet invite={shown} onClose={() => setShown(undefined)} />}
    </Card>
  );
}
