import { memberRoles } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { id, instant } from '../outputs';

export const deviceView = z
  .object({ id, name: z.string(), current: z.boolean(), signedInAt: instant, lastUsedAt: instant })
  .meta({ id: 'SignedInDevice' });

export const ownLabView = z
  .object({
    id,
    name: z.string(),
    role: z.enum(memberRoles),
    onlyAdmin: z.boolean(),
    closedAt: instant.nullable(),
  })
  .meta({ id: 'OwnLab' });
