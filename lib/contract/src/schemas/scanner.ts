import { z } from 'zod';
import { id, instant } from '../outputs';

export const scannerLinkView = z
  .object({
    available: z.boolean().meta({ description: 'False on a server with no scanner source.' }),
    account: z
      .object({
        checking: z.boolean(),
        lastGoodPollAt: instant.nullable(),
        lastError: z.string().nullable(),
        lastErrorAt: instant.nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'ScannerLink' });

export const intakeKeyView = z
  .object({ id, name: z.string(), createdAt: instant })
  .meta({ id: 'IntakeKey' });

export const scannerClinicView = z
  .object({ id, scannerClinicId: z.string(), clientId: id, clientName: z.string() })
  .meta({ id: 'ScannerClinic' });
