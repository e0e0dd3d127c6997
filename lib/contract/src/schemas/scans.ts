import { scanStates } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { optionalNote, reference } from '../inputs';
import { limits, pastLimit } from '../limits';
import { id, instant } from '../outputs';
import { attachmentView } from './attachments';
import { lineDraft, orderDraft } from './order-inputs';

export const longestScannerId = 200;

export const scanDraft = z.object({
  externalId: optionalNote(longestScannerId).meta({
    description: 'Unique within the lab. Without it, the scan is identified by its content.',
  }),
  scannerClinicId: optionalNote(longestScannerId),
  patientRef: optionalNote(limits.patientRefLength),
  clientId: reference('Choose a client.')
    .optional()
    .meta({ description: 'Only a signed-in admin may pick the client.' }),
});

export const scanConfirmation = z.object({
  ...orderDraft.pick({ patientRef: true, dueDate: true, notes: true }).partial().shape,
  lines: z.array(lineDraft).max(limits.orderLines, pastLimit.orderLines).optional(),
});

export const scanView = z
  .object({
    id,
    labId: id,
    externalId: z.string(),
    scannerClinicId: z.string().nullable(),
    patientRef: z.string(),
    receivedAt: instant,
    state: z.enum(scanStates),
    clientId: id.nullable(),
    clientName: z.string().nullable(),
    orderId: id.nullable(),
    orderNumber: z.int().nullable(),
    needsDetails: z.boolean().meta({ description: 'Its order is open and has no lines yet.' }),
    fileIds: z.array(id),
    files: z.array(attachmentView),
  })
  .meta({ id: 'IncomingScan' });

export const scanReceipt = z
  .object({
    ...scanView.shape,
    repeated: z
      .boolean()
      .meta({ description: 'The lab had this scan already, so nothing was stored.' }),
  })
  .meta({ id: 'ScanReceipt' });
