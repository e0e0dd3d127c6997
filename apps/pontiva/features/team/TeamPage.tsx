import type { ReactNode } from 'react';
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
  const [{ tab, add }, setUrl] = useUrlValues<'tab' | 'add'>();
  const startInviting = (): void => setUrl({ add: 'true' });
  const tabs = (
    <Segments
      label="Show"
      choices={choices}
      value={tab === 'invites' ? tab : 'members'}
      onChange={(chosen) => setUrl({ tab: chosen })}
    />
  );
  return (
    <Page
      title="Team"
      scrolls={false}
      actions={<AddButton label="Invite someone" onPress={startInviting} />}
    >
      {tab === 'invites' ? (
        <InviteList tabs={tabs} onInvite={startInviting} />
      ) : (
        <MemberList tabs={tabs} />
      )}
      {add === 'true' && (
        <InviteSheet
          onInvited={() => setUrl({ tab: 'invites' })}
          onClose={() => setUrl({ add: undefined })}
        />
      )}
    </Page>
  );
}
