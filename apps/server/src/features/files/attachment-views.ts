import type { attachmentView } from '@pontiva/contract/schemas/attachments';
import { sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';

export type AttachmentView = z.input<typeof attachmentView>;

/** A subquery for the files that meet `condition`, in which they are called `file`. */
export function attachmentsWhere(condition: SQL): SQL<AttachmentView[]> {
  return sql`(select coalesce(json_agg(json_build_object(
      'id', file.id, 'orderId', file.order_id, 'scanId', file.scan_id, 'name', file.name, 'mime', file.mime,
      'sizeBytes', file.size_bytes, 'url', '/api/files/' || file.id, 'photo', file.photo, 'fromClinic', file.from_clinic,
      'createdAt', file.created_at
    ) order by file.id), '[]') from attachments file where ${condition})`;
}
