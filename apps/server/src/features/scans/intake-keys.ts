import type { QueryOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/scanner';
import { intakeKeys } from '@pontiva/database/schema/intake-keys';
import { and, isNull } from 'drizzle-orm';
import type { LabContext, WriteContext } from '../../core/context';
import { byId, keyset, type Page } from '../../core/paging';
import { found } from '../../core/refusal';
import { idInScope, inScope } from '../../core/scope';
import { digestOf, unguessableToken } from '../../core/secrets';
import { announceScanner } from './news';

type IntakeKey = typeof intakeKeys.$inferSelect;

export async function intakeKeysPage(
  { db, scope }: LabContext,
  query: QueryOf<typeof api.listIntakeKeys>,
): Promise<Page<IntakeKey>> {
  const page = keyset(query, [byId(intakeKeys.id)]);
  const working = and(inScope(intakeKeys, scope), isNull(intakeKeys.revokedAt), page.afterCursor);
  return page.toPage(
    await db
      .select()
      .from(intakeKeys)
      .where(working)
      .orderBy(...page.orderBy)
      .limit(page.rowsToFetch),
  );
}

export async function makeIntakeKey(
  context: WriteContext,
  name: string,
): Promise<IntakeKey & { key: string }> {
  const { db, lab, member, now } = context;
  const key = `intake_${unguessableToken()}`;
  const row = { labId: lab.id, name, keyHash: digestOf(key), createdBy: member.id, createdAt: now };
  announceScanner(context);
  return { ...found(await db.insert(intakeKeys).values(row).returning(), 'intake key'), key };
}

export async function withdrawIntakeKey(context: WriteContext, id: string): Promise<void> {
  const { db, scope, now } = context;
  found(
    await db
      .update(intakeKeys)
      .set({ revokedAt: now })
      .where(idInScope(intakeKeys, scope, id))
      .returning(),
    'intake key',
  );
  announceScanner(context);
}
