import { staff } from '@pontiva/contract/operation';
import { listMembers } from '@pontiva/queries/members';
import { useMemo } from 'react';
import type { Choice } from '@/components/ui/ChoiceList';
import { useEveryPage } from '@/lib/cache/paging';
import { useIdentity } from '@/lib/login/state';

const activeStaff = { role: [...staff], active: true };

/** Active admins and technicians, for pickers. A client user gets none. */
export function useStaffChoices(): Choice[] {
  const { data } = useEveryPage(
    ['/members', activeStaff],
    (paging) => listMembers({ ...activeStaff, ...paging }),
    staff.includes(useIdentity().member.role),
  );
  return useMemo(
    () => data?.map(({ id, displayName }) => ({ value: id, label: displayName })) ?? [],
    [data],
  );
}
