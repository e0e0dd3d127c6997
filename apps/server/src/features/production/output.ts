import type { remakesReport, unitsReport } from '@pontiva/contract/schemas/production';
import { stages } from '@pontiva/database/schema/catalogue';
import { clients } from '@pontiva/database/schema/clients';
import { orders, stageEvents } from '@pontiva/database/schema/orders';
import { members } from '@pontiva/database/schema/people';
import type { Period } from '@pontiva/domain/periods';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';
import { countWhere } from '../../core/sql-parts';
import { during, finishedDuring, percentShare, sumOf } from './finished-work';

export async function unitsPerTechnician(
  context: LabContext,
  period: Period,
): Promise<z.input<typeof unitsReport>> {
  const { db, scope } = context;
  const { finishedBy, toStageId, units, leftAt } = stageEvents;
  const sums = db
    .select({
      finishedBy,
      toStageId,
      units: sql<number>`sum(${units})::int`.as('units'),
    })
    .from(stageEvents)
    .where(and(inScope(stageEvents, scope), during(context, leftAt, period)))
    .groupBy(finishedBy, toStageId)
    .as('sums');
  const rows = await db
    .select({
      memberId: members.id,
      memberName: members.displayName,
      stageId: stages.id,
      stageName: stages.name,
      units: sums.units,
    })
    .from(sums)
    .innerJoin(members, eq(members.id, sums.finishedBy))
    .innerJoin(stages, eq(stages.id, sums.toStageId))
    .orderBy(sql`folded(${members.displayName})`, members.id, stages.order);
  return { rows, units: sumOf(rows, 'units') };
}

export async function remakesPerClient(
  context: LabContext,
  period: Period,
): Promise<z.input<typeof remakesReport>> {
  const { db, scope } = context;
  const sameReason = sql`folded(${orders.remakeReason})`;
  const [rows, finished] = await Promise.all([
    db
      .select({
        clientId: clients.id,
        clientName: clients.clinicName,
        // One spelling of each reason, whichever client's row it stands in.
        reason: sql<string>`coalesce(min(min(${orders.remakeReason} collate "C")) over (partition by ${sameReason}), '')`,
        remakes: count(),
        labFault: countWhere(eq(orders.remakeFault, 'lab')),
        clinicFault: countWhere(eq(orders.remakeFault, 'clinic')),
      })
      .from(orders)
      .innerJoin(clients, eq(clients.id, orders.clientId))
      .where(
        and(
          inScope(orders, scope),
          sql`${orders.parentLink} = 'remake' and ${orders.status} <> 'cancelled'`,
          during(context, orders.createdAt, period),
        ),
      )
      .groupBy(clients.id, sameReason)
      .orderBy(desc(count()), clients.clinicName, sameReason),
    db.$count(orders, finishedDuring(context, period)),
  ]);
  const remakes = sumOf(rows, 'remakes');
  return {
    rows,
    remakes,
    labFault: sumOf(rows, 'labFault'),
    clinicFault: sumOf(rows, 'clinicFault'),
    remakePercent: percentShare(remakes, finished),
  };
}
