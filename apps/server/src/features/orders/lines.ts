import type { lineDraft } from '@pontiva/contract/schemas/order-inputs';
import { clientPrices, services } from '@pontiva/database/schema/catalogue';
import { orderLines } from '@pontiva/database/schema/orders';
import { exceeds, largestAmount, type Money } from '@pontiva/domain/money';
import { priceForClient, totalOfLines, unitsOfLines } from '@pontiva/domain/pricing';
import { mergeRoutes } from '@pontiva/domain/route';
import { and, eq, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import type { LabContext, LabWriteContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { everyStage } from '../catalogue/stages';
import type { ClientRecord } from '../clients/clients';
import type { OrderRecord } from './changes';
import { objections } from './objections';

export type DraftedLine = z.output<typeof lineDraft>;
export type LineRecord = typeof orderLines.$inferSelect;

/** What follows from an order's lines. */
export interface Work {
  lines: (DraftedLine & { unitPrice: Money })[];
  leadDays: number[];
  derived: Pick<OrderRecord, 'route' | 'total' | 'units'>;
}

/**
 * Prices the lines that bring no price, and finds their route, which keeps `presentStageId`.
 * A line with an id was ordered before, so its service may since have been archived.
 */
export async function workOut(
  context: LabContext,
  client: ClientRecord,
  drafts: DraftedLine[],
  presentStageId: string | null = null,
): Promise<Work> {
  const { db, scope } = context;
  const offered = await db
    .select({
      id: services.id,
      price: services.price,
      ownPrice: clientPrices.price,
      leadDays: services.leadDays,
      stageIds: services.stageIds,
      archived: services.archived,
    })
    .from(services)
    .leftJoin(
      clientPrices,
      and(eq(clientPrices.serviceId, services.id), eq(clientPrices.clientId, client.id)),
    )
    .where(
      and(
        inScope(services, scope),
        inArray(
          services.id,
          drafts.map((draft) => draft.serviceId),
        ),
      ),
    );
  const labOrder = await everyStage(context);

  const lines = drafts.map((draft, index) => {
    const service = found(
      offered.filter(({ id }) => id === draft.serviceId),
      'service',
    );
    if (service.archived && !draft.id)
      throw refuse.field(`lines.${index}.serviceId`, objections.archivedService);
    return {
      ...draft,
      unitPrice: draft.unitPrice ?? priceForClient(service, client.discountPercent),
    };
  });
  const total = totalOfLines(lines);
  if (exceeds(total, largestAmount)) throw refuse.field('lines', objections.totalTooHigh);

  const route = mergeRoutes(
    [...offered.map((service) => service.stageIds), presentStageId ? [presentStageId] : []],
    labOrder.map(({ id }) => id),
  );
  return {
    lines,
    leadDays: offered.map((service) => service.leadDays),
    derived: { route, total, units: unitsOfLines(lines) },
  };
}

export function linesOf({ db }: LabContext, order: OrderRecord): Promise<LineRecord[]> {
  return db
    .select()
    .from(orderLines)
    .where(eq(orderLines.orderId, order.id))
    .orderBy(orderLines.position);
}

export async function insertLines(
  { db }: LabWriteContext,
  { id: orderId, labId }: OrderRecord,
  lines: Work['lines'],
): Promise<void> {
  if (lines.length > 0)
    await db
      .insert(orderLines)
      .values(lines.map((line, position) => ({ ...line, labId, orderId, position })));
}

export async function replaceLines(
  context: LabWriteContext,
  order: OrderRecord,
  lines: Work['lines'],
): Promise<void> {
  await context.db.delete(orderLines).where(eq(orderLines.orderId, order.id));
  await insertLines(context, order, lines);
}

export function ensureMaySetPrices({ member }: LabContext, drafts: DraftedLine[]): void {
  if (member?.role !== 'admin' && drafts.some((draft) => draft.unitPrice))
    throw refuse.notAllowed('Only an admin can set a price.');
}
