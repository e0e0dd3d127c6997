import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/prices';
import { clientPrices, services } from '@pontiva/database/schema/catalogue';
import { exceeds, largestAmount, type Money } from '@pontiva/domain/money';
import { raisedBy } from '@pontiva/domain/pricing';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { LabWriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { announceToLab } from '../../realtime/announcing';
import { roomOf } from '../../realtime/rooms';
import { clientById } from '../clients/clients';
import { serviceById } from './services';

export async function storeOwnPrice(
  context: LabWriteContext,
  clientId: string,
  serviceId: string,
  price: Money | null,
): Promise<void> {
  const { db, lab, announce } = context;
  await clientById(context, clientId);
  await serviceById(context, serviceId);
  await db
    .delete(clientPrices)
    .where(and(eq(clientPrices.clientId, clientId), eq(clientPrices.serviceId, serviceId)));
  if (price !== null)
    await db.insert(clientPrices).values({ labId: lab.id, clientId, serviceId, price });
  announce([roomOf.admins(lab.id), roomOf.client(clientId)], 'records:changed', {
    paths: ['/services'],
  });
}

/** By the rule that the app's preview uses. Resolves to the number of prices set. */
async function scale(
  { db }: LabWriteContext,
  table: typeof services | typeof clientPrices,
  which: SQL | undefined,
  percent: number,
): Promise<number> {
  const rows = await db.select({ price: table.price }).from(table).where(which);
  const scaled = Object.fromEntries(rows.map(({ price }) => [price, raisedBy(price, percent)]));
  if (Object.values(scaled).some((price) => exceeds(price, largestAmount)))
    throw refuse.field('percent', 'That would take a price above 9,999,999,999.99.');
  await db
    .update(table)
    .set({ price: sql`(${JSON.stringify(scaled)}::jsonb ->> ${table.price}::text)::numeric` })
    .where(which);
  return rows.length;
}

/** Resolves to the number of services whose list price it set. */
export async function scalePrices(
  context: LabWriteContext,
  { percent, clientPricesToo }: BodyOf<typeof api.changePriceList>,
): Promise<number> {
  const onOffer = and(inScope(services, context.scope), eq(services.archived, false));
  const offered = context.db.select({ id: services.id }).from(services).where(onOffer);
  if (clientPricesToo)
    await scale(context, clientPrices, inArray(clientPrices.serviceId, offered), percent);
  announceToLab(context, '/services');
  return scale(context, services, onOffer, percent);
}
