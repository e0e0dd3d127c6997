import { staff } from '@pontiva/contract/operation';
import { listClients } from '@pontiva/queries/clients';
import type { Client } from '@pontiva/queries/models';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Choice } from '@/components/ui/ChoiceList';
import { useEveryPage } from '@/lib/cache/paging';
import { useIdentity } from '@/lib/login/state';

/** Every client by name, archived ones too. A client user gets none. */
export function useEveryClient(): UseQueryResult<Client[]> {
  const { role } = useIdentity().member;
  return useEveryPage(['/clients'], (paging) => listClients(paging), staff.includes(role));
}

/** Clients for pickers. Filters want the archived ones too, since their records remain. */
export function useClientChoices({ archivedToo = false } = {}): Choice[] {
  const { data } = useEveryClient();
  return useMemo(
    () =>
      (data ?? [])
        .filter(({ archived }) => archivedToo || !archived)
        .map(({ id, clinicName, archived }) => ({
          value: id,
          label: clinicName,
          detail: archived ? 'archived' : undefined,
        })),
    [data, archivedToo],
  );
}
