import { clients } from '@pontiva/database/schema/clients';
import { orders } from '@pontiva/database/schema/orders';
import { stagesBehind } from '@pontiva/domain/board';
import { ticketCode } from '@pontiva/domain/tickets';
import { and, eq, inArray } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';
import type { Download } from '../../http/download';
import { inThread } from '../../threads/run';
import { everyStage } from '../catalogue/stages';
import { pdfDownload, stationeryOf } from '../documents/stationery';
import { selectedOrders } from '../selections/selections';
import type { WorkTicket } from './ticket-paper';

async function ticketsOf(context: LabContext, ids: string[]): Promise<WorkTicket[]> {
  const { db, scope, runtime } = context;
  const { id, notes, dentist, appointmentDate } = orders;
  const [selected, stages, instructions] = await Promise.all([
    selectedOrders(context, ids),
    everyStage(context),
    db
      .select({ id, notes, dentist, appointmentDate, preferences: clients.preferences })
      .from(orders)
      .innerJoin(clients, eq(clients.id, orders.clientId))
      .where(and(inScope(orders, scope), inArray(id, ids))),
  ]);
  return selected.map(({ total, ...order }) => ({
    ...order,
    ...instructions.find((written) => written.id === order.id),
    code: ticketCode(runtime.settings.publicUrl, order.id),
    steps: order.route.flatMap((stageId, place) => {
      const name = stages.find((stage) => stage.id === stageId)?.name;
      return name ? { name, done: place < stagesBehind(order) } : [];
    }),
  }));
}

export async function ticketsFile(context: LabContext, ids: string[]): Promise<Download> {
  const tickets = await ticketsOf(context, ids);
  return pdfDownload(
    tickets.length > 1 ? 'tickets' : `ticket-${tickets[0]?.number}`,
    await inThread(context.runtime, 'drawTickets', { lab: stationeryOf(context), tickets }),
  );
}
