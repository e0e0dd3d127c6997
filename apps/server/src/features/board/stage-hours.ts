import { stageEvents } from '@pontiva/database/schema/orders';
import { daysAfter, instantOn } from '@pontiva/domain/calendar';
import { and, gte, sql } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';

export const toHundredths = (hours: number): number => Math.round(hours * 100) / 100;

/** By stage id, over the stays that ended in the last 30 days. A stage with none is left out. */
export async function averageHoursByStage({
  db,
  scope,
  lab,
  today,
}: LabContext): Promise<Map<string, number>> {
  const { toStageId, at, leftAt } = stageEvents;
  const rows = await db
    .select({
      stageId: toStageId,
      hours: sql<number>`extract(epoch from avg(${leftAt} - ${at}))::float / 3600`,
    })
    .from(stageEvents)
    .where(
      and(inScope(stageEvents, scope), gte(leftAt, instantOn(daysAfter(today, -29), lab.timeZone))),
    )
    .groupBy(toStageId);
  return new Map(rows.map(({ stageId, hours }) => [stageId, hours]));
}
