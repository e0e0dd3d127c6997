import { memberRoles } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { id, instant } from '../outputs';

export const inviteView = z
  .object({
    id,
    code: z.string(),
    link: z.string(),
    labId: id,
    role: z.enum(memberRoles),
    clientId: id.nullable(),
    clinicName: z.string().nullable(),
    email: z.string().nullable(),
    expiresAt: instant,
    expired: z.boolean(),
    usedBy: id.nullable(),
  })
  .meta({ id: 'Invite' });

export const inviteOfferView = z
  .object({
    labName: z.string(),
    role: z.enum(memberRoles),
    clinicName: z.string().nullable(),
    email: z.string().nullable(),
  })
  .meta({ id: 'InviteOffer' });
