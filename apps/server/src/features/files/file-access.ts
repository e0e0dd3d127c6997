import { statement } from '@pontiva/database/connection';
import { attachments } from '@pontiva/database/schema/attachments';
import { orderComments } from '@pontiva/database/schema/comments';
import { orders } from '@pontiva/database/schema/orders';
import { eq, sql } from 'drizzle-orm';
import type { ReadContext } from '../../core/context';
import { found } from '../../core/refusal';
import { idInScope, scopePlaceholders } from '../../core/scope';

export type FileRecord = typeof attachments.$inferSelect;

const selectFile = statement('file_and_owner', (db) =>
  db
    .select({ file: attachments, clientId: orders.clientId, internal: orderComments.internal })
    .from(attachments)
    .leftJoin(orders, eq(orders.id, attachments.orderId))
    .leftJoin(orderComments, eq(orderComments.id, attachments.commentId))
    .where(idInScope(attachments, scopePlaceholders, sql.placeholder('id'))),
);

/** A file is read by whoever may read its order and its comment; a waiting scan's, by admins. */
export async function readableFile(
  { db, scope, member }: ReadContext,
  id: string,
): Promise<FileRecord> {
  const rows = await selectFile(db).execute({ ...scope, id });
  const readable = rows.filter(({ clientId, internal }) => {
    if (clientId === null) return member.role === 'admin';
    return member.role !== 'client' || (clientId === member.clientId && !internal);
  });
  return found(readable, 'file').file;
}
