import { entryKinds, entryStatuses } from '@pontiva/domain/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { dayColumn, idColumn, instantColumn, moneyColumn, withinLab } from '../columns';
import { clients } from './clients';
import { labColumn } from './labs';
import { orders } from './orders';
import { members } from './people';

export const entryKind = pgEnum('entry_kind', entryKinds);

export const financeEntries = pgTable(
  'finance_entries',
  {
    id: idColumn(),
    labId: labColumn(),
    kind: entryKind().notNull(),
    /** A receivable's invoice number. */
    number: integer(),
    counterparty: text().notNull(),
    clientId: uuid(),
    orderId: uuid().unique('finance_entries_one_per_order'),
    category: text().notNull(),
    description: text().notNull(),
    amount: moneyColumn().notNull(),
    paid: moneyColumn().notNull().default('0.00'),
    status: text({ enum: entryStatuses })
      .notNull()
      .generatedAlwaysAs(
        sql`case when voided_at is not null then 'void' when paid = 0 then 'open' when paid < amount then 'partial' else 'paid' end`,
      ),
    issueDate: dayColumn().notNull(),
    dueDate: dayColumn().notNull(),
    /** An imported opening balance: owed and aged, but not revenue. */
    opening: boolean().notNull().default(false),
    voidedAt: instantColumn(),
    createdBy: uuid(),
    createdAt: instantColumn().notNull(),
  },
  (entry) => [
    unique('finance_entries_in_lab').on(entry.labId, entry.id),
    unique('finance_entries_number').on(entry.labId, entry.number),
    index('finance_entries_unpaid')
      .on(entry.labId, entry.kind, entry.dueDate, entry.id)
      .where(sql`${entry.status} in ('open', 'partial')`),
    index('finance_entries_by_issue').on(entry.labId, entry.kind, entry.issueDate, entry.id),
    index('finance_entries_by_client').on(entry.clientId, entry.issueDate),
    withinLab('finance_entries_client', entry, entry.clientId, clients),
    withinLab('finance_entries_order', entry, entry.orderId, orders),
    withinLab('finance_entries_maker', entry, entry.createdBy, members),
    check(
      'finance_entries_paid',
      sql`${entry.amount} > 0 and ${entry.paid} between 0 and ${entry.amount}`,
    ),
  ],
);
