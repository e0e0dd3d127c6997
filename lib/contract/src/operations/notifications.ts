import { z } from 'zod';
import { paging, queryFlag, reference } from '../inputs';
import { limits } from '../limits';
import { everyRole, operation } from '../operation';
import { pageOf } from '../outputs';
import { hearingChanges, hearingView, notificationView } from '../schemas/notifications';

export const listOwnNotifications = operation({
  method: 'get',
  path: '/notifications',
  summary: "The member's own notifications, newest first",
  roles: everyRole,
  query: z.object({ unread: queryFlag.optional(), ...paging }),
  result: pageOf(notificationView),
});

export const countUnread = operation({
  method: 'get',
  path: '/notifications/unread',
  summary: 'How many are unread',
  roles: everyRole,
  result: z.object({ count: z.int() }),
});

export const markSeen = operation({
  method: 'post',
  path: '/notifications/read',
  summary: 'Mark these notifications read, or without `ids` all of them',
  roles: everyRole,
  body: z.object({ ids: z.array(reference()).max(limits.pageSize).optional() }),
});

export const readHearing = operation({
  method: 'get',
  path: '/notification-settings',
  summary: 'What the member gets by push and by mail',
  roles: everyRole,
  result: hearingView,
});

export const editHearing = operation({
  method: 'patch',
  path: '/notification-settings',
  summary: 'Change what the member gets by push and by mail',
  roles: everyRole,
  body: hearingChanges,
  result: hearingView,
});

export const enrolDevice = operation({
  method: 'put',
  path: '/push-token',
  summary: "Register this device's push token, until its login ends",
  roles: everyRole,
  body: z.object({
    token: z.string().regex(/^[ -~]{1,2000}$/, 'A token is 1 to 2,000 ASCII characters.'),
  }),
});
