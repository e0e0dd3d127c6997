import { textUpTo } from '@pontiva/contract/inputs';
import type { BodyOf, QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/services';
import { clientPrices, services, stages } from '@pontiva/database/schema/catalogue';
import { orderLines } from '@pontiva/database/schema/orders';
import { priceForClient } from '@pontiva/domain/pricing';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { keyset } from '../../core/paging';
import { found, refuse } from '../../core/refusal';
import { idInScope, inScope } from '../../core/scope';
import { whenBreaking } from '../../core/sql-parts';
import { announceToLab } from '../../realtime/announcing';
import { clientById } from '../clients/clients';
import { presentStages } from './stages';

export type ServiceRecord = typeof services.$inferSelect;

const nameTaken = whenBreaking('services_name', () =>
  refuse.conflict(
    'duplicate_service',
    'A service with this name already exists. It may be archived.',
    'name',
  ),
);

export async function serviceById({ db, scope }: LabContext, id: string): Promise<ServiceRecord> {
  return found(
    await db
      .select()
      .from(services)
      .where(idInScope(services, scope, id)),
    'service',
  );
}

export async function servicesPage(
  context: LabContext,
  query: QueryOf<typeof api.listServices>,
): Promise<ResultOf<typeof api.listServices>> {
  const { db, scope } = context;
  const clientId = query.clientId ?? scope.ownClientId;
  const client = clientId ? await clientById(context, clientId) : undefined;
  const page = keyset<ServiceRecord>(query, [
    { column: services.name, folded: true, valueOf: ({ name }) => name, schema: textUpTo(120) },
  ]);
  const rows = await db
    .select({ ...getTableColumns(services), ownPrice: clientPrices.price })
    .from(services)
    .leftJoin(
      clientPrices,
      and(eq(clientPrices.serviceId, services.id), sql`${clientPrices.clientId} = ${clientId}`),
    )
    .where(
      and(
        inScope(services, scope),
        query.archived === undefined ? undefined : eq(services.archived, query.archived),
        page.afterCursor,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.rowsToFetch);
  if (!client) return page.toPage(rows);
  return page.toPage(
    rows.map((service) => ({
      ...service,
      listPrice: service.price,
      price: priceForClient(service, client.discountPercent),
    })),
  );
}

async function ensureStagesExist({ db, scope }: LabContext, ids: string[]): Promise<void> {
  const known = await db.$count(stages, and(presentStages(scope), inArray(stages.id, ids)));
  if (known !== ids.length) throw refuse.missing('stage');
}

export async function storeService(
  context: LabWriteContext,
  draft: BodyOf<typeof api.addService>,
): Promise<ServiceRecord> {
  await ensureStagesExist(context, draft.stageIds);
  const stored = await context.db
    .insert(services)
    .values({ ...draft, labId: context.lab.id })
    .returning()
    .catch(nameTaken);
  announceToLab(context, '/services');
  return found(stored, 'service');
}

export async function changeService(
  context: LabWriteContext,
  id: string,
  changes: BodyOf<typeof api.editService>,
): Promise<ServiceRecord> {
  if (changes.stageIds) await ensureStagesExist(context, changes.stageIds);
  const saved = await context.db
    .update(services)
    .set({ ...changes, id })
    .where(idInScope(services, context.scope, id))
    .returning()
    .catch(nameTaken);
  announceToLab(context, '/services', '/orders');
  return found(saved, 'service');
}

export async function eraseService(context: LabWriteContext, id: string): Promise<void> {
  const { db } = context;
  const { name } = await serviceById(context, id);
  const [used] = await db.select().from(orderLines).where(eq(orderLines.serviceId, id)).limit(1);
  if (used)
    throw refuse.conflict(
      'service_in_use',
      `${name} has been ordered, so it can only be archived.`,
    );
  await db.delete(clientPrices).where(eq(clientPrices.serviceId, id));
  await db.delete(services).where(eq(services.id, id));
  announceToLab(context, '/services');
}
