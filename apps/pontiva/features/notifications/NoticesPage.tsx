import {
  useCountUnread,
  useListOwnNotificationsInfinite,
  useMarkSeen,
} from '@pontiva/queries/notifications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { RecordList } from '@/components/ui/RecordList';
import { paged } from '@/lib/cache/paging';
import { useUrlValues } from '@/lib/navigation';
import { useIsWide } from '@/lib/theme';
import { NoticeCard } from './NoticeCard';
import { useOpenNotice } from './use-open-notice';

export function NoticesPage(): ReactNode {
  const [wide, open, marking] = [useIsWide(), useOpenNotice(), useMarkSeen()];
  const [{ unread }, setFilter] = useUrlValues<'unread'>();
  const notices = useListOwnNotificationsInfinite({ unread: Boolean(unread) }, paged);
  const count = useCountUnread().data?.count ?? 0;
  const header = (
    <Row wrap>
      <Chip label="All" chosen={!unread} onPress={() => setFilter({ unread: undefined })} />
      <Chip
        label="Unread"
        count={count}
        chosen={Boolean(unread)}
        onPress={() => setFilter({ unread: 'true' })}
      />
      {count > 0 && (
        <Button
          kind="plain"
          label="Mark all read"
          busy={marking.isPending}
          style={{ marginLeft: 'auto' }}
          onPress={() => marking.mutate({ data: {} })}
        />
      )}
    </Row>
  );
  return (
    <Page
      title="Notifications"
      parent={wide ? undefined : '/'}
      narrow
      scrolls={false}
      actions={
        <IconButton
          label="Notification settings"
          icon="options-outline"
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <RecordList
        query={notices}
        keyOf={(notice) => notice.id}
        header={header}
        card={(notice) => <NoticeCard notice={notice} onPress={() => open(notice)} />}
        empty={{
          icon: unread ? 'checkmark-done-outline' : 'notifications-outline',
          title: unread ? 'Nothing unread' : 'No notifications yet',
          text: 'Comments and changes on your orders will show here.',
        }}
      />
    </Page>
  );
}
