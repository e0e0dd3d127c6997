import type { LabWriteContext } from '../../core/context';
import { roomOf } from '../../realtime/rooms';

/** Tells the admins' open apps, and those of the client concerned, that money has changed. */
export function announceMoney({ announce, lab }: LabWriteContext, clientId: string | null): void {
  announce(
    [roomOf.admins(lab.id), ...(clientId ? [roomOf.client(clientId)] : [])],
    'records:changed',
    {
      paths: ['/finance', '/dashboard', '/reports', '/clients'],
    },
  );
}
