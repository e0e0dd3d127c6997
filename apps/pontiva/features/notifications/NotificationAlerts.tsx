import { screenOfNotice } from '@pontiva/domain/notice-links';
import { useReadHearing } from '@pontiva/queries/notifications';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { flashToast } from '@/lib/feedback';
import { useLiveEvent } from '@/lib/live/events';
import { useIdentity } from '@/lib/login/state';
import { alertFromBackground, onPushTapped } from './device-push';
import { useOpenNotice } from './use-open-notice';
import { usePushEnrolment } from './use-push-enrolment';

const openPushed = (orderId: string | null): void =>
  router.navigate(orderId ? `/orders/${orderId}` : '/notifications');

/** Shows each new notification as it comes, and keeps this device enrolled for push. */
export function NotificationAlerts(): null {
  const [{ member }, pathname, openNotice] = [useIdentity(), usePathname(), useOpenNotice()];
  const hearing = useReadHearing().data;
  const enrolled = usePushEnrolment(hearing).data;

  // At the start, the redirect to the role's home would replace the screen that a push opened.
  const redirected = pathname !== '/';
  useEffect(() => (redirected ? onPushTapped(openPushed) : undefined), [redirected]);

  useLiveEvent('notification:new', (notice) => {
    const open = (): void => openNotice(notice);
    const inView = screenOfNotice(notice, member.role) === pathname;
    flashToast({
      text: notice.text,
      topic: 'news',
      action: inView ? undefined : { label: 'Open', onPress: open },
    });
    if (enrolled && hearing?.kinds.some(({ type, push }) => type === notice.type && push))
      alertFromBackground(notice.id, notice.text, open);
  });
  return null;
}
