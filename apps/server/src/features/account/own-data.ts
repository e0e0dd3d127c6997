import { Readable } from 'node:stream';
import type { Db } from '@pontiva/database/connection';
import { attachments } from '@pontiva/database/schema/attachments';
import { orderComments } from '@pontiva/database/schema/comments';
import { orderMaterials } from '@pontiva/database/schema/materials';
import { hearingChoices, memberNotifications } from '@pontiva/database/schema/notifications';
import { orderHistory, orders, stageEvents } from '@pontiva/database/schema/orders';
import { logins } from '@pontiva/database/schema/people';
import { and, eq, gt } from 'drizzle-orm';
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

const rowsPerRead = 1000;

/** The JSON of an object, left open for more fields. */
const opened = (fields: object): string => JSON.stringify(fields, null, 2).slice(0, -2);

async function* rowsOfTrace(
  db: Db,
  { member, lab }: Seat,
  { table, by, fields }: Trace,
): AsyncGenerator<string> {
  let reached: unknown;
  do {
    const rows = await db
      .select({ id: table.id, orderNumber: orders.number, ...fields })
      .from(table)
      .leftJoin(orders, eq(orders.id, table.orderId))
      .where(
        and(
          eq(table.labId, lab.id),
          eq(by, member.id),
          reached ? gt(table.id, reached) : undefined,
        ),
      )
      .orderBy(table.id)
      .limit(rowsPerRead);
    if (reached && rows.length > 0) yield ',';
    yield rows.map(({ id, ...row }) => `\n    ${JSON.stringify(row)}`).join();
    reached = rows[rowsPerRead - 1]?.id;
  } while (reached);
}

async function* storyOf(db: Db, seat: Seat): AsyncGenerator<string> {
  const { id, displayName, role, active } = seat.member;
  const [notificationChoices] = await db
    .select()
    .from(hearingChoices)
    .where(eq(hearingChoices.memberId, id));
  yield opened({ lab: seat.lab.name, displayName, role, active, notificationChoices });
  for (const [name, trace] of Object.entries(traces)) {
    yield `,\n  "${name}": [`;
    yield* rowsOfTrace(db, seat, trace);
    yield ']';
  }
  yield '\n}';
}

/** Streamed, since years at the bench leave hundreds of thousands of rows. */
export async function ownDataFile(context: ReadContext): Promise<Download> {
  const { db } = context;
  const { id, email, createdAt, deletionRequestedAt } = (await ownSeat(context)).account;
  const devices = await db
    .select({ userAgent: logins.userAgent, signedInAt: logins.createdAt })
    .from(logins)
    .where(loginsOfAccount(id));
  const seats = await seatsOf(db, id);
  async function* pieces(): AsyncGenerator<string> {
    yield `${opened({ email, createdAt, deletionRequestedAt, devices })},\n  "labs": [`;
    for (const [place, seat] of seats.entries()) {
      if (place > 0) yield ',';
      yield* storyOf(db, seat);
    }
    yield ']\n}';
  }
  return new Download('my-pontiva-data.json', 'application/json', Readable.from(pieces()));
}
