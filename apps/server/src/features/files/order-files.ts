import { attachments } from '@pontiva/database/schema/attachments';
import { mayRemoveFile } from '@pontiva/domain/file-removal';
import { eq } from 'drizzle-orm';
import type { WriteContext } from '../../core/context';
import type { ReceivedFile } from '../../core/received-files';
import { refuse } from '../../core/refusal';
import { announceAround, orderById } from '../orders/changes';
import type { AttachmentView } from './attachment-views';
import { storeAttachment } from './attachments';
import { eraseAfterCommit } from './erasing';
import { readableFile } from './file-access';

export async function addFileToOrder(
  context: WriteContext,
  orderId: string,
  file: ReceivedFile,
): Promise<AttachmentView> {
  announceAround(context, await orderById(context, orderId));
  return storeAttachment(context, file, { orderId });
}

export async function takeFileOffOrder(context: WriteContext, id: string): Promise<void> {
  const { db, member } = context;
  const file = await readableFile(context, id);
  const order = file.orderId && !file.commentId ? await orderById(context, file.orderId) : null;
  if (!order || !mayRemoveFile(member.role, file, order.status))
    throw refuse.notAllowed('You are not allowed to remove this file.');

  await db.delete(attachments).where(eq(attachments.id, id));
  announceAround(context, order);
  if ((await db.$count(attachments, eq(attachments.fileKey, file.fileKey))) > 0) return;
  await eraseAfterCommit(db, [file.fileKey, file.thumbnailKey, file.viewingKey]);
}
