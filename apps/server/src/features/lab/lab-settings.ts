import { financeEntries } from '@pontiva/database/schema/entries';
import { labs } from '@pontiva/database/schema/labs';
import { settlements } from '@pontiva/database/schema/settlements';
import { eq } from 'drizzle-orm';
import type { LabContext, LabRecord, LabWriteContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { announceToLab } from '../../realtime/announcing';

export async function hasRecordedMoney({ db, scope }: LabContext): Promise<boolean> {
  const records = await db
    .select({ id: financeEntries.id })
    .from(financeEntries)
    .where(inScope(financeEntries, scope))
    .unionAll(
      db.select({ id: settlements.id }).from(settlements).where(inScope(settlements, scope)),
    )
    .limit(1);
  return records.length > 0;
}

export async function changeLab(
  context: LabWriteContext,
  changes: Partial<LabRecord>,
): Promise<LabRecord> {
  const { db, lab } = context;
  const { currency = lab.currency } = changes;
  if (currency !== lab.currency && (await hasRecordedMoney(context)))
    throw refuse.conflict(
      'currency_fixed',
      `Money has been recorded in ${lab.currency}, so the currency can't change.`,
      'currency',
    );
  const saved = await db
    .update(labs)
    .set({ ...changes, currency })
    .where(eq(labs.id, lab.id))
    .returning();
  announceToLab(context, '/lab', '/me');
  return found(saved, 'lab');
}
