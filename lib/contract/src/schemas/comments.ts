import { commentTopics } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { textUpTo } from '../inputs';
import { id, instant } from '../outputs';
import { attachmentView } from './attachments';

export const commentDraft = z.object({
  // A browser sends each line break of a multipart field as two characters.
  text: z
    .string('Enter text.')
    .overwrite((text) => text.replaceAll('\r\n', '\n'))
    .pipe(textUpTo(2000))
    .default(''),
  internal: z.union([z.boolean(), z.stringbool()], 'Send true or false.').default(false),
  draftId: textUpTo(100).optional().meta({
    description: 'Given back with the comment, so that a device knows the one that it queued.',
  }),
});

export const commentView = z
  .object({
    id,
    orderId: id,
    authorId: id,
    authorName: z.string(),
    fromClinic: z.boolean(),
    text: z.string(),
    internal: z.boolean(),
    topic: z.enum(commentTopics).nullable(),
    draftId: z.string().nullable(),
    photoUrls: z.array(z.string()),
    photos: z.array(attachmentView),
    createdAt: instant,
  })
  .meta({ id: 'OrderComment' });
