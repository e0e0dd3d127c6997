import { attachments } from '@pontiva/database/schema/attachments';
import { mayRemoveFile } from '@pontiva/domain/file-removal';
import { eq } from 'drizzle-orm';
import type { WriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { queueJob, type Job } from '../../jobs/job';
import type { ReceivedFile } from '../../middlewares/uploads';
import { roomOf } from '../../realtime/rooms';
import { orderById, type OrderRecord } from '../orders/changes';
import type { AttachmentView } from './attachment-views';
import { storeAttachment } from './attachments';
import { readableFile } from './file-access';

export const eraseBytes: Job<{ keys: string[] }> = {
  name: 'erase_bytes',
  async run({ files }, { keys }) {
    await Promise.all(keys.map(files.remove));
  },
};

function announceFiles({ announce }: WriteContext, order: OrderRecord): void {
  announce([roomOf.staff(order.labId), roomOf.client(order.clientId)], 'records:changed', {
    paths: [`/orders/${order.id}`],
  });
}

export async function addFileToOrder(
  context: WriteContext,
  orderId: string,
  file: ReceivedFile,
): Promise<AttachmentView> {
  announceFiles(context, await orderById(context, orderId));
  return storeAttachment(context, file, { orderId });
}

export async function takeFileOffOrder(context: WriteContext, id: string): Promise<void> {
  const { db, member } = context;
  const file = await readableFile(context, id);
  const order = file.orderId && !file.commentId ? await orderById(context, file.orderId) : null;
  if (!order || !mayRemoveFile(member.role, file, order.status))
    throw refuse.notAllowed('You are not allowed to remove this file.');

  await db.delete(attachments).where(eq(attachments.id, id));
  announceFiles(context, order);
  if ((await db.$count(attachments, eq(attachments.fileKey, file.fileKey))) > 0) return;
  const keys = [file.fileKey, file.thumbnailKey, file.viewingKey].filter((key) => key !== null);
  await queueJob(db, eraseBytes, { keys });
}
