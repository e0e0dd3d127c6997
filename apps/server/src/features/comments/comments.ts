import type { listComments } from '@pontiva/contract/operations/comments';
import type { QueryOf } from '@pontiva/contract/operation';
import type { commentDraft, commentView } from '@pontiva/contract/schemas/comments';
import { orderComments } from '@pontiva/database/schema/comments';
import { members } from '@pontiva/database/schema/people';
import type { CommentTopic } from '@pontiva/domain/vocabulary';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ReadContext, WriteContext } from '../../core/context';
import { byId, keyset, type Page } from '../../core/paging';
import type { ReceivedFile } from '../../core/received-files';
import { found, refuse } from '../../core/refusal';
import { roomOf } from '../../realtime/rooms';
import { attachmentsWhere, type AttachmentView } from '../files/attachment-views';
import { storeAttachment } from '../files/attachments';
import { admitAsPhoto } from '../files/photos';
import { tell } from '../notifications/tell';
import { orderById } from '../orders/changes';

type CommentView = z.input<typeof commentView>;
type CommentDraft = z.output<typeof commentDraft> & { topic?: CommentTopic };

const topicNews: Record<CommentTopic, string> = {
  try_in_approved: 'The clinic approved the try-in of',
  try_in_needs_changes: 'The clinic asks for changes after the try-in of',
  remake_request: 'The clinic asks for a remake of',
  remake_declined: 'The lab answered the request for a remake of',
};

const newsOf = ({ topic, internal }: CommentDraft): string =>
  topic ? topicNews[topic] : `New ${internal ? 'internal note' : 'comment'} on`;

function withPhotoUrls(comment: Omit<CommentView, 'photoUrls'>): CommentView {
  return { ...comment, photoUrls: comment.photos.map((photo) => photo.url) };
}

export async function commentsPage(
  context: ReadContext,
  orderId: string,
  query: QueryOf<typeof listComments>,
): Promise<Page<CommentView>> {
  await orderById(context, orderId);
  const page = keyset(query, [byId(orderComments.id)], query.newestFirst ? 'desc' : 'asc');
  const rows = await context.db
    .select({
      ...getTableColumns(orderComments),
      authorName: members.displayName,
      fromClinic: sql<boolean>`${members.role} = 'client'`,
      photos: attachmentsWhere(
        sql`file.order_id = ${orderId} and file.comment_id = ${orderComments.id}`,
      ),
    })
    .from(orderComments)
    .innerJoin(members, eq(members.id, orderComments.authorId))
    .where(
      and(
        eq(orderComments.orderId, orderId),
        context.member.role === 'client' ? eq(orderComments.internal, false) : undefined,
        page.afterCursor,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.rowsToFetch);
  return page.toPage(rows.map(withPhotoUrls));
}

/** The checks that need no order, and may be slow. */
export async function vetComment(
  { member, runtime }: ReadContext,
  draft: CommentDraft,
  files: ReceivedFile[],
): Promise<void> {
  if (draft.internal && member.role === 'client')
    throw refuse.notAllowed("Only the lab's staff can write an internal note.");
  if (draft.text === '' && files.length === 0)
    throw refuse.field('text', 'Write a comment or add a photo.');
  for (const file of files) {
    if (!(await admitAsPhoto(runtime, file)))
      throw refuse.field(
        'photos',
        `${file.name} is not a photo. Attach it to the order as a file.`,
      );
  }
}

export async function storeComment(
  context: WriteContext,
  orderId: string,
  draft: CommentDraft,
  files: ReceivedFile[] = [],
): Promise<CommentView> {
  const { db, lab, member, now, announce } = context;
  const order = await orderById(context, orderId);
  const comment = found(
    await db
      .insert(orderComments)
      .values({ ...draft, labId: lab.id, orderId, authorId: member.id, createdAt: now })
      .returning(),
    'comment',
  );
  const photos: AttachmentView[] = [];
  for (const file of files)
    photos.push(await storeAttachment(context, file, { orderId, commentId: comment.id }));
  const shown = withPhotoUrls({
    ...comment,
    authorName: member.displayName,
    fromClinic: member.role === 'client',
    photos,
  });

  const { id, authorId, text, photoUrls } = shown;
  const clientId = draft.internal ? null : order.clientId;
  const rooms = [roomOf.staff(lab.id), ...(clientId ? [roomOf.client(clientId)] : [])];
  announce(rooms, 'comment:new', {
    id,
    orderId,
    authorId,
    text,
    photoUrls,
    createdAt: now.toISOString(),
  });
  await tell(context, {
    type: 'comment',
    orderId,
    text: `${newsOf(draft)} order #${order.number}.`,
    to: { admins: true, assigneeId: order.assigneeId, clientId },
  });
  return shown;
}
