import type { ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/entries';
import { financeEntries as entries } from '@pontiva/database/schema/entries';
import { deliveryCategory } from '@pontiva/domain/ledger';
import type { EntryKind } from '@pontiva/domain/vocabulary';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';

const entriesLookedAt = 2000;

const usualCategories: Record<EntryKind, string[]> = {
  receivable: [deliveryCategory, 'Courier', 'Other'],
  payable: [
    'Materials',
    'Rent',
    'Wages',
    'Outsourced work',
    'Equipment',
    'Utilities',
    'Courier',
    'Taxes',
    'Other',
  ],
};

/** From the latest entries that were typed in. A counterparty comes with its latest category. */
export async function suggestionsFor(
  { db, scope }: LabContext,
  kind: EntryKind,
): Promise<ResultOf<typeof api.suggestForEntry>> {
  const latest = await db
    .select({ name: entries.counterparty, category: entries.category, clientId: entries.clientId })
    .from(entries)
    .where(and(inScope(entries, scope), eq(entries.kind, kind), isNull(entries.orderId)))
    .orderBy(desc(entries.id))
    .limit(entriesLookedAt);
  const categoryOf = new Map<string, string>();
  for (const { name, category, clientId } of latest)
    if (!clientId && !categoryOf.has(name)) categoryOf.set(name, category);
  return {
    categories: [...new Set([...latest.map((entry) => entry.category), ...usualCategories[kind]])],
    counterparties: Array.from(categoryOf, ([name, category]) => ({ name, category })),
  };
}
