import { notificationTypes } from '@pontiva/domain/vocabulary';
import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, withinLab } from '../columns';
import { labColumn } from './labs';
import { orders } from './orders';
import { members } from './people';

export const notificationKind = pgEnum('notification_kind', notificationTypes);

export const memberNotifications = pgTable(
  'member_notifications',
  {
    id: idColumn(),
    labId: labColumn(),
    memberId: uuid().notNull(),
    orderId: uuid(),
    type: notificationKind().notNull(),
    text: text().notNull(),
    read: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  (notice) => [
    index('member_notifications_by_order').on(notice.orderId),
    index('member_notifications_by_member').on(notice.memberId, notice.id),
    withinLab('member_notifications_member', notice, notice.memberId, members),
    withinLab('member_notifications_order', notice, notice.orderId, orders),
  ],
);
