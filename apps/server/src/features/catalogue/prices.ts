import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/prices';
import { clientPrices, services } from '@pontiva/database/schema/catalogue';
import type { Money } from '@pontiva/domain/money';
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { LabWriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { postgresErrorOf } from '../../core/sql-parts';
import { roomOf } from '../../realtime/rooms';
import { clientById } from '../clients/clients';
import { announceToLab } from './announcing';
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

const numericOverflow = '22003';

function tooHigh(error: unknown): never {
  if (postgresErrorOf(error)?.code !== numericOverflow) throw error;
  throw refuse.field('percent', 'That would take a price above 9,999,999,999.99.');
}

/** Resolves to the number of services whose list price it set. */
export async function scalePrices(
  context: LabWriteContext,
  { percent, clientPricesToo }: BodyOf<typeof api.changePriceList>,
): Promise<number> {
  const { db, scope } = context;
  const scaled = (price: SQLWrapper): SQL =>
    sql`round(${price} * (100 + ${percent}::numeric) * 0.01, 2)`;
  const onOffer = and(inScope(services, scope), eq(services.archived, false));
  const changed = await db
    .update(services)
    .set({ price: scaled(services.price) })
    .where(onOffer)
    .returning({ id: services.id })
    .catch(tooHigh);
  if (clientPricesToo) {
    const offered = db.select({ id: services.id }).from(services).where(onOffer);
    await db
      .update(clientPrices)
      .set({ price: scaled(clientPrices.price) })
      .where(inArray(clientPrices.serviceId, offered))
      .catch(tooHigh);
  }
  announceToLab(context, '/services');
  return changed.length;
}
