import { orderStatuses } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { id, instant } from '../outputs';

export const materialLot = z
  .object({ material: z.string(), lot: z.string() })
  .meta({ id: 'MaterialLot' });

export const usedMaterial = z.object({ id, ...materialLot.shape }).meta({ id: 'UsedMaterial' });

export const lotUse = z
  .object({
    ...usedMaterial.shape,
    orderId: id,
    number: z.int(),
    status: z.enum(orderStatuses),
    clientName: z.string(),
    patientRef: z.string(),
    dentist: z.string().nullable(),
    deliveredAt: instant.nullable(),
  })
  .meta({ id: 'LotUse' });
