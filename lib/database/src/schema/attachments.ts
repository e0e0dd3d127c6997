import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, withinLab } from '../columns';
import { labColumn } from './labs';
import { orders } from './orders';
import { members } from './people';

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
    fileKey: text().notNull(),
    uploadedBy: uuid(),
    createdAt: instantColumn().notNull(),
  },
  (file) => [
    index('attachments_by_order').on(file.orderId),
    index('attachments_by_scan').on(file.scanId),
    withinLab('attachments_order', file, file.orderId, orders),
    withinLab('attachments_uploader', file, file.uploadedBy, members),
  ],
);
