import { hasDeviceStatement } from '@pontiva/domain/rework';
import type { ReadContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import type { Download } from '../../http/download';
import { inThread } from '../../threads/run';
import { clientById } from '../clients/clients';
import { pdfDownload, stationeryOf } from '../documents/stationery';
import { wholeOrder } from '../orders/views';

export async function deviceStatementFile(
  context: ReadContext,
  orderId: string,
): Promise<Download> {
  const { runtime, member, today } = context;
  const order = await wholeOrder(context, orderId);
  if (!hasDeviceStatement(order, member.role))
    throw refuse.conflict(
      'no_device',
      'This order has no finished device to make a statement for.',
    );
  const client = await clientById(context, order.clientId);
  return pdfDownload(
    `device-statement-${order.number}`,
    await inThread(runtime, 'drawDeviceStatement', {
      lab: stationeryOf(context),
      client,
      order,
      today,
    }),
  );
}
