import { notificationTypes } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { admins, staff } from '../operation';
import { id, instant, onlyFor } from '../outputs';

const type = z.enum(notificationTypes);
const channels = z.object({ push: z.boolean(), mail: z.boolean() });

export const notificationView = z
  .object({
    id,
    memberId: id,
    orderId: id.nullable(),
    entryId: id.nullable(),
    type,
    text: z.string(),
    clientName: onlyFor(staff, z.string().nullable()),
    read: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: 'MemberNotification' });

export const hearingChanges = z.object({
  everyMove: z.boolean().optional(),
  kinds: z.array(channels.partial().extend({ type })).max(notificationTypes.length).optional(),
});

export const hearingView = z
  .object({
    available: channels.meta({ description: 'The channels that this server has.' }),
    everyMove: onlyFor(
      admins,
      z.boolean().meta({ description: "Also hears of stage changes of other people's orders." }),
    ),
    kinds: z.array(channels.extend({ type })),
  })
  .meta({ id: 'Hearing' });
