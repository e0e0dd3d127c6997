import { limits, pastLimit } from '@pontiva/contract/limits';
import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/stages';
import { services, stages } from '@pontiva/database/schema/catalogue';
import { orders } from '@pontiva/database/schema/orders';
import { and, arrayContains, eq, sql } from 'drizzle-orm';
import type { LabWriteContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { whenBreaking } from '../../core/sql-parts';
import { announceToLab } from '../../realtime/announcing';
import { ensureAssignable } from '../orders/assignment';
import { isOpen } from '../orders/filters';
import { everyStage, presentStages, type StageRecord } from './stages';

const showingStages = ['/stages', '/services', '/orders', '/board', '/dashboard'];

const nameTaken = whenBreaking('stages_name', () =>
  refuse.conflict('duplicate_stage', 'A stage with this name already exists.', 'name'),
);

export async function storeStage(
  context: LabWriteContext,
  draft: BodyOf<typeof api.addStage>,
): Promise<StageRecord> {
  const others = await everyStage(context);
  if (others.length >= limits.stages) throw refuse.conflict('too_many_stages', pastLimit.stages);
  if (draft.defaultAssigneeId)
    await ensureAssignable(context, draft.defaultAssigneeId, 'defaultAssigneeId');
  const stored = await context.db
    .insert(stages)
    .values({ ...draft, labId: context.lab.id, order: (others.at(-1)?.order ?? -1) + 1 })
    .returning()
    .catch(nameTaken);
  announceToLab(context, '/stages', '/board', '/dashboard');
  return found(stored, 'stage');
}

export async function putStagesInOrder(context: LabWriteContext, first: string[]): Promise<void> {
  const present = (await everyStage(context)).map(({ id }) => id);
  if (!first.every((id) => present.includes(id))) throw refuse.missing('stage');
  const arranged = sql.param([...new Set([...first, ...present])]);
  await context.db
    .update(stages)
    .set({ order: sql`array_position(${arranged}::uuid[], ${stages.id}) - 1` })
    .where(presentStages(context.scope));
  announceToLab(context, '/stages', '/board', '/dashboard');
}

async function saveStage(
  context: LabWriteContext,
  id: string,
  changes: Partial<StageRecord>,
): Promise<StageRecord> {
  const saved = await context.db
    .update(stages)
    .set({ ...changes, id })
    .where(and(presentStages(context.scope), eq(stages.id, id)))
    .returning()
    .catch(nameTaken);
  announceToLab(context, ...showingStages);
  return found(saved, 'stage');
}

export async function changeStage(
  context: LabWriteContext,
  id: string,
  { order, ...changes }: BodyOf<typeof api.editStage>,
): Promise<StageRecord> {
  if (changes.defaultAssigneeId)
    await ensureAssignable(context, changes.defaultAssigneeId, 'defaultAssigneeId');
  if (order !== undefined) {
    const others = (await everyStage(context)).filter((stage) => stage.id !== id);
    await putStagesInOrder(context, [...others.slice(0, order).map((stage) => stage.id), id]);
  }
  return saveStage(context, id, changes);
}

export async function retireStage(context: LabWriteContext, id: string): Promise<void> {
  const { db, scope, now } = context;
  const { name } = await saveStage(context, id, { deletedAt: now, defaultAssigneeId: null });
  const open = and(inScope(orders, scope), isOpen);
  const inIt = await db.$count(orders, and(open, eq(orders.stageId, id)));
  if (inIt > 0) {
    const reason = inIt === 1 ? '1 order is in it. Move it' : `${inIt} orders are in it. Move them`;
    throw refuse.conflict('stage_in_use', `${name} can't be deleted while ${reason} on first.`);
  }
  await db
    .update(services)
    .set({ stageIds: sql`array_remove(${services.stageIds}, ${id})` })
    .where(and(inScope(services, scope), arrayContains(services.stageIds, [id])));
  // Versions stay, so queued moves still apply. Undo ends, since it could lead back into this stage.
  await db
    .update(orders)
    .set({ route: sql`array_remove(${orders.route}, ${id})`, beforeMove: null })
    .where(and(open, arrayContains(orders.route, [id])));
}
