import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/rework';
import { plainTryInReason } from '@pontiva/domain/rework';
import type { WriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { storeComment } from '../comments/comments';
import { addToHistory, obstructedBy, saveOrder, type OrderRecord } from '../orders/changes';
import { hold } from '../orders/statuses';

export async function sendToClinic(
  context: WriteContext,
  order: OrderRecord,
  { returnDate, dueDate, note }: BodyOf<typeof api.sendForTryIn>,
): Promise<OrderRecord> {
  if (order.units === 0) throw obstructedBy('order_needs_details');
  if (returnDate < context.today) throw refuse.field('returnDate', 'Choose today or a later date.');
  return hold(context, order, note ?? plainTryInReason, { dueDate, tryInReturnDate: returnDate });
}

export async function takeAnswer(
  context: WriteContext,
  order: OrderRecord,
  { answer, note }: BodyOf<typeof api.answerTryIn>,
): Promise<OrderRecord> {
  if (!order.tryInReturnDate)
    throw refuse.conflict('no_try_in', 'This order is not out for a try-in.');
  const answered = await saveOrder(context, order, { tryInAnswer: answer });
  await addToHistory(context, answered, 'try_in_answered', {
    note: answer === 'approved' ? 'Approved' : 'Needs changes',
  });
  const fromClinic = context.member.role === 'client';
  await storeComment(context, order.id, {
    text: note ?? (fromClinic ? 'Please finish the work.' : 'Recorded for the clinic.'),
    internal: false,
    topic: `try_in_${answer}`,
  });
  return answered;
}
