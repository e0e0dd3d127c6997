import type { orderFilters } from '@pontiva/contract/schemas/order-inputs';
import { orders } from '@pontiva/database/schema/orders';
import type { Day } from '@pontiva/domain/calendar';
import { lastDueSoonDay } from '@pontiva/domain/deadlines';
import { and, eq, gte, ilike, inArray, isNull, lte, not, or, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { LabContext } from '../../core/context';
import { containingPattern } from '../../core/sql-parts';

// Written with literals, as the index of open orders is, so that PostgreSQL can use that index.
export const isOpen = sql`(${orders.status} not in ('delivered', 'cancelled'))`;
export const hasWorkLeft = sql`(${isOpen} and ${orders.status} <> 'ready')`;
export const lacksDetails = sql`(${isOpen} and ${orders.units} = 0)`;
export const lacksCharge = sql<boolean>`(${isOpen} and ${orders.parentLink} is not distinct from 'remake' and ${orders.chargePercent} is null)`;
export const overdueOn = (today: Day): SQL =>
  sql`(${hasWorkLeft} and ${orders.dueDate} < ${today})`;
export const dueSoonOn = (today: Day): SQL =>
  sql`(${hasWorkLeft} and ${orders.dueDate} between ${today} and ${lastDueSoonDay(today)})`;

function searchFor(words: string, exact = false): SQL | undefined {
  const digits = /^#?(\d{1,9})$/.exec(words)?.[1];
  const pattern = containingPattern(words);
  return or(
    digits ? eq(orders.number, Number(digits)) : undefined,
    ilike(orders.patientRef, exact ? pattern.slice(1, -1) : pattern),
    // Trays are used again and again, so only the order that is in one now matches.
    sql`(${isOpen} and lower(${orders.tray}) = lower(${words}))`,
  );
}

export function ordersMatching(
  { today, scope }: LabContext,
  filters: z.output<typeof orderFilters>,
): SQL | undefined {
  const { q, status, stageId, clientId, source, dueFrom, dueTo } = filters;
  const flagged = (wanted: boolean | undefined, condition: SQL): SQL | undefined =>
    wanted === undefined ? undefined : wanted ? condition : not(condition);
  // What a client user is not told, they can't find out by a filter either.
  const { assigneeId, needsCharge }: typeof filters = scope.ownClientId ? {} : filters;
  return and(
    q ? searchFor(q, filters.exact) : undefined,
    status && inArray(orders.status, status),
    stageId ? and(isOpen, eq(orders.stageId, stageId)) : undefined,
    clientId ? eq(orders.clientId, clientId) : undefined,
    assigneeId === 'none'
      ? isNull(orders.assigneeId)
      : assigneeId
        ? eq(orders.assigneeId, assigneeId)
        : undefined,
    source && eq(orders.source, source),
    flagged(filters.open, isOpen),
    flagged(filters.overdue, overdueOn(today)),
    flagged(filters.dueSoon, dueSoonOn(today)),
    flagged(filters.needsDetails, lacksDetails),
    flagged(needsCharge, lacksCharge),
    flagged(
      filters.awaitsAnswer,
      sql`(${orders.tryInReturnDate} is not null and ${orders.tryInAnswer} is null)`,
    ),
    dueFrom ? gte(orders.dueDate, dueFrom) : undefined,
    dueTo ? lte(orders.dueDate, dueTo) : undefined,
  );
}
