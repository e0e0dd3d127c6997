// What is owed and held as credit now. `figures.ts` answers for other days.
import { financeEntries } from '@pontiva/database/schema/entries';
import { settlements } from '@pontiva/database/schema/settlements';
import type { Day } from '@pontiva/domain/calendar';
import type { Money } from '@pontiva/domain/money';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

type IdOrColumn = string | SQLWrapper;

// Spelt as the partial indexes are, with no parameter, so that prepared statements use them too.
export const isUnpaid = sql`${financeEntries.status} in ('open', 'partial')`;
export const holdsCredit = sql`${settlements.unapplied} > 0`;

export const isReceivable = sql`${financeEntries.kind} = 'receivable'`;

export const leftToPay = sql<Money>`(case when ${financeEntries.voidedAt} is null
  then ${financeEntries.amount} - ${financeEntries.paid} else 0.00 end)`;

export function isUnpaidAndLate(today: Day): SQL<boolean> {
  return sql`(${isUnpaid} and ${financeEntries.dueDate} < ${today})`;
}

/** A sum with two places, "0.00" over no rows. */
export function moneySum(amount: SQLWrapper, only: SQL = sql`true`): SQL<Money> {
  return sql<Money>`coalesce(sum(${amount}) filter (where ${only}), 0.00)`;
}

export function balanceOf(labId: IdOrColumn, clientId: IdOrColumn): SQL<Money> {
  const ofClient = sql`${financeEntries.labId} = ${labId} and ${financeEntries.clientId} = ${clientId}`;
  return sql<Money>`(select ${moneySum(leftToPay)} from ${financeEntries}
    where ${ofClient} and ${isReceivable} and ${isUnpaid})`;
}

export function creditOf(labId: IdOrColumn, clientId: IdOrColumn): SQL<Money> {
  const ofClient = sql`${settlements.labId} = ${labId} and ${settlements.clientId} = ${clientId}`;
  return sql<Money>`(select ${moneySum(settlements.unapplied)} from ${settlements}
    where ${ofClient} and ${holdsCredit})`;
}
