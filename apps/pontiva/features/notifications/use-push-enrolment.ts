import { enrolDevice } from '@pontiva/queries/notifications';
import type { Hearing } from '@pontiva/queries/models';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { askForPushToken } from './device-push';

async function enrol(): Promise<boolean> {
  const token = await askForPushToken();
  if (token) await enrolDevice({ token });
  return token !== null;
}

/** Whether this device gets pushes. It asks once for each start, and only if the server can push. */
export function usePushEnrolment(hearing: Hearing | undefined): UseQueryResult<boolean> {
  return useQuery({
    queryKey: ['/push-token'],
    queryFn: enrol,
    enabled: hearing?.available.push === true,
    staleTime: 'static',
    meta: { fleeting: true },
  });
}
