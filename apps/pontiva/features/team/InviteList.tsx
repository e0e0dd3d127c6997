import { useListInvitesInfinite } from '@pontiva/queries/invites';
import type { Invite } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RecordList } from '@/components/ui/RecordList';
import { paged } from '@/lib/cache/paging';
import { useFormats } from '@/lib/format';
import { InviteCodeSheet } from './InviteCodeSheet';
import { InviteBadge, InviteMenu, InviteRow, inviteTitle } from './InviteRow';
import { roleInWords } from './role-words';

export function InviteList({
  tabs,
  onInvite,
}: {
  tabs: ReactNode;
  onInvite: () => void;
}): ReactNode {
  const { moment } = useFormats();
  const [shown, setShown] = useState<Invite>();
  const invites = useListInvitesInfinite({}, paged);
  return (
    <>
      <RecordList
        query={invites}
        keyOf={(invite) => invite.id}
        header={tabs}
        onOpen={setShown}
        columns={[
          {
            title: 'Invite',
            cell: (invite) => (
              <AppText variant="strong" numberOfLines={1}>
                {inviteTitle(invite)}
              </AppText>
            ),
          },
          { title: 'Joins as', cell: roleInWords },
          { title: 'Until', width: 160, cell: (invite) => moment(invite.expiresAt) },
          { title: 'Status', width: 100, cell: (invite) => <InviteBadge invite={invite} /> },
        ]}
        after={(invite) => <InviteMenu invite={invite} onShow={setShown} />}
        card={(invite) => (
          <Card flush>
            <InviteRow invite={invite} onShow={setShown} />
          </Card>
        )}
        empty={{
          icon: 'mail-outline',
          title: 'No invites are waiting',
          text: 'Invite a technician, or a dentist who will follow their own orders.',
          action: <Button label="Make an invite" onPress={onInvite} />,
        }}
      />
      {shown && <InviteCodeSheet invite={shown} onClose={() => setShown(undefined)} />}
    </>
  );
}
