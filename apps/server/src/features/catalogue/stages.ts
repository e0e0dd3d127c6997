import { reference, wholeNumber } from '@pontiva/contract/inputs';
import type { BodyOf, QueryOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/stages';
import { stages } from '@pontiva/database/schema/catalogue';
import { and, isNull, sql, type SQL } from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { keyset, type Page } from '../../core/paging';
import { found, refuse } from '../../core/refusal';
import { inScope, type Scope } from '../../core/scope';
import { whenBreaking } from '../../core/sql-parts';

export type StageRecord = typeof stages.$inferSelect;

export const presentStages = (scope: Scope): SQL | undefined =>
  and(inScope(stages, scope), isNull(stages.deletedAt));

const nameTaken = whenBreaking('stages_name', () =>
  refuse.conflict('duplicate_stage', 'A stage with this name already exists.', 'name'),
);

export async function stagesPage(
  { db, scope }: LabContext,
  query: QueryOf<typeof api.listStages>,
): Promise<Page<StageRecord>> {
  const page = keyset<StageRecord>(query, [
    { column: stages.order, valueOf: (stage) => stage.order, schema: wholeNumber(0, 1_000_000) },
    { column: stages.id, valueOf: (stage) => stage.id, schema: reference() },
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

export async function storeStage(
  { db, scope }: LabWriteContext,
  draft: BodyOf<typeof api.addStage>,
): Promise<StageRecord> {
  const order = sql`(select coalesce(max(${stages.order}) + 1, 0) from ${stages} where ${presentStages(scope)})`;
  return found(
    await db
      .insert(stages)
      .values({ ...draft, labId: scope.labId, order })
      .returning()
      .catch(nameTaken),
    'stage',
  );
}
