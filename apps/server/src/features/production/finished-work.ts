import { orders } from '@pontiva/database/schema/orders';
import { daysAfter, instantOn } from '@pontiva/domain/calendar';
import type { Period } from '@pontiva/domain/periods';
import { and, ne, type Column, type SQL } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';
import { inRange } from '../../core/sql-parts';

export function during({ lab }: LabContext, instant: Column, { from, to }: Period): SQL {
  const lastMoment = new Date(instantOn(daysAfter(to, 1), lab.timeZone).getTime() - 1);
  return inRange(instant, instantOn(from, lab.timeZone), lastMoment);
}

/** An order stops being overdue when it is ready, so that is when production counts it. */
export function finishedDuring(context: LabContext, period: Period): SQL | undefined {
  return and(
    inScope(orders, context.scope),
    during(context, orders.readyAt, period),
    ne(orders.status, 'cancelled'),
  );
}

/** To one decimal, and zero when there is nothing to take a share of. */
export const percentShare = (part: number, whole: number): number =>
  whole === 0 ? 0 : Math.round((1000 * part) / whole) / 10;

export function sumOf<Field extends string>(rows: Record<Field, number>[], field: Field): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}
