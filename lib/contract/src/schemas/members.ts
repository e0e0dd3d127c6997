import { memberRoles } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { id } from '../outputs';

export const memberView = z
  .object({
    id,
    labId: id,
    userId: id.nullable(),
    role: z.enum(memberRoles),
    clientId: id.nullable(),
    displayName: z.string(),
    active: z.boolean(),
  })
  .meta({ id: 'Member' });
