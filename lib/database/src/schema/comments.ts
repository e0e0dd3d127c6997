import { commentTopics } from '@pontiva/domain/vocabulary';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, withinLab } from '../columns';
import { labColumn } from './labs';
import { orders } from './orders';
import { members } from './people';

export const orderComments = pgTable(
  'order_comments',
  {
    id: idColumn(),
    labId: labColumn(),
    orderId: uuid().notNull(),
    authorId: uuid().notNull(),
    text: text().notNull(),
    /** For staff only, with its photos. */
    internal: boolean().notNull(),
    /** Set when it answers a try-in, or asks for or declines a remake. */
    topic: text({ enum: commentTopics }),
    /** What the sending device called it while it waited there. */
    draftId: text(),
    createdAt: instantColumn().notNull(),
  },
  (comment) => [
    unique('order_comments_in_lab').on(comment.labId, comment.id),
    index('order_comments_by_order').on(comment.orderId, comment.id),
    withinLab('order_comments_order', comment, comment.orderId, orders),
    withinLab('order_comments_author', comment, comment.authorId, members),
  ],
);
