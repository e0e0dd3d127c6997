import type { BodyOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/rework';
import { totalOfLines } from '@pontiva/domain/pricing';
import { awaitsCharge, chargedAt } from '@pontiva/domain/rework';
import type { WriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { storeComment } from '../comments/comments';
import { tell } from '../notifications/tell';
import {
  addToHistory,
  announceAround,
  orderById,
  saveOrder,
  type OrderRecord,
} from '../orders/changes';
import { orderingClient, receiveOrder } from '../orders/intake';
import { linesOf, replaceLines, workOut } from '../orders/lines';
import { wholeOrder } from '../orders/views';
import { chosenLines, linkedTo } from './linking';

async function deliveredOrder(context: WriteContext, id: string): Promise<OrderRecord> {
  const order = await orderById(context, id);
  if (order.status !== 'delivered')
    throw refuse.conflict('order_not_delivered', 'Only a delivered order can be remade.');
  return order;
}

export async function remake(
  context: WriteContext,
  originalId: string,
  { reason, fault, chargePercent, lineIds, ...details }: BodyOf<typeof api.remakeOrder>,
): Promise<OrderRecord> {
  const original = await deliveredOrder(context, originalId);
  if (chargePercent !== undefined && context.member.role !== 'admin')
    throw refuse.notAllowed("Only an admin can set a remake's charge.");
  const lines = await linesOf(context, original);
  const work = await workOut(
    context,
    await orderingClient(context, original.clientId),
    chargedAt(lineIds ? chosenLines(lines, lineIds) : lines, chargePercent ?? 100),
  );
  const remade = await receiveOrder(
    context,
    {
      ...linkedTo(original, 'remake'),
      ...details,
      remakeReason: reason,
      remakeFault: fault,
      chargePercent,
    },
    work,
    `was opened to remake order #${original.number}`,
  );
  await addToHistory(context, original, 'remade', { note: `#${remade.number}` });
  announceAround(context, original);
  if (chargePercent === undefined)
    await tell(context, {
      type: 'new_order',
      orderId: remade.id,
      text: `Order #${remade.number} is a remake that needs its charge.`,
      to: { admins: true },
    });
  return remade;
}

export async function setCharge(
  context: WriteContext,
  order: OrderRecord,
  { chargePercent }: BodyOf<typeof api.chargeRemake>,
): Promise<OrderRecord> {
  if (!awaitsCharge(order))
    throw refuse.conflict(
      'no_charge_to_set',
      'This order is not waiting for a charge. Edit its lines to change a price.',
    );
  const lines = chargedAt(await linesOf(context, order), chargePercent);
  await replaceLines(context, order, lines);
  const charged = await saveOrder(context, order, { chargePercent, total: totalOfLines(lines) });
  await addToHistory(context, charged, 'edited', { note: 'charge' });
  return charged;
}

export async function takeRequest(
  context: WriteContext,
  orderId: string,
  text: string,
): Promise<ResultOf<typeof api.askForRemake>> {
  announceAround(context, await deliveredOrder(context, orderId));
  return storeComment(context, orderId, { text, internal: false, topic: 'remake_request' });
}

export async function declineRequest(
  context: WriteContext,
  orderId: string,
  text: string,
): Promise<ResultOf<typeof api.declineRemake>> {
  if (!(await wholeOrder(context, orderId)).remakeRequest)
    throw refuse.conflict('no_remake_request', 'No request for a remake is waiting on this order.');
  announceAround(context, await orderById(context, orderId));
  return storeComment(context, orderId, { text, internal: false, topic: 'remake_declined' });
}
