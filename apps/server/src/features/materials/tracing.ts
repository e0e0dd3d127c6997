import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/materials';
import type { lotUse } from '@pontiva/contract/schemas/materials';
import { orderMaterials } from '@pontiva/database/schema/materials';
import { orders } from '@pontiva/database/schema/orders';
import { dayAt } from '@pontiva/domain/calendar';
import { and, desc, eq, ilike, or, sql, type SQL } from 'drizzle-orm';
import { Readable } from 'node:stream';
import { z } from 'zod';
import type { LabContext } from '../../core/context';
import { byteOrderMark, csvLines, csvMediaType } from '../../core/csv';
import { keyset, type Page } from '../../core/paging';
import { inScope } from '../../core/scope';
import { containingPattern } from '../../core/sql-parts';
import { Download } from '../../http/download';
import { orderNames } from '../orders/views';

const { id, orderId, material, lot } = orderMaterials;
const [suggestedFrom, mostSuggestions, csvBatch] = [500, 6, 2000];

function matching({ scope }: LabContext, words?: string): SQL | undefined {
  const pattern = words && containingPattern(words);
  return and(
    inScope(orderMaterials, scope),
    pattern ? or(ilike(lot, pattern), ilike(material, pattern)) : undefined,
  );
}

export async function recentLots(
  context: LabContext,
  words?: string,
): Promise<ResultOf<typeof api.suggestMaterials>> {
  const latest = context.db
    .select({ id, material, lot })
    .from(orderMaterials)
    .where(matching(context, words))
    .orderBy(desc(id))
    .limit(suggestedFrom)
    .as('latest');
  const lots = await context.db
    .select({ material: latest.material, lot: latest.lot })
    .from(latest)
    .groupBy(latest.material, latest.lot)
    .orderBy(sql`max(${latest.id}::text) desc`)
    .limit(mostSuggestions);
  return { lots };
}

export async function lotUsesPage(
  context: LabContext,
  query: QueryOf<typeof api.listLotUses>,
): Promise<Page<z.input<typeof lotUse>>> {
  const { number, status, patientRef, dentist, deliveredAt } = orders;
  const { clientName } = orderNames;
  const page = keyset<{ id: string }>(
    query,
    [{ column: id, valueOf: (use) => use.id, schema: z.guid() }],
    'desc',
  );
  return page.toPage(
    await context.db
      .select({
        id,
        orderId,
        material,
        lot,
        number,
        status,
        clientName,
        patientRef,
        dentist,
        deliveredAt,
      })
      .from(orderMaterials)
      .innerJoin(orders, eq(orders.id, orderId))
      .where(and(matching(context, query.q), page.afterCursor))
      .orderBy(...page.orderBy)
      .limit(page.rowsToFetch),
  );
}

async function* lotUsesInCsv(context: LabContext, q?: string): AsyncGenerator<string> {
  yield (
    byteOrderMark +
    csvLines([
      ['Lot', 'Material', 'Order', 'Client', 'Dentist', 'Patient reference', 'Status', 'Delivered'],
    ])
  );
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await lotUsesPage(context, { q, cursor, limit: csvBatch });
    const rows = items.map((use) => [
      ...[use.lot, use.material, use.number, use.clientName, use.dentist, use.patientRef],
      use.status,
      use.deliveredAt && dayAt(new Date(use.deliveredAt), context.lab.timeZone),
    ]);
    if (rows.length > 0) yield csvLines(rows);
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

export const lotUsesFile = (context: LabContext, words?: string): Download =>
  new Download('orders-by-lot.csv', csvMediaType, Readable.from(lotUsesInCsv(context, words)));
