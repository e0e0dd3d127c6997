// The one definition of each money figure, as a subquery to select from, join and group.
// Drizzle names a subquery's computed columns without their table, hence the prefixed aliases.
import { clients } from '@pontiva/database/schema/clients';
import { financeEntries } from '@pontiva/database/schema/entries';
import { allocations, settlements } from '@pontiva/database/schema/settlements';
import type { Day } from '@pontiva/domain/calendar';
import type { Money } from '@pontiva/domain/money';
import type { Period } from '@pontiva/domain/periods';
import type { SettlementKind, WayToPay } from '@pontiva/domain/vocabulary';
import {
  and,
  count,
  eq,
  gt,
  isNull,
  lt,
  lte,
  min,
  not,
  or,
  sql,
  type ColumnsSelection,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { SubqueryWithSelection } from 'drizzle-orm/pg-core';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';
import { inRange } from '../../core/sql-parts';
import { holdsCredit, isReceivable, isUnpaid, leftToPay, moneySum } from './balance-sql';

type Reader = Pick<LabContext, 'db' | 'scope'>;
type Rows<Fields extends ColumnsSelection> = SubqueryWithSelection<Fields, string>;
type Computed<Row> = { [Name in keyof Row]: SQL.Aliased<Row[Name]> };
type OfEntry<Name extends keyof typeof entries> = Pick<typeof entries, Name>;
type Movement = { id: string; kind: SettlementKind | 'invoice'; date: Day; amount: Money };

export type Revenue = Rows<typeof invoice & Computed<Movement>>;
type Invoiced = Rows<OfEntry<'orderId'>>;
type Cash = Rows<Pick<typeof settlements, 'date'> & Computed<{ cashIn: Money; cashOut: Money }>>;
type Owed = Rows<OfEntry<'clientId' | 'dueDate'> & Computed<{ amount: Money }>>;
type Movements = Rows<
  OfEntry<'clientId' | 'number' | 'orderId'> &
    Computed<
      Movement & { description: string | null; method: WayToPay | null; reference: string | null }
    >
>;
export type Balances = Rows<
  { clientId: typeof clients.id } & Pick<
    typeof clients,
    'clinicName' | 'archived' | 'creditLimit'
  > &
    Computed<Record<'balance' | 'overdue' | 'credit', Money>> &
    Computed<{ overLimit: boolean; unpaidInvoices: number; earliestDueDate: Day | null }>
>;

const entries = financeEntries;
const isInvoice = and(isReceivable, isNull(entries.voidedAt));
const earns = and(isInvoice, not(entries.opening));
const stands = isNull(settlements.reversedAt);

export const isReduction = sql`(${settlements.kind} in ('credit_note', 'write_off') and ${stands})`;

const invoice = { entryId: entries.id, clientId: entries.clientId, orderId: entries.orderId };

const issuedIn = ({ scope }: Reader, { from, to }: Period): SQL | undefined =>
  and(inScope(entries, scope), earns, inRange(entries.issueDate, from, to));

/** Only the invoices of `revenueRows`, for large joins: a union hides statistics from the planner. */
export const invoicedRows = (reader: Reader, days: Period): Invoiced =>
  reader.db
    .select({ orderId: entries.orderId })
    .from(entries)
    .where(issuedIn(reader, days))
    .as('invoiced');

/** Invoices by issue date, and as negative rows their credit notes and write-offs by their own. */
export const revenueRows = ({ db, scope }: Reader, { from, to }: Period): Revenue => {
  const issued = db
    .select({
      ...invoice,
      id: sql<string>`${entries.id}`.as('revenue_id'),
      kind: sql<SettlementKind | 'invoice'>`'invoice'`.as('revenue_kind'),
      date: sql<Day>`${entries.issueDate}`.as('revenue_date'),
      amount: sql<Money>`${entries.amount}`.as('revenue_amount'),
    })
    .from(entries)
    .where(issuedIn({ db, scope }, { from, to }));
  const reduced = db
    .select({
      ...invoice,
      id: sql<string>`${settlements.id}`.as('revenue_id'),
      kind: sql<SettlementKind | 'invoice'>`${settlements.kind}::text`.as('revenue_kind'),
      date: sql<Day>`${settlements.date}`.as('revenue_date'),
      amount: sql<Money>`-${settlements.amount}`.as('revenue_amount'),
    })
    .from(settlements)
    .innerJoin(entries, and(eq(entries.id, settlements.entryId), earns))
    .where(and(inScope(settlements, scope), isReduction, inRange(settlements.date, from, to)));
  return issued.unionAll(reduced).as('revenue');
};

export const isCash = sql`(${settlements.kind} in ('payment', 'refund') and ${stands})`;

/** Of cash: a payment to the lab, or a supplier's refund. */
export const comesIn = sql`((${settlements.kind} = 'payment') = (${settlements.side} = 'receivable'))`;

/** Payments and refunds, by their own dates. */
export const cashRows = ({ db, scope }: Reader, { from, to }: Period): Cash =>
  db
    .select({
      date: settlements.date,
      cashIn: sql<Money>`case when ${comesIn} then ${settlements.amount} else 0.00 end`.as(
        'cash_in',
      ),
      cashOut: sql<Money>`case when ${comesIn} then 0.00 else ${settlements.amount} end`.as(
        'cash_out',
      ),
    })
    .from(settlements)
    .where(and(inScope(settlements, scope), isCash, inRange(settlements.date, from, to)))
    .as('cash');

/**
 * The invoices with something left at the end of `day`. It works back from what is left now, so it
 * reads only those invoices, however long the lab's history.
 */
export const wasOwedOn = (day: Day): SQL | undefined =>
  and(isInvoice, lte(entries.issueDate, day), or(isUnpaid, gt(entries.lastPaidOn, day)));

export const leftOn = (day: Day): SQL<Money> => {
  const since = and(
    eq(allocations.entryId, entries.id),
    isNull(allocations.releasedAt),
    gt(allocations.date, day),
  );
  const paidSince = sql`case when ${entries.lastPaidOn} > ${day}
    then (select ${moneySum(allocations.amount)} from ${allocations} where ${since}) else 0 end`;
  return sql<Money>`(${leftToPay} + ${paidSince})`;
};

export const owedOn = ({ db, scope }: Reader, day: Day): Owed =>
  db
    .select({
      clientId: entries.clientId,
      dueDate: entries.dueDate,
      amount: leftOn(day).as('owed_amount'),
    })
    .from(entries)
    .where(and(inScope(entries, scope), wasOwedOn(day)))
    .as('owed');

/**
 * Every line of clients' accounts. Invoices and refunds are positive and the rest negative, so a
 * client's lines up to a day add up to what they owed on it, less the credit that they held.
 * Order them by `date`, then `id`. `number` is that of the invoice concerned.
 */
export const movementRows = ({ db, scope }: Reader): Movements => {
  const invoiced = db
    .select({
      id: sql<string>`${entries.id}`.as('movement_id'),
      clientId: entries.clientId,
      kind: sql<SettlementKind | 'invoice'>`'invoice'`.as('movement_kind'),
      date: sql<Day>`${entries.issueDate}`.as('movement_date'),
      amount: sql<Money>`${entries.amount}`.as('movement_amount'),
      number: entries.number,
      orderId: entries.orderId,
      description: sql<string | null>`${entries.description}`.as('movement_description'),
      method: sql<WayToPay | null>`null::text`.as('movement_method'),
      reference: sql<string | null>`null::text`.as('movement_reference'),
    })
    .from(entries)
    .where(and(inScope(entries, scope), isInvoice));
  const settled = db
    .select({
      id: sql<string>`${settlements.id}`.as('movement_id'),
      clientId: settlements.clientId,
      kind: sql<SettlementKind | 'invoice'>`${settlements.kind}::text`.as('movement_kind'),
      date: sql<Day>`${settlements.date}`.as('movement_date'),
      amount:
        sql<Money>`${settlements.amount} * case ${settlements.kind} when 'refund' then 1 else -1 end`.as(
          'movement_amount',
        ),
      number: entries.number,
      orderId: entries.orderId,
      description: sql<string | null>`null::text`.as('movement_description'),
      method: sql<WayToPay | null>`${settlements.method}::text`.as('movement_method'),
      reference: sql<string | null>`${settlements.reference}`.as('movement_reference'),
    })
    .from(settlements)
    .leftJoin(
      entries,
      and(eq(entries.id, settlements.entryId), eq(entries.clientId, settlements.clientId)),
    )
    .where(and(inScope(settlements, scope), eq(settlements.side, 'receivable'), stands));
  return invoiced.unionAll(settled).as('movements');
};

/** Every client with their balance and credit now. */
export const balanceRows = ({ db, scope, today }: LabContext): Balances => {
  const unpaid = db
    .select({
      clientId: entries.clientId,
      left: moneySum(leftToPay).as('unpaid_left'),
      overdue: moneySum(leftToPay, lt(entries.dueDate, today)).as('unpaid_overdue'),
      count: count().as('unpaid_count'),
      earliestDueDate: min(entries.dueDate).as('unpaid_earliest'),
    })
    .from(entries)
    .where(and(inScope(entries, scope), isReceivable, isUnpaid))
    .groupBy(entries.clientId)
    .as('unpaid');
  const held = db
    .select({
      clientId: settlements.clientId,
      credit: moneySum(settlements.unapplied).as('held_credit'),
    })
    .from(settlements)
    .where(and(inScope(settlements, scope), holdsCredit))
    .groupBy(settlements.clientId)
    .as('held');
  const orZero = (sum: SQLWrapper): SQL<Money> => sql<Money>`coalesce(${sum}, 0.00)`;
  const exposure = sql`${orZero(unpaid.left)} - ${orZero(held.credit)}`;
  return db
    .select({
      clientId: clients.id,
      clinicName: clients.clinicName,
      archived: clients.archived,
      creditLimit: clients.creditLimit,
      balance: orZero(unpaid.left).as('balance'),
      overdue: orZero(unpaid.overdue).as('balance_overdue'),
      credit: orZero(held.credit).as('balance_credit'),
      overLimit: sql<boolean>`coalesce(${exposure} > ${clients.creditLimit}, false)`.as(
        'balance_over_limit',
      ),
      unpaidInvoices: sql<number>`coalesce(${unpaid.count}, 0)::int`.as('balance_invoices'),
      earliestDueDate: unpaid.earliestDueDate,
    })
    .from(clients)
    .leftJoin(unpaid, eq(unpaid.clientId, clients.id))
    .leftJoin(held, eq(held.clientId, clients.id))
    .where(inScope(clients, scope))
    .as('balances');
};
