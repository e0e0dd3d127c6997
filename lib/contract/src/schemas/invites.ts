import { memberRoles } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { id, instant } from '../outputs';

export const inviteView = z
  .object({
    id,
    code: z.string(),
    labId: id,
    role: z.enum(memberRoles),
    clientId: id.nullable(),
    email: z.string().nullable(),
    expiresAt: instant,
    usedBy: id.nullable(),
  })
  .meta({ id: 'Invite' });
