import { entryKinds, entryStatuses } from '@pontiva/domain/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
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

/** A payable that comes back every month, on the day of the month of its first due date. */
export const monthlyPayables = pgTable(
  'monthly_payables',
  {
    id: idColumn(),
    labId: labColumn(),
    counterparty: text().notNull(),
    category: text().notNull(),
    description: text().notNull(),
    amount: moneyColumn().notNull(),
    firstDueDate: dayColumn().notNull(),
    monthsMade: integer().notNull(),
    nextDueDate: dayColumn().notNull(),
    stoppedAt: instantColumn(),
  },
  (monthly) => [
    unique('monthly_payables_in_lab').on(monthly.labId, monthly.id),
    check('monthly_payables_amount', sql`${monthly.amount} > 0`),
  ],
);

/** What someone owes the lab (an invoice), or the lab owes. Never deleted, only voided. */
export const financeEntries = pgTable(
  'finance_entries',
  {
    id: idColumn(),
    labId: labColumn(),
    kind: entryKind().notNull(),
    /** A receivable's invoice number. */
    number: integer(),
    /** With a client, show the client's present name in its place. */
    counterparty: text().notNull(),
    clientId: uuid(),
    orderId: uuid().unique('finance_entries_one_per_order'),
    category: text().notNull(),
    description: text().notNull(),
    amount: moneyColumn().notNull(),
    /** The sum of its standing allocations, and the date of the last of them. */
    paid: moneyColumn().notNull().default('0.00'),
    lastPaidOn: dayColumn(),
    status: text({ enum: entryStatuses })
      .notNull()
      .generatedAlwaysAs(
        sql`case when voided_at is not null then 'void' when paid = 0 then 'open' when paid < amount then 'partial' else 'paid' end`,
      ),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`folded(description || ' ' || category || case when client_id is null then ' ' || counterparty else '' end)`,
      ),
    issueDate: dayColumn().notNull(),
    dueDate: dayColumn().notNull(),
    /** Owed and aged, but not revenue: an imported opening balance, or a refund charged back. */
    opening: boolean().notNull().default(false),
    monthlyId: uuid(),
    /** Which month of its series it is, from 0. */
    monthlyIndex: integer(),
    voidedAt: instantColumn(),
    voidedBy: uuid(),
    voidReason: text(),
    createdBy: uuid(),
    createdAt: instantColumn().notNull(),
  },
  (entry) => [
    unique('finance_entries_in_lab').on(entry.labId, entry.id),
    unique('finance_entries_number').on(entry.labId, entry.number),
    index('finance_entries_unpaid')
      .on(entry.labId, entry.kind, entry.dueDate, entry.id)
      .where(sql`${entry.status} in ('open', 'partial')`),
    index('finance_entries_unpaid_by_client')
      .on(entry.clientId, entry.dueDate)
      .where(sql`${entry.status} in ('open', 'partial')`),
    index('finance_entries_by_issue').on(entry.labId, entry.issueDate, entry.id),
    // Holds all that the revenue figures read.
    index('finance_entries_earning')
      .on(entry.labId, entry.issueDate, entry.orderId, entry.clientId, entry.amount)
      .where(
        sql`${entry.kind} = 'receivable' and ${entry.voidedAt} is null and not ${entry.opening}`,
      ),
    index('finance_entries_by_amount').on(entry.labId, entry.kind, entry.amount, entry.id),
    index('finance_entries_by_due').on(entry.labId, entry.kind, entry.dueDate, entry.id),
    index('finance_entries_by_last_paid').on(entry.labId, entry.lastPaidOn, entry.issueDate),
    index('finance_entries_by_client').on(entry.clientId, entry.issueDate),
    index('finance_entries_search').using('gin', entry.searchText.op('gin_trgm_ops')),
    index('finance_entries_by_hand')
      .on(entry.labId, entry.kind, entry.id)
      .where(sql`${entry.orderId} is null`),
    unique('finance_entries_one_per_month').on(entry.monthlyId, entry.monthlyIndex),
    withinLab('finance_entries_monthly', entry, entry.monthlyId, monthlyPayables),
    withinLab('finance_entries_voider', entry, entry.voidedBy, members),
    withinLab('finance_entries_client', entry, entry.clientId, clients),
    withinLab('finance_entries_order', entry, entry.orderId, orders),
    withinLab('finance_entries_maker', entry, entry.createdBy, members),
    check(
      'finance_entries_paid',
      sql`${entry.amount} > 0 and ${entry.paid} between 0 and ${entry.amount}`,
    ),
    check(
      'finance_entries_void_holds_nothing',
      sql`${entry.voidedAt} is null or ${entry.paid} = 0`,
    ),
    // A client user's scope is their client, so this is what keeps payables from them.
    check(
      'finance_entries_payable_has_no_client',
      sql`${entry.kind} = 'receivable' or ${entry.clientId} is null`,
    ),
  ],
);

export interface EditedField {
  field: string;
  from: string;
  to: string;
}

export const entryEdits = pgTable(
  'entry_edits',
  {
    id: idColumn(),
    labId: labColumn(),
    entryId: uuid().notNull(),
    changes: jsonb().$type<EditedField[]>().notNull(),
    createdBy: uuid(),
    createdAt: instantColumn().notNull(),
  },
  (edit) => [
    index('entry_edits_by_entry').on(edit.entryId),
    withinLab('entry_edits_entry', edit, edit.entryId, financeEntries),
    withinLab('entry_edits_maker', edit, edit.createdBy, members),
  ],
);
