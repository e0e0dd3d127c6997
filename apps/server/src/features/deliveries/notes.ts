import { clients } from '@pontiva/database/schema/clients';
import type { Day } from '@pontiva/domain/calendar';
import { and, inArray, sql } from 'drizzle-orm';
import type { ReadContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import type { Download } from '../../http/download';
import {
  pdfDownload,
  stationeryOf,
  type Addressee,
  type Stationery,
} from '../documents/stationery';
import type { OrderSummaryView } from '../orders/views';
import { selectedOrders } from '../selections/selections';

export interface ClinicNote {
  client: Addressee;
  orders: OrderSummaryView[];
}

export interface NotesToDraw {
  lab: Stationery;
  date: Day;
  withAmounts: boolean;
  notes: ClinicNote[];
}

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
  const drawn = await runtime.threads.run('drawDeliveryNotes', {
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
