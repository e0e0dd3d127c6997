import type { Overview } from '@pontiva/contract/schemas/dashboard';
import { services } from '@pontiva/database/schema/catalogue';
import { clients } from '@pontiva/database/schema/clients';
import { labs } from '@pontiva/database/schema/labs';
import { orders } from '@pontiva/database/schema/orders';
import { invites } from '@pontiva/database/schema/people';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { LabContext } from '../../core/context';
import { found } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { moneyDue, recentRevenue } from './money';
import { orderIndicators, stageLoads } from './work';

async function firstStepsTaken({ db, scope }: LabContext): Promise<Overview['firstSteps']> {
  const hasAny = (table: PgTable & { labId: AnyPgColumn }): SQL<boolean> =>
    sql`exists (select from ${table} where ${inScope(table, scope)})`;
  return found(
    await db
      .select({
        service: hasAny(services),
        client: hasAny(clients),
        team: hasAny(invites),
        order: hasAny(orders),
      })
      .from(labs)
      .where(eq(labs.id, scope.labId)),
    'lab',
  );
}

export async function labOverview(context: LabContext): Promise<Overview> {
  const [indicators, due, revenue, stages, firstSteps] = await Promise.all([
    orderIndicators(context),
    moneyDue(context),
    recentRevenue(context),
    stageLoads(context),
    firstStepsTaken(context),
  ]);
  return {
    today: context.today,
    ...indicators,
    ...due,
    ...revenue,
    stages,
    firstSteps,
  };
}
