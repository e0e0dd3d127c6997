import type { Service, Stage } from '@pontiva/queries/models';
import { listServices } from '@pontiva/queries/services';
import { listStages } from '@pontiva/queries/stages';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEveryPage } from '@/lib/cache/paging';

/** Every stage, in the lab's order. */
export function useStages(): UseQueryResult<Stage[]> {
  return useEveryPage(['/stages'], (paging) => listStages(paging));
}

/** Every service by name, archived ones too. With a client, at that client's prices. */
export function useServices(clientId?: string): UseQueryResult<Service[]> {
  return useEveryPage(['/services', { clientId }], (paging) =>
    listServices({ clientId, ...paging }),
  );
}
