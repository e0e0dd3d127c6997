import { statement } from '@pontiva/database/connection';
import { stages } from '@pontiva/database/schema/catalogue';
import { orders, stageEvents } from '@pontiva/database/schema/orders';
import { dayMs, daysAfter, type Day } from '@pontiva/domain/calendar';
import { benchTime, historyDays } from '@pontiva/domain/forecast/bench-time';
import { forecastFinishes, type Forecast } from '@pontiva/domain/forecast/finish';
import { stagePaces } from '@pontiva/domain/forecast/stage-pace';
import { and, gt, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { inScope, scopePlaceholders } from '../../core/scope';
import { sharedWithinLab } from '../../core/shared-reading';
import { hasWorkLeft } from '../orders/filters';

export interface Risk {
  orderId: string;
  finishDate: Day;
  reason: string;
}

/** A return that is further off than this is late enough for any forecast. */
const longestHoldDays = 365;

const selectOrdersInHand = statement('orders_in_hand', (db) => {
  const { id, status, dueDate, rush, units, route, stageId, tryInReturnDate } = orders;
  return db
    .select({
      ...{ id, status, dueDate, rush, units, route, stageId, tryInReturnDate },
      enteredAt: sql<
        number | null
      >`(select date_part('epoch', stay.at) * 1000 from stage_events stay where stay.order_id = orders.id and stay.left_at is null)`,
      leadDays: sql<number>`(select max(service.lead_days) from order_lines line join services service on service.id = line.service_id where line.order_id = orders.id)`,
    })
    .from(orders)
    .where(and(inScope(orders, scopePlaceholders), hasWorkLeft, gt(units, 0)))
    .orderBy(dueDate, orders.number);
});

const inMilliseconds = (instant: Column): SQL =>
  sql`(date_part('epoch', ${instant}) * 1000)::bigint`;

// A busy lab has ten thousand of them, which are read far quicker as one list for each stage.
const selectRecentStays = statement('recent_stays', (db) => {
  const { toStageId, at, leftAt, units, finishedBy } = stageEvents;
  const stays = sql<[enteredAt: number, leftAt: number, units: number][]>`to_json(array_agg(
    array[${inMilliseconds(at)}, ${inMilliseconds(leftAt)}, ${units}]))`;
  return db
    .select({ stageId: toStageId, stays })
    .from(stageEvents)
    .where(
      and(
        inScope(stageEvents, scopePlaceholders),
        gt(leftAt, sql.placeholder('since')),
        isNotNull(finishedBy),
      ),
    )
    .groupBy(toStageId);
});

const selectStageNames = statement('stage_names', (db) =>
  db
    .select({ id: stages.id, name: stages.name })
    .from(stages)
    .where(inScope(stages, scopePlaceholders)),
);

function reasonFor(
  { workingDaysLeft, stagesLeft, queue }: Forecast,
  held: boolean,
  stageNames: Map<string, string>,
): string {
  const days = Math.round(workingDaysLeft);
  const needs = days > 1 ? `about ${days} working days` : 'up to a working day';
  if (held) return `It is on hold, and needs ${needs} once it is resumed.`;
  if (queue)
    return `${stageNames.get(queue.stageId)} has ${queue.unitsAhead === 1 ? 'a unit' : `${queue.unitsAhead} units`} to do first, so it needs ${needs} more.`;
  return stagesLeft > 1
    ? `Its ${stagesLeft} remaining stages need ${needs}.`
    : `Its last stage needs ${needs}.`;
}

async function forecastRisks({ db, scope, lab, now, today }: LabContext): Promise<Risk[]> {
  const [inHand, staysByStage, names] = await Promise.all([
    selectOrdersInHand(db).execute(scope),
    selectRecentStays(db).execute({
      ...scope,
      since: new Date(now.getTime() - historyDays * dayMs),
    }),
    selectStageNames(db).execute(scope),
  ]);
  const pastStays = staysByStage.flatMap(({ stageId, stays }) =>
    stays.map(([enteredAt, leftAt, units]) => ({ stageId, enteredAt, leftAt, units })),
  );
  const stageNames = new Map(names.map(({ id, name }) => [id, name]));
  const expectedBack = (promised: Day | null): Day =>
    [daysAfter(today, 1), promised ?? today, daysAfter(today, longestHoldDays)].sort()[1] ?? today;

  const time = benchTime(now, lab);
  const forecasts = forecastFinishes(
    inHand.map((order) => ({
      ...order,
      heldUntil: order.status === 'on_hold' ? expectedBack(order.tryInReturnDate) : null,
    })),
    stagePaces(pastStays, time),
    time,
  );
  return inHand.flatMap(({ id, dueDate, status }) => {
    const forecast = forecasts.get(id);
    if (!forecast || dueDate < today || forecast.finishDate <= dueDate) return [];
    return [
      {
        orderId: id,
        finishDate: forecast.finishDate,
        reason: reasonFor(forecast, status === 'on_hold', stageNames),
      },
    ];
  });
}

/** The orders that are not late yet but are expected to be, the soonest due first. For staff only. */
export const ordersAtRisk = sharedWithinLab(forecastRisks);
