import { incomingScans } from '@pontiva/database/schema/scans';
import { eq } from 'drizzle-orm';
import type { WriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import {
  announceOrder,
  ensureNotFinal,
  orderById,
  tellOfOrder,
  type OrderRecord,
} from '../orders/changes';
import { orderingClient } from '../orders/intake';
import { cancel } from '../orders/statuses';
import { rememberClinicId } from './clinic-ids';
import { convertToOrder, putOnOrder, type Confirmation } from './conversion';
import { announceScans } from './news';
import { scanById, type ScanView } from './scan-views';

const stateObstacles: Record<ScanView['state'], string> = {
  pending: 'This scan is already waiting in the inbox.',
  converted: 'This scan is already on an order.',
  discarded: 'This scan was discarded. Restore it first.',
};

/** A handler that acts on a scan in one of these states, and answers with the scan that results. */
export function onScan<Body>(
  states: ScanView['state'][],
  act: (context: WriteContext, scan: ScanView, body: Body) => Promise<void>,
): (context: WriteContext, input: { params: { id: string }; body: Body }) => Promise<ScanView> {
  return async (context, { params, body }) => {
    const scan = await scanById(context, params.id);
    if (!states.includes(scan.state))
      throw refuse.conflict(`scan_${scan.state}`, stateObstacles[scan.state]);
    await act(context, scan, body);
    announceScans(context);
    return scanById(context, scan.id);
  };
}

export async function changeScan(
  { db }: WriteContext,
  { id }: ScanView,
  changes: Partial<typeof incomingScans.$inferInsert>,
): Promise<void> {
  await db.update(incomingScans).set(changes).where(eq(incomingScans.id, id));
}

function matchedClientId({ clientId }: ScanView): string {
  if (!clientId) throw refuse.conflict('scan_unmatched', 'Match this scan to a client first.');
  return clientId;
}

export async function matchToClient(
  context: WriteContext,
  scan: ScanView,
  { clientId }: { clientId: string },
): Promise<void> {
  await orderingClient(context, clientId);
  if (scan.scannerClinicId) await rememberClinicId(context, scan.scannerClinicId, clientId);
  else await changeScan(context, scan, { pickedClientId: clientId });
}

export async function confirmAsOrder(
  context: WriteContext,
  scan: ScanView,
  details: Confirmation,
): Promise<void> {
  await convertToOrder(
    context,
    scan,
    await orderingClient(context, matchedClientId(scan)),
    details,
  );
}

/** An order that held nothing but the scan that left it has no purpose any more. */
async function leaveOrder(
  context: WriteContext,
  orderId: string,
  successor: OrderRecord,
): Promise<void> {
  const order = await orderById(context, orderId);
  const scansLeft = await context.db.$count(incomingScans, eq(incomingScans.orderId, orderId));
  if (scansLeft > 0) announceOrder(context, order, 'changed');
  else await cancel(context, order, `Its scan belongs to order #${successor.number}.`);
}

export async function attachToOpenOrder(
  context: WriteContext,
  scan: ScanView,
  { orderId }: { orderId: string },
): Promise<void> {
  const order = await orderById(context, orderId);
  if (scan.orderId && (!scan.needsDetails || scan.orderId === orderId))
    throw refuse.conflict('scan_converted', stateObstacles.converted);
  if (order.clientId !== matchedClientId(scan))
    throw refuse.field('orderId', "Choose an order of the scan's own client.");
  ensureNotFinal(order, 'orderId');

  await putOnOrder(context, scan.id, orderId);
  if (scan.orderId) await leaveOrder(context, scan.orderId, order);
  await tellOfOrder(context, order, 'scan_received', 'has a new scan');
  announceOrder(context, order, 'changed');
}
