import { stageEvents } from '@pontiva/database/schema/orders';
import { instantOn } from '@pontiva/domain/calendar';
import { thirtyDaysTo } from '@pontiva/domain/periods';
import { and, gte, sql } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';
import { sharedWithinLab } from '../../core/shared-reading';

export const toHundredths = (hours: number): number => Math.round(hours * 100) / 100;

async function readAverageHours({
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
      and(
        inScope(stageEvents, scope),
        gte(leftAt, instantOn(thirtyDaysTo(today).from, lab.timeZone)),
      ),
    )
    .groupBy(toStageId);
  return new Map(rows.map(({ stageId, hours }) => [stageId, hours]));
}

/** By stage id, over the stays that ended in the last 30 days. A stage with none is left out. */
export const averageHoursByStage = sharedWithinLab(readAverageHours);
