import {
  bigint,
  bigserial,
  customType,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The first answer to a request that carried an Idempotency-Key. */
export const rememberedReplies = pgTable(
  'remembered_replies',
  {
    memberId: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    /** Encrypted, since an answer can hold a secret that is otherwise stored only as a hash. */
    sealedBody: bytes().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (reply) => [primaryKey({ columns: [reply.memberId, reply.key] })],
);

/** Its columns, and their order, are set by rate-limiter-flexible. */
export const attemptCounts = pgTable('attempt_counts', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** Socket.IO's PostgreSQL adapter passes events over 8 kB through this table. */
export const socketPayloads = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
