import type { ChannelChoices } from '@pontiva/domain/hearing';
import { notificationTypes } from '@pontiva/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { dayColumn, idColumn, instantColumn, withinLab } from '../columns';
import { financeEntries } from './entries';
import { labColumn } from './labs';
import { orders } from './orders';
import { logins, members } from './people';

export const notificationKind = pgEnum('notification_kind', notificationTypes);

export const memberNotifications = pgTable(
  'member_notifications',
  {
    id: idColumn(),
    labId: labColumn(),
    memberId: uuid().notNull(),
    orderId: uuid(),
    entryId: uuid(),
    type: notificationKind().notNull(),
    text: text().notNull(),
    read: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  (notice) => [
    index('member_notifications_by_order').on(notice.orderId),
    index('member_notifications_by_member').on(notice.memberId, notice.id),
    index('member_notifications_unread')
      .on(notice.memberId, notice.id)
      .where(sql`not ${notice.read}`),
    index('member_notifications_reminders')
      .on(notice.labId, notice.type)
      .where(sql`${notice.type} in ('overdue', 'due_soon')`),
    index('member_notifications_by_entry')
      .on(notice.entryId)
      .where(sql`${notice.entryId} is not null`),
    withinLab('member_notifications_entry', notice, notice.entryId, financeEntries),
    withinLab('member_notifications_member', notice, notice.memberId, members),
    withinLab('member_notifications_order', notice, notice.orderId, orders),
  ],
);

/** A member without a row has the defaults. */
export const hearingChoices = pgTable('hearing_choices', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id),
  /** An admin also hears of the moves of orders that are not theirs. */
  everyMove: boolean().notNull(),
  channels: jsonb().$type<ChannelChoices>().notNull(),
});

/** A token goes with its login, however that ends. */
export const pushDevices = pgTable('push_devices', {
  loginId: uuid()
    .primaryKey()
    .references(() => logins.id, { onDelete: 'cascade' }),
  token: text().notNull().unique('push_devices_token'),
});

/** The last day on which a lab's morning reminders went out. */
export const morningRounds = pgTable('morning_rounds', {
  labId: labColumn().primaryKey(),
  day: dayColumn().notNull(),
});
