import { memberRoles } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { requiredText } from '../inputs';
import { admins } from '../operation';
import { id, onlyFor } from '../outputs';

export const personName = requiredText(80, 'Enter your name.');
export const roleChoice = z.enum(memberRoles, 'Choose a role.');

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

export const listedMemberView = z
  .object({
    ...memberView.shape,
    clinicName: z.string().nullable(),
    email: onlyFor(admins, z.string().nullable()),
    awaitingDeletion: onlyFor(admins, z.boolean()),
  })
  .meta({ id: 'ListedMember' });
