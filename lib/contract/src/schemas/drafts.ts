import { z } from 'zod';
import { optionalNote, reference } from '../inputs';
import { limits } from '../limits';
import { adminsAndClients, staff } from '../operation';
import { money, onlyFor } from '../outputs';
import { lineDraft, orderDraft } from './order-inputs';

/** It has no total: the server prices the lines, so nobody can search for a client's limit. */
export const unfinishedOrder = orderDraft.pick({ clientId: true, tray: true }).extend({
  orderId: reference().optional().meta({ description: 'The order that is being edited.' }),
  patientRef: optionalNote(limits.patientRefLength),
  lines: z.array(lineDraft).max(limits.orderLines),
});

export const draftWarnings = z
  .object({
    overCreditLimit: z.boolean(),
    overBy: onlyFor(adminsAndClients, money.nullable()),
    sameReferenceAs: z.array(z.int()).meta({ description: "Numbers of the client's open orders." }),
    trayHeldBy: onlyFor(staff, z.array(z.int())),
  })
  .meta({ id: 'DraftWarnings' });
