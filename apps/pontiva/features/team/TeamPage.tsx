import { useState, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { AddButton } from '@/components/ui/AddButton';
import { Segments } from '@/components/ui/Segments';
import { useUrlValues } from '@/lib/navigation';
import { InviteList } from './InviteList';
import { InviteSheet } from './InviteSheet';
import { MemberList } from './MemberList';

const choices = [
  { value: 'members', label: 'Members' },
  { value: 'invites', label: 'Invites' },
];

export function TeamPage(): ReactNode {
  const [{ tab = 'members' }, setUrlValues] = useUrlValues<'tab'>();
  const [inviting, setInviting] = useState(false);
  const tabs = (
    <Segments
      label="Show"
      choices={choices}
      value={tab}
      onChange={(chosen) => setUrlValues({ tab: chosen })}
    />
  );
  return (
    <Page
      title="Team"
      scrolls={false}
      actions={<AddButton label="Invite someone" onPress={() => setInviting(true)} />}
    >
      {tab === 'invites' ? <InviteList tabs={tabs} /> : <MemberList tabs={tabs} />}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Page>
  );
}
