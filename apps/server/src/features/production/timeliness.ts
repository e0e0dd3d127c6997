// Instants are sorted into the lab's days with width_bucket, not AT TIME ZONE, since PostgreSQL
// may not know a zone by the name that a device gave, such as Asia/Calcutta.
import type { onTimeReport, turnaroundReport } from '@pontiva/contract/schemas/production';
import { orders } from '@pontiva/database/schema/orders';
import { dayAt, daysAfter, daysFromTo, instantOn, isWorkingDay } from '@pontiva/domain/calendar';
import { monthsOf, type Period } from '@pontiva/domain/periods';
import { count, max, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';
import type { LabContext } from '../../core/context';
import { found } from '../../core/refusal';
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
  const midnights = Array.from({ length }, (_, index) =>
    instantOn(daysAfter(first, index), lab.timeZone),
  );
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
  const answer = await context.db.execute<Turnaround>(sql`
    with timed as (
      select id, ${onTime} as on_time, ${workingDays} as days from orders where ${finishedDuring(context, period)}
    ), per_service as (
      select service_id, count(*) as finished, count(*) filter (where on_time) as on_time, avg(days) as days
      from (select distinct timed.*, line.service_id from timed join order_lines line
        on line.lab_id = ${context.lab.id} and line.order_id = timed.id) ordered
      group by service_id
    )
    select count(*)::int as finished, coalesce(round(avg(days), 1), 0)::float8 as "averageDays", (
      select coalesce(json_agg(json_build_object('id', id, 'name', name, 'leadDays', lead_days, 'finished', finished,
        'onTime', on_time, 'averageDays', round(days, 1)) order by days desc, name), '[]')
      from per_service join services on services.id = service_id
    ) as rows
    from timed`);
  const figures = found(answer.rows, 'report');
  return { ...figures, rows: figures.rows.map(withRate) };
}
