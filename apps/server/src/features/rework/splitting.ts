import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/rework';
import { awaitsCharge, positionOfSplit } from '@pontiva/domain/rework';
import type { WriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { clientById } from '../clients/clients';
import { copyMaterials } from '../materials/recording';
import { addToHistory, saveOrder, type OrderRecord } from '../orders/changes';
import { receiveOrder } from '../orders/intake';
import { linesOf, replaceLines, workOut, type Work } from '../orders/lines';
import { enterStage } from '../orders/moves';
import { chosenLines, linkedTo } from './linking';

async function reduceTo(context: WriteContext, order: OrderRecord, work: Work): Promise<void> {
  await replaceLines(context, order, work.lines);
  await saveOrder(context, order, work.derived);
}

/** Gives the new order. It is never on hold, and needs a tray of its own. */
export async function split(
  context: WriteContext,
  order: OrderRecord,
  { lineIds, dueDate = order.dueDate }: BodyOf<typeof api.splitOrder>,
): Promise<OrderRecord> {
  // The charge would miss the lines that had left, and they would be invoiced in full.
  if (awaitsCharge(order))
    throw refuse.conflict(
      'remake_needs_charge',
      "An admin must set this remake's charge before it can be split.",
    );
  const lines = await linesOf(context, order);
  const leaving = chosenLines(lines, lineIds);
  const staying = lines.filter((line) => !leaving.includes(line));
  if (staying.length === 0) throw refuse.field('lineIds', 'Leave at least one line on this order.');

  const client = await clientById(context, order.clientId);
  await reduceTo(context, order, await workOut(context, client, staying, order.stageId));

  const work = await workOut(context, client, leaving);
  const position = positionOfSplit(order, work.derived.route);
  const readyAt = position.status === 'ready' ? (order.readyAt ?? context.now) : null;
  const { rush, assigneeId, appointmentDate } = order;
  const part = await receiveOrder(
    context,
    {
      ...linkedTo(order, 'split'),
      ...position,
      firstReceivedAt: order.firstReceivedAt ?? order.createdAt,
      readyAt,
      dueDate,
      rush,
      assigneeId,
      appointmentDate,
    },
    work,
    `was split from order #${order.number}`,
  );
  if (part.stageId) await enterStage(context, { ...part, stageId: null }, part.stageId);
  await copyMaterials(context, order, part);
  await addToHistory(context, order, 'split', { note: `#${part.number}` });
  return part;
}
