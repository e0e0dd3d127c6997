import { wholeNumber } from '@pontiva/contract/inputs';
import type { QueryOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/stages';
import { stages } from '@pontiva/database/schema/catalogue';
import { and, isNull, type SQL } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { byId, keyset, type Page } from '../../core/paging';
import { inScope, type Scope } from '../../core/scope';

export type StageRecord = typeof stages.$inferSelect;

export const presentStages = (scope: Scope): SQL | undefined =>
  and(inScope(stages, scope), isNull(stages.deletedAt));

export function everyStage({ db, scope }: LabContext): Promise<StageRecord[]> {
  return db.select().from(stages).where(presentStages(scope)).orderBy(stages.order, stages.id);
}

export async function stagesPage(
  { db, scope }: LabContext,
  query: QueryOf<typeof api.listStages>,
): Promise<Page<StageRecord>> {
  const page = keyset<StageRecord>(query, [
    { column: stages.order, valueOf: (stage) => stage.order, schema: wholeNumber(0, 1_000_000) },
    byId(stages.id),
  ]);
  return page.toPage(
    await db
      .select()
      .from(stages)
      .where(and(presentStages(scope), page.afterCursor))
      .orderBy(...page.orderBy)
      .limit(page.rowsToFetch),
  );
}
