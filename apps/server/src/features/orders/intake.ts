import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/orders';
import { orders } from '@pontiva/database/schema/orders';
import { usualDueDate } from '@pontiva/domain/deadlines';
import type { LabContext, LabWriteContext, WriteContext } from '../../core/context';
import { takeNumbers } from '../../core/numbering';
import { found, refuse } from '../../core/refusal';
import { clientById, type ClientRecord } from '../clients/clients';
import { addToHistory, announceOrder, tellOfOrder, type OrderRecord } from './changes';
import { ensureMaySetPrices, insertLines, workOut, type Work } from './lines';
import { objections } from './objections';

export type OrderParticulars = Partial<OrderRecord> & Pick<OrderRecord, 'clientId' | 'patientRef'>;

export const noWorkYet: Work = {
  lines: [],
  leadDays: [],
  derived: { route: [], total: '0.00', units: 0 },
};

/** Every order starts here, whether it is typed, scanned, split off or remade. */
export async function receiveOrder(
  context: LabWriteContext,
  particulars: OrderParticulars,
  work: Work,
  happened = 'was received',
): Promise<OrderRecord> {
  const { db, lab, member, now, today } = context;
  const number = await takeNumbers(context, 'order');
  const dueDate = particulars.dueDate ?? usualDueDate(today, work.leadDays, lab);
  const order = found(
    await db
      .insert(orders)
      .values({
        ...particulars,
        ...work.derived,
        labId: lab.id,
        number,
        dueDate,
        createdBy: member?.id,
        createdAt: now,
        updatedAt: now,
      })
      .returning(),
    'order',
  );
  await insertLines(
    context,
    order,
    work.lines.map((line) => ({ ...line, id: undefined })),
  );
  await addToHistory(context, order, 'created');
  await (order.source === 'scanner' && order.units === 0
    ? tellOfOrder(context, order, 'scan_received', 'came in as a scan')
    : tellOfOrder(context, order, 'new_order', happened));
  announceOrder(context, order, 'created');
  return order;
}

export async function orderingClient(
  context: LabContext,
  clientId: string | null | undefined,
): Promise<ClientRecord> {
  if (!clientId) throw refuse.field('clientId', 'Choose a client.');
  const client = await clientById(context, clientId);
  if (client.archived) throw refuse.field('clientId', objections.archivedClient);
  return client;
}

export async function place(
  context: WriteContext,
  { lines, ...draft }: BodyOf<typeof api.placeOrder>,
): Promise<OrderRecord> {
  const { lab, member, today } = context;
  ensureMaySetPrices(context, lines);
  const client = await orderingClient(context, draft.clientId ?? member.clientId);
  const work = await workOut(
    context,
    client,
    lines.map((line) => ({ ...line, id: undefined })),
  );
  if (member.role !== 'client')
    return receiveOrder(context, { ...draft, clientId: client.id }, work);

  const usual = usualDueDate(today, work.leadDays, lab);
  const dueDate = draft.dueDate ?? usual;
  if (dueDate < today) throw refuse.field('dueDate', 'Choose today or a later date.');
  return receiveOrder(
    context,
    { ...draft, clientId: client.id, dueDate, tray: null, rush: dueDate < usual },
    work,
  );
}
