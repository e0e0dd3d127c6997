import type { BodyOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/scans';
import { incomingScans } from '@pontiva/database/schema/scans';
import type { LabWriteContext, WriteContext } from '../../core/context';
import { removeFiles, type ReceivedFile } from '../../core/received-files';
import { found, refuse } from '../../core/refusal';
import { digestOf } from '../../core/secrets';
import type { ClientRecord } from '../clients/clients';
import { storeAttachment } from '../files/attachments';
import { tell } from '../notifications/tell';
import { orderingClient } from '../orders/intake';
import { clientOfClinicId, rememberClinicId } from './clinic-ids';
import { convertToOrder } from './conversion';
import { announceScans } from './news';
import { scanByExternalId, scanById } from './scan-views';

type ScanDraft = BodyOf<typeof api.sendScan>;
type ScanReceipt = ResultOf<typeof api.sendScan>;

/** The same for the same bytes, whatever the files' names and order, and zipped or not. */
const contentId = (files: ReceivedFile[]): string =>
  `content:${digestOf(
    files
      .map((file) => file.sha256)
      .sort()
      .join(),
  )}`;

async function senderOf(
  context: LabWriteContext,
  { scannerClinicId, clientId }: ScanDraft,
): Promise<ClientRecord | undefined> {
  const known = scannerClinicId ? await clientOfClinicId(context, scannerClinicId) : undefined;
  if (!clientId) return known;
  const picked = await orderingClient(context, clientId);
  if (known && known.id !== picked.id)
    throw refuse.conflict(
      'clinic_id_taken',
      'This clinic ID belongs to another client. Unlink it first.',
      'scannerClinicId',
    );
  return picked;
}

/** Every scan comes in here: polled, dropped by an admin, or posted by a program. */
export async function takeScanIn(
  context: LabWriteContext,
  draft: ScanDraft,
  files: ReceivedFile[],
  receivedAt = context.now,
): Promise<ScanReceipt> {
  const { db, lab, runtime } = context;
  const { scannerClinicId } = draft;
  const externalId = draft.externalId ?? contentId(files);
  const client = await senderOf(context, draft);

  const earlier = await scanByExternalId(context, externalId);
  if (earlier) {
    await removeFiles(runtime.files, files);
    return { ...earlier, repeated: true };
  }

  const row = {
    labId: lab.id,
    externalId,
    scannerClinicId,
    patientRef: draft.patientRef ?? '',
    receivedAt,
  };
  const scan = found(await db.insert(incomingScans).values(row).returning(), 'scan');
  for (const file of files) await storeAttachment(context, file, { scanId: scan.id });
  if (scannerClinicId && draft.clientId)
    await rememberClinicId(context, scannerClinicId, draft.clientId);

  if (client && !client.archived) await convertToOrder(context, scan, client);
  else
    await tell(context, {
      type: 'scan_received',
      text: 'A scan is waiting in the Scan inbox.',
      orderId: null,
      to: { admins: true },
    });
  announceScans(context);
  return { ...(await scanById(context, scan.id)), repeated: false };
}

export async function takePostedScan(
  context: WriteContext,
  draft: ScanDraft,
  files: ReceivedFile[],
): Promise<ScanReceipt> {
  if (context.loginId) return takeScanIn(context, draft, files);
  if (draft.clientId)
    throw refuse.notAllowed('An intake key cannot pick the client. Send a scannerClinicId.');

  // A program's scan is no member's own action, and its key reads nothing that the lab holds.
  const receipt = await takeScanIn({ ...context, member: null }, draft, files);
  const asSent = {
    patientRef: draft.patientRef ?? '',
    scannerClinicId: draft.scannerClinicId ?? null,
    files: [],
  };
  return { ...receipt, clientName: null, ...(receipt.repeated && asSent) };
}
