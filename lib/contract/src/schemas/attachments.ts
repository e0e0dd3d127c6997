import { z } from 'zod';
import { id, instant } from '../outputs';

export const attachmentView = z
  .object({
    id,
    orderId: id.nullable(),
    scanId: id.nullable(),
    name: z.string(),
    mime: z.string(),
    sizeBytes: z.int(),
    url: z.string(),
    photo: z.boolean().meta({ description: 'Its url also takes `copy`.' }),
    fromClinic: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: 'Attachment' });

export const photoCopies = ['thumbnail', 'viewing'] as const;
export type PhotoCopy = (typeof photoCopies)[number];
