// Instants are sorted into the lab's days with width_bucket, not AT TIME ZONE, since PostgreSQL
// may not know a zone by the name that a device gave, such as Asia/Calcutta.
import type { onTimeReport, turnaroundReport } from '@pontiva/contract/schemas/production';
import { services } from '@pontiva/database/schema/catalogue';
import { orderLines, orders } from '@pontiva/database/schema/orders';
import {
  dayAt,
  daysAfter,
  daysFromTo,
  isWorkingDay,
  midnightsFrom,
} from '@pontiva/domain/calendar';
import { monthsOf, type Period } from '@pontiva/domain/periods';
import { count, desc, eq, max, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';
import type { LabContext } from '../../core/context';
import { found } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { countWhere } from '../../core/sql-parts';
import { finishedDuring, percentShare, sumOf } from './finished-work';

type Turnaround = z.input<typeof turnaroundReport>;
type Punctuality = Record<'finished' | 'onTime', number>;

const receivedAt = sql`coalesce(${orders.firstReceivedAt}, ${orders.createdAt})`;

/** Expressions that hold for the orders finished in the period. */
async function timingOfFinished(
  context: LabContext,
  period: Period,
): Promise<{ readyOn: SQL<string>; onTime: SQL; workingDays: SQL }> {
  const { db, lab, now } = context;
  const [span] = await db
    .select({ first: sql`min(${receivedAt})`.mapWith(orders.createdAt), last: max(orders.readyAt) })
    .from(orders)
    .where(finishedDuring(context, period));
  const first = dayAt(span?.first ?? now, lab.timeZone);
  const length = daysFromTo(first, dayAt(span?.last ?? now, lab.timeZone)) + 1;
  const midnights = midnightsFrom(first, length, lab.timeZone);
  const working = midnights.filter((_, index) => isWorkingDay(daysAfter(first, index), lab));
  const passedBy = (instant: SQLWrapper, starts: Date[]): SQL =>
    sql`width_bucket(${instant}, ${sql.param(starts)}::timestamptz[])`;

  const readyOn = sql<string>`(${first}::date + ${passedBy(orders.readyAt, midnights)} - 1)`;
  return {
    readyOn,
    onTime: sql`${readyOn} <= ${orders.dueDate}`,
    workingDays: sql`${passedBy(orders.readyAt, working)} - ${passedBy(receivedAt, working)}`,
  };
}

function withRate<Counts extends Punctuality>(counts: Counts): Counts & { onTimePercent: number } {
  return { ...counts, onTimePercent: percentShare(counts.onTime, counts.finished) };
}

export async function onTimePerMonth(
  context: LabContext,
  period: Period,
): Promise<z.input<typeof onTimeReport>> {
  const { readyOn, onTime } = await timingOfFinished(context, period);
  const days = await context.db
    .select({ readyOn, finished: count(), onTime: countWhere(onTime) })
    .from(orders)
    .where(finishedDuring(context, period))
    .groupBy(sql`1`);
  function countsIn({ from, to }: Period): Punctuality {
    const within = days.filter((day) => day.readyOn >= from && day.readyOn <= to);
    return { finished: sumOf(within, 'finished'), onTime: sumOf(within, 'onTime') };
  }
  const rows = monthsOf(period).map((month) =>
    withRate({ month: month.from.slice(0, 7), ...countsIn(month) }),
  );
  return withRate({ rows, ...countsIn(period) });
}

export async function turnaroundPerService(
  context: LabContext,
  period: Period,
): Promise<Turnaround> {
  const { onTime, workingDays } = await timingOfFinished(context, period);
  const { db, scope } = context;
  const finished = finishedDuring(context, period);
  const averageDays = sql<number>`coalesce(round(avg(${workingDays}), 1), 0)::float8`;
  // An order counts once for a service, on however many lines it has it.
  const { orderId, serviceId } = orderLines;
  const ordered = db
    .selectDistinctOn([orderId, serviceId], { orderId, serviceId })
    .from(orderLines)
    .where(inScope(orderLines, scope))
    .as('ordered');
  const sums = db
    .select({
      serviceId: ordered.serviceId,
      finished: count().as('finished'),
      onTime: countWhere(onTime).as('on_time'),
      averageDays: averageDays.as('average_days'),
    })
    .from(orders)
    .innerJoin(ordered, eq(ordered.orderId, orders.id))
    .where(finished)
    .groupBy(ordered.serviceId)
    .as('sums');
  const { id, name, leadDays } = services;
  const [rows, overall] = await Promise.all([
    db
      .select({
        id,
        name,
        leadDays,
        finished: sums.finished,
        onTime: sums.onTime,
        averageDays: sums.averageDays,
      })
      .from(sums)
      .innerJoin(services, eq(id, sums.serviceId))
      .orderBy(desc(sums.averageDays), name),
    db.select({ finished: count(), averageDays }).from(orders).where(finished),
  ]);
  return { ...found(overall, 'report'), rows: rows.map(withRate) };
}
