import { financeEntries } from '@pontiva/database/schema/entries';
import { memberNotifications } from '@pontiva/database/schema/notifications';
import { orders } from '@pontiva/database/schema/orders';
import type { Day } from '@pontiva/domain/calendar';
import { runsLate } from '@pontiva/domain/deadlines';
import { lastRemindedDay } from '@pontiva/domain/hearing';
import { and, between, eq, lte, notExists, or } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';
import { isUnpaid } from '../ledger/balance-sql';
import { hasWorkLeft } from '../orders/filters';
import type { News } from './notices';

const dayFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});
const dayInWords = (day: Day): string => dayFormat.format(new Date(day));

export async function orderReminders({ db, scope, lab, today }: LabContext): Promise<News[]> {
  const { id, number, status, dueDate, assigneeId } = orders;
  const pressing = await db
    .select({ id, number, status, dueDate, assigneeId })
    .from(orders)
    .where(and(inScope(orders, scope), hasWorkLeft, lte(dueDate, lastRemindedDay(today, lab))))
    .orderBy(dueDate, number);
  return pressing.map((order) => {
    const late = runsLate(order, today);
    return {
      type: late ? 'overdue' : 'due_soon',
      text: `Order #${order.number} ${late ? 'is overdue. It was' : 'is'} due on ${dayInWords(order.dueDate)}.`,
      orderId: order.id,
      to: { admins: true, assigneeId: order.assigneeId },
    };
  });
}

/** A payment is mentioned twice: when its date comes near, and on the day. */
export async function paymentReminders({ db, scope, lab, today }: LabContext): Promise<News[]> {
  const { id, kind, number, dueDate, clientId } = financeEntries;
  const earlierMention = db
    .select({ id: memberNotifications.id })
    .from(memberNotifications)
    .where(eq(memberNotifications.entryId, id));
  const falling = await db
    .select({ id, kind, number, dueDate, clientId })
    .from(financeEntries)
    .where(
      and(
        inScope(financeEntries, scope),
        isUnpaid,
        between(dueDate, today, lastRemindedDay(today, lab)),
        or(eq(dueDate, today), notExists(earlierMention)),
      ),
    )
    .orderBy(dueDate, id);
  return falling.map((entry) => ({
    type: 'payment_due',
    text: `${entry.number ? `Invoice #${entry.number}` : `A ${entry.kind}`} falls due on ${dayInWords(entry.dueDate)}.`,
    orderId: null,
    entryId: entry.id,
    to: { admins: true, clientId: entry.kind === 'receivable' ? entry.clientId : null },
  }));
}
