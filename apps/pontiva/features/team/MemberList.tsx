import { staff } from '@pontiva/contract/operation';
import { useListMembersInfinite } from '@pontiva/queries/members';
import type { ListedMember, ListMembersParams } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FilterBar } from '@/components/ui/FilterBar';
import { Row } from '@/components/ui/Flex';
import { RecordList } from '@/components/ui/RecordList';
import type { TableColumn } from '@/components/ui/Table';
import { paged } from '@/lib/cache/paging';
import { useUrlValues } from '@/lib/navigation';
import { MemberBadge, MemberLine } from './MemberLine';
import { MemberSheet } from './MemberSheet';
import { roleInWords } from './role-words';

const groups: { name?: string; label: string; filter: ListMembersParams }[] = [
  { label: 'Everyone', filter: { active: true } },
  { name: 'staff', label: 'Staff', filter: { active: true, role: [...staff] } },
  { name: 'clients', label: 'Clients', filter: { active: true, role: ['client'] } },
  { name: 'deactivated', label: 'Deactivated', filter: { active: false } },
];

const columns: TableColumn<ListedMember>[] = [
  {
    title: 'Name',
    cell: (member) => (
      <Row grow>
        <Avatar name={member.displayName} size={28} />
        <AppText variant="strong" numberOfLines={1}>
          {member.displayName}
        </AppText>
        <MemberBadge member={member} />
      </Row>
    ),
  },
  { title: 'Role', width: 140, cell: ({ role }) => roleInWords({ role }) },
  { title: 'Clinic', cell: (member) => member.clinicName ?? '–' },
  { title: 'E-mail', cell: (member) => member.email },
];

export function MemberList({ tabs }: { tabs: ReactNode }): ReactNode {
  const [{ q, group }, setFilters] = useUrlValues<'q' | 'group'>();
  const [opened, setOpened] = useState<ListedMember>();
  const members = useListMembersInfinite(
    { q, ...groups.find(({ name }) => name === group)?.filter },
    paged,
  );
  const header = (
    <>
      {tabs}
      <FilterBar
        search={{
          label: 'Name or clinic',
          value: q,
          onSearch: (words) => setFilters({ q: words }),
        }}
      >
        {groups.map(({ name, label }) => (
          <Chip
            key={label}
            label={label}
            chosen={name === group}
            onPress={() => setFilters({ group: name })}
          />
        ))}
      </FilterBar>
    </>
  );
  return (
    <>
      <RecordList
        query={members}
        keyOf={(member) => member.id}
        header={header}
        columns={columns}
        onOpen={setOpened}
        card={(member) => (
          <Card flush>
            <MemberLine member={member} caption={roleInWords(member)} onOpen={setOpened} />
          </Card>
        )}
        empty={{
          icon: 'people-outline',
          title: 'Nobody here',
          text: 'Try another group or search, or invite someone.',
        }}
      />
      {opened && <MemberSheet member={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
