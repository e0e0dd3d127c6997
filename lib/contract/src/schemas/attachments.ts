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
    createdAt: instant,
  })
  .meta({ id: 'Attachment' });
