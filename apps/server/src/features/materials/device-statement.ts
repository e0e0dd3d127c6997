import type { Day } from '@pontiva/domain/calendar';
import { hasDeviceStatement } from '@pontiva/domain/rework';
import type { ReadContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import type { Download } from '../../http/download';
import { clientById } from '../clients/clients';
import {
  pdfDownload,
  stationeryOf,
  type Addressee,
  type Stationery,
} from '../documents/stationery';
import { wholeOrder, type OrderView } from '../orders/views';

export interface DeviceToDraw {
  lab: Stationery;
  client: Addressee;
  order: OrderView;
  today: Day;
}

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
    await runtime.threads.run('drawDeviceStatement', {
      lab: stationeryOf(context),
      client,
      order,
      today,
    }),
  );
}
