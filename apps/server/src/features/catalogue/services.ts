import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/services';
import { services, stages } from '@pontiva/database/schema/catalogue';
import { and, inArray } from 'drizzle-orm';
import type { LabWriteContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { whenBreaking } from '../../core/sql-parts';
import { presentStages } from './stages';

export type ServiceRecord = typeof services.$inferSelect;

const nameTaken = whenBreaking('services_name', () =>
  refuse.conflict(
    'duplicate_service',
    'A service with this name already exists. It may be archived.',
    'name',
  ),
);

export async function storeService(
  { db, scope }: LabWriteContext,
  draft: BodyOf<typeof api.addService>,
): Promise<ServiceRecord> {
  const known = await db.$count(
    stages,
    and(presentStages(scope), inArray(stages.id, draft.stageIds)),
  );
  if (known !== draft.stageIds.length) throw refuse.missing('stage');
  return found(
    await db
      .insert(services)
      .values({ ...draft, labId: scope.labId })
      .returning()
      .catch(nameTaken),
    'service',
  );
}
