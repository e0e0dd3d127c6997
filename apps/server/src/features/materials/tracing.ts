import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/materials';
import type { lotUse } from '@pontiva/contract/schemas/materials';
import { orderMaterials } from '@pontiva/database/schema/materials';
import { orders } from '@pontiva/database/schema/orders';
import { dayAt } from '@pontiva/domain/calendar';
import { and, desc, eq, ilike, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { LabContext } from '../../core/context';
import type { Spreadsheet } from '../../core/paged-csv';
import { byId, keyset, type Page } from '../../core/paging';
import { inScope } from '../../core/scope';
import { containingPattern } from '../../core/sql-parts';
import { orderNames } from '../orders/views';

type LotUse = z.input<typeof lotUse>;

const { id, orderId, material, lot } = orderMaterials;
const [suggestedFrom, mostSuggestions] = [500, 6];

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
): Promise<Page<LotUse>> {
  const { number, status, patientRef, dentist, deliveredAt } = orders;
  const { clientName } = orderNames;
  const page = keyset(query, [byId(id)], 'desc');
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

export const lotUsesSheet = ({ lab }: LabContext): Spreadsheet<LotUse> => ({
  name: 'orders-by-lot.csv',
  cells: {
    Lot: (use) => use.lot,
    Material: (use) => use.material,
    Order: (use) => use.number,
    Client: (use) => use.clientName,
    Dentist: (use) => use.dentist,
    'Patient reference': (use) => use.patientRef,
    Status: (use) => use.status,
    Delivered: (use) => use.deliveredAt && dayAt(new Date(use.deliveredAt), lab.timeZone),
  },
});
