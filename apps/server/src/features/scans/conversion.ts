import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/scans';
import { attachments } from '@pontiva/database/schema/attachments';
import { incomingScans } from '@pontiva/database/schema/scans';
import { eq } from 'drizzle-orm';
import type { LabWriteContext } from '../../core/context';
import type { ClientRecord } from '../clients/clients';
import { noWorkYet, receiveOrder } from '../orders/intake';
import { workOut } from '../orders/lines';

export type Confirmation = BodyOf<typeof api.confirmScan>;

// An order must have a reference, and a file's name, which often is the patient's, must not be it.
const withoutReference = 'No reference';

export async function putOnOrder(
  { db }: LabWriteContext,
  scanId: string,
  orderId: string,
): Promise<void> {
  await db
    .update(incomingScans)
    .set({ state: 'converted', orderId })
    .where(eq(incomingScans.id, scanId));
  await db.update(attachments).set({ orderId }).where(eq(attachments.scanId, scanId));
}

export async function convertToOrder(
  context: LabWriteContext,
  scan: { id: string; patientRef: string },
  client: ClientRecord,
  { lines = [], patientRef = scan.patientRef || withoutReference, ...details }: Confirmation = {},
): Promise<void> {
  const drafts = lines.map((line) => ({ ...line, id: undefined }));
  const work = drafts.length > 0 ? await workOut(context, client, drafts) : noWorkYet;
  const order = await receiveOrder(
    context,
    { ...details, patientRef, clientId: client.id, source: 'scanner' },
    work,
  );
  await putOnOrder(context, scan.id, order.id);
}
