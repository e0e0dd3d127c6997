import type { Db } from '@pontiva/database/connection';
import { attachments } from '@pontiva/database/schema/attachments';
import { orderComments } from '@pontiva/database/schema/comments';
import { orderMaterials } from '@pontiva/database/schema/materials';
import { hearingChoices, memberNotifications } from '@pontiva/database/schema/notifications';
import { orderHistory, orders, stageEvents } from '@pontiva/database/schema/orders';
import { logins } from '@pontiva/database/schema/people';
import { and, eq } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { ReadContext } from '../../core/context';
import { Download } from '../../http/download';
import { loginsOfAccount } from '../auth/logins';
import { ownSeat, seatsOf, type Seat } from '../auth/seats';

/** Rows that a member leaves on orders. They name the order by number only: the rest is the lab's. */
interface Trace {
  table: PgTable & Record<'id' | 'labId' | 'orderId', AnyPgColumn>;
  by: AnyPgColumn;
  fields: Record<string, AnyPgColumn>;
}

const traces: Record<string, Trace> = {
  comments: {
    table: orderComments,
    by: orderComments.authorId,
    fields: { text: orderComments.text, at: orderComments.createdAt },
  },
  files: {
    table: attachments,
    by: attachments.uploadedBy,
    fields: { name: attachments.name, at: attachments.createdAt },
  },
  orderActions: {
    table: orderHistory,
    by: orderHistory.byMemberId,
    fields: { action: orderHistory.kind, at: orderHistory.at },
  },
  materials: {
    table: orderMaterials,
    by: orderMaterials.byMemberId,
    fields: { lot: orderMaterials.lot, at: orderMaterials.createdAt },
  },
  stageMoves: { table: stageEvents, by: stageEvents.byMemberId, fields: { at: stageEvents.at } },
  notifications: {
    table: memberNotifications,
    by: memberNotifications.memberId,
    fields: { type: memberNotifications.type, at: memberNotifications.createdAt },
  },
};

async function storyOf(db: Db, { member, lab }: Seat): Promise<object> {
  const { displayName, role, active } = member;
  const story: Record<string, unknown> = { lab: lab.name, displayName, role, active };
  [story.notificationChoices] = await db
    .select()
    .from(hearingChoices)
    .where(eq(hearingChoices.memberId, member.id));
  for (const [name, { table, by, fields }] of Object.entries(traces))
    story[name] = await db
      .select({ orderNumber: orders.number, ...fields })
      .from(table)
      .leftJoin(orders, eq(orders.id, table.orderId))
      .where(and(eq(table.labId, lab.id), eq(by, member.id)))
      .orderBy(table.id);
  return story;
}

export async function ownDataFile(context: ReadContext): Promise<Download> {
  const { db } = context;
  const { id, email, createdAt, deletionRequestedAt } = (await ownSeat(context)).account;
  const devices = await db
    .select({ userAgent: logins.userAgent, signedInAt: logins.createdAt })
    .from(logins)
    .where(loginsOfAccount(id));
  const labs = await Promise.all((await seatsOf(db, id)).map((seat) => storyOf(db, seat)));
  const text = JSON.stringify({ email, createdAt, deletionRequestedAt, devices, labs }, null, 2);
  return new Download('my-pontiva-data.json', 'application/json', Buffer.from(text));
}
