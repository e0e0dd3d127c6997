import { screenOfNotice, type Linkable } from '@pontiva/domain/notice-links';
import { useMarkSeen } from '@pontiva/queries/notifications';
import { router } from 'expo-router';
import { useIdentity } from '@/lib/login/state';

/** Goes to what a notification is about, and marks it read. */
export function useOpenNotice(): (notice: Linkable & { id: string; read?: boolean }) => void {
  const { role } = useIdentity().member;
  // Offline it just stays unread, which is not worth a message.
  const { mutate } = useMarkSeen({ mutation: { meta: { showsErrors: true } } });
  return (notice) => {
    if (!notice.read) mutate({ data: { ids: [notice.id] } });
    router.navigate(screenOfNotice(notice, role));
  };
}
