import { clients } from '@pontiva/database/schema/clients';
import { and, inArray, sql } from 'drizzle-orm';
import type { ReadContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import type { Download } from '../../http/download';
import { inThread } from '../../threads/run';
import { pdfDownload, stationeryOf } from '../documents/stationery';
import { selectedOrders } from '../selections/selections';

export async function deliveryNotesFile(context: ReadContext, ids: string[]): Promise<Download> {
  const { db, scope, member, today, runtime } = context;
  const orders = await selectedOrders(context, ids);
  const unready = orders.find(({ status }) => status !== 'ready' && status !== 'delivered');
  if (unready)
    throw refuse.conflict('order_not_ready', `Order #${unready.number} is not ready to deliver.`);
  const clientIds = orders.map(({ clientId }) => clientId);
  const clinics = await db
    .select()
    .from(clients)
    .where(and(inScope(clients, scope), inArray(clients.id, clientIds)))
    .orderBy(sql`folded(${clients.clinicName})`);
  const drawn = await inThread(runtime, 'drawDeliveryNotes', {
    lab: stationeryOf(context),
    date: today,
    withAmounts: member.role === 'admin',
    notes: clinics.map((client) => ({
      client,
      orders: orders.filter(({ clientId }) => clientId === client.id),
    })),
  });
  return pdfDownload(`delivery-notes-${today}`, drawn);
}
