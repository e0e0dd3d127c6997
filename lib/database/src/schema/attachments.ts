import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, withinLab } from '../columns';
import { orderComments } from './comments';
import { labColumn } from './labs';
import { orders } from './orders';
import { members } from './people';
import { incomingScans } from './scans';

/** A stored file of an order, of one of its comments, or of a scan. */
export const attachments = pgTable(
  'attachments',
  {
    id: idColumn(),
    labId: labColumn(),
    orderId: uuid(),
    commentId: uuid(),
    scanId: uuid(),
    name: text().notNull(),
    mime: text().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    /** Rows may share one, and then share its copies too. */
    fileKey: text().notNull(),
    photo: boolean().notNull().default(false),
    /** A photo's copies, made when it is first looked at. */
    thumbnailKey: text(),
    viewingKey: text(),
    fromClinic: boolean().notNull().default(false),
    uploadedBy: uuid(),
    createdAt: instantColumn().notNull(),
  },
  (file) => [
    index('attachments_by_order').on(file.orderId),
    index('attachments_by_scan').on(file.scanId),
    index('attachments_by_key').on(file.fileKey),
    withinLab('attachments_comment', file, file.commentId, orderComments),
    withinLab('attachments_order', file, file.orderId, orders),
    withinLab('attachments_scan', file, file.scanId, incomingScans),
    withinLab('attachments_uploader', file, file.uploadedBy, members),
  ],
);
