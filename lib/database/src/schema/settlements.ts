import { settlementKinds, waysToPay } from '@pontiva/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { dayColumn, idColumn, instantColumn, moneyColumn, withinLab } from '../columns';
import { clients } from './clients';
import { entryKind, financeEntries } from './entries';
import { labColumn } from './labs';
import { members } from './people';

export const settlementKind = pgEnum('settlement_kind', settlementKinds);
export const wayToPay = pgEnum('way_to_pay', waysToPay);

/**
 * Whatever settles entries, or gives credit back. Never deleted: a reversed one stays on record
 * and counts in no figure, for any day.
 *
 * - `payment`: cash in on the receivable side, cash out on the payable side.
 * - `refund`: credit given back, so cash the other way.
 * - `credit_note`, `write_off`: lower the revenue of `entryId`. Not cash.
 * - `opening_credit`: imported. Neither revenue nor cash.
 * - `recharge`: covers a refund whose credit was reversed, by moving it to a new invoice. Neither.
 */
export const settlements = pgTable(
  'settlements',
  {
    id: idColumn(),
    labId: labColumn(),
    kind: settlementKind().notNull(),
    side: entryKind().notNull(),
    clientId: uuid(),
    /** With a client, show the client's present name in its place. */
    counterparty: text().notNull(),
    /** The entry that it was made against. Null for one on a client's account. */
    entryId: uuid(),
    amount: moneyColumn().notNull(),
    /** The amount less its standing allocations: credit. Zero for a refund, and once reversed. */
    unapplied: moneyColumn().notNull(),
    date: dayColumn().notNull(),
    method: wayToPay(),
    reference: text(),
    /** Why it was given. For admins only. */
    reason: text(),
    reversedAt: instantColumn(),
    reversedBy: uuid(),
    reversalReason: text(),
    createdBy: uuid(),
    createdAt: instantColumn().notNull(),
  },
  (row) => [
    unique('settlements_in_lab').on(row.labId, row.id),
    index('settlements_by_date').on(row.labId, row.date, row.id),
    index('settlements_by_kind').on(row.labId, row.kind, row.date),
    index('settlements_by_client').on(row.clientId, row.date),
    index('settlements_by_entry').on(row.entryId),
    index('settlements_with_credit')
      .on(row.labId, row.clientId)
      .where(sql`${row.unapplied} > 0`),
    withinLab('settlements_client', row, row.clientId, clients),
    withinLab('settlements_entry', row, row.entryId, financeEntries),
    withinLab('settlements_maker', row, row.createdBy, members),
    withinLab('settlements_reverser', row, row.reversedBy, members),
    check(
      'settlements_amount',
      sql`${row.amount} > 0 and ${row.unapplied} between 0 and ${row.amount}`,
    ),
    check(
      'settlements_credit',
      sql`${row.unapplied} = 0 or (${row.reversedAt} is null and ${row.kind} <> 'refund')`,
    ),
    check(
      'settlements_reversal_says_why',
      sql`(${row.reversedAt} is null) = (${row.reversalReason} is null)`,
    ),
    check(
      'settlements_reduction_has_entry',
      sql`${row.kind} not in ('credit_note', 'write_off') or ${row.entryId} is not null`,
    ),
    check(
      'settlements_payable_side',
      sql`${row.side} = 'receivable' or (${row.clientId} is null and ${row.kind} in ('payment', 'refund'))`,
    ),
  ],
);

/** A part of a settlement that went to an entry, or out again in a refund. */
export const allocations = pgTable(
  'allocations',
  {
    id: idColumn(),
    labId: labColumn(),
    settlementId: uuid().notNull(),
    entryId: uuid(),
    refundId: uuid(),
    amount: moneyColumn().notNull(),
    /** The settlement's own date, or the later day on which its credit was used. */
    date: dayColumn().notNull(),
    /** Set by a reversal or a void. It then no longer stands, for any day. */
    releasedAt: instantColumn(),
    createdBy: uuid(),
    createdAt: instantColumn().notNull(),
  },
  (row) => [
    index('allocations_by_settlement').on(row.settlementId),
    index('allocations_by_entry').on(row.entryId),
    index('allocations_by_refund')
      .on(row.refundId)
      .where(sql`${row.refundId} is not null`),
    withinLab('allocations_settlement', row, row.settlementId, settlements),
    withinLab('allocations_entry', row, row.entryId, financeEntries),
    withinLab('allocations_refund', row, row.refundId, settlements),
    withinLab('allocations_maker', row, row.createdBy, members),
    check('allocations_amount', sql`${row.amount} > 0`),
    check('allocations_one_target', sql`num_nonnulls(${row.entryId}, ${row.refundId}) = 1`),
  ],
);
