import { mayCancel } from '@pontiva/domain/order-flow';
import type { WriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { invoiceDelivery } from '../ledger/invoicing';
import { addToHistory, positionAfter, saveOrder, tellOfOrder, type OrderRecord } from './changes';
import { leaveStage } from './moves';

const notHeld = {
  holdReason: null,
  statusBeforeHold: null,
  tryInReturnDate: null,
  tryInAnswer: null,
};

export async function hold(
  context: WriteContext,
  order: OrderRecord,
  reason: string,
  dates: Partial<Pick<OrderRecord, 'dueDate' | 'tryInReturnDate'>>,
): Promise<OrderRecord> {
  const held = await saveOrder(context, order, {
    ...positionAfter(order, { kind: 'hold' }),
    ...dates,
    holdReason: reason,
    statusBeforeHold: order.status,
  });
  await addToHistory(context, held, 'held', { note: reason });
  await tellOfOrder(
    context,
    held,
    'on_hold',
    held.tryInReturnDate ? 'is out for a try-in' : 'is on hold',
  );
  return held;
}

export async function resume(
  context: WriteContext,
  order: OrderRecord,
  dueDate = order.dueDate,
): Promise<OrderRecord> {
  const resumed = await saveOrder(context, order, {
    ...positionAfter(order, { kind: 'resume' }),
    ...notHeld,
    dueDate,
  });
  await addToHistory(context, resumed, 'resumed');
  await tellOfOrder(context, resumed, 'stage_changed', 'is under way again');
  return resumed;
}

export async function cancel(
  context: WriteContext,
  order: OrderRecord,
  reason?: string | null,
): Promise<OrderRecord> {
  const position = positionAfter(order, { kind: 'cancel' });
  if (!mayCancel(context.member.role, order.status)) {
    throw refuse.conflict(
      'order_started',
      'The lab has started on this order. Ask them in a comment to cancel it.',
    );
  }
  await leaveStage(context, order, null);
  const cancelled = await saveOrder(context, order, { ...position, ...notHeld });
  await addToHistory(context, cancelled, 'cancelled', { note: reason });
  await tellOfOrder(context, cancelled, 'cancelled', 'was cancelled');
  return cancelled;
}

export async function deliver(context: WriteContext, order: OrderRecord): Promise<OrderRecord> {
  const delivered = await saveOrder(context, order, {
    ...positionAfter(order, { kind: 'deliver' }),
    deliveredAt: context.now,
  });
  await invoiceDelivery(context, delivered);
  await addToHistory(context, delivered, 'delivered');
  await tellOfOrder(context, delivered, 'delivered', 'was delivered');
  return delivered;
}
