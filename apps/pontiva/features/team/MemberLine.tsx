import type { ListedMember } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ItemRow } from '@/components/ui/Rows';
import { useIdentity } from '@/lib/login/state';

/** Nothing shows for a colleague who simply has access. */
export function MemberBadge({ member }: { member: ListedMember }): ReactNode {
  const ownId = useIdentity().member.id;
  if (!member.userId) return <Badge label="Deleted" />;
  if (!member.active) return <Badge label="Deactivated" />;
  if (member.awaitingDeletion) return <Badge label="Leaving" tone="caution" />;
  return member.id === ownId && <Badge label="You" tone="open" />;
}

interface MemberLineOptions {
  member: ListedMember;
  caption: string | undefined;
  onOpen: (member: ListedMember) => void;
}

export function MemberLine({ member, caption, onOpen }: MemberLineOptions): ReactNode {
  return (
    <ItemRow
      leading={<Avatar name={member.displayName} size={40} />}
      title={member.displayName}
      caption={caption}
      trailing={<MemberBadge member={member} />}
      onPress={() => onOpen(member)}
    />
  );
}
