import { entryKinds, entryStatuses, settlementKinds, waysToPay } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { admins } from '../operation';
import { day, id, instant, money, onlyFor } from '../outputs';

const staffNote = (): z.ZodOptional<z.ZodNullable<z.ZodString>> =>
  onlyFor(admins, z.string().nullable());

export const entrySummary = z
  .object({
    id,
    labId: id,
    kind: z.enum(entryKinds),
    number: z.int().nullable(),
    counterparty: z.string(),
    clientId: id.nullable(),
    orderId: id.nullable(),
    orderNumber: z.int().nullable(),
    patientRef: z.string().nullable(),
    category: z.string(),
    description: z.string(),
    amount: money,
    paid: money,
    left: money,
    status: z.enum(entryStatuses),
    overdue: z.boolean(),
    issueDate: day,
    dueDate: day,
    monthlyId: id.nullable(),
    createdAt: instant,
  })
  .meta({ id: 'EntrySummary' });

export const settlementSummary = z
  .object({
    id,
    kind: z.enum(settlementKinds),
    side: z.enum(entryKinds),
    cash: z.enum(['in', 'out']).nullable(),
    clientId: id.nullable(),
    counterparty: z.string(),
    entryId: id.nullable(),
    amount: money,
    unapplied: money.meta({ description: 'What of it is still held as credit.' }),
    date: day,
    method: z.enum(waysToPay).nullable(),
    reference: z.string().nullable(),
    reason: staffNote(),
    createdAt: instant,
    createdByName: staffNote(),
    reversedAt: instant.nullable(),
    reversedByName: staffNote(),
    reversalReason: staffNote(),
  })
  .meta({ id: 'SettlementSummary' });

export const settlementView = z
  .object({
    ...settlementSummary.shape,
    appliedTo: z.array(
      z.object({ entryId: id, number: z.int().nullable(), description: z.string(), amount: money }),
    ),
    refunded: money,
  })
  .meta({ id: 'Settlement' });

export const entryHappening = z
  .object({
    what: z.enum(['created', 'edited', 'recorded', 'credit_applied', 'reversed', 'voided']),
    at: instant,
    byName: z.string().nullable(),
    settlementKind: z.enum(settlementKinds).optional(),
    amount: money.optional(),
    reason: z.string().nullish(),
    changes: z.array(z.object({ field: z.string(), from: z.string(), to: z.string() })).optional(),
  })
  .meta({ id: 'EntryHappening' });

export const monthlyView = z
  .object({
    id,
    counterparty: z.string(),
    description: z.string(),
    amount: money,
    nextDueDate: day,
    stoppedAt: instant.nullable(),
  })
  .meta({ id: 'MonthlyPayable' });

export const entryView = z
  .object({
    ...entrySummary.shape,
    payments: z.array(z.object({ ...settlementSummary.shape, applied: money })),
    creditAvailable: money,
    monthly: onlyFor(admins, z.object(monthlyView.shape).nullable()),
    history: onlyFor(admins, z.array(entryHappening)),
  })
  .meta({ id: 'Entry' });

export const entryTotals = z.object({
  count: z.int(),
  amount: money,
  paid: money,
  left: money,
  overdue: money,
});

export const cashTotals = z.object({ cashIn: money, cashOut: money });

export const balanceTotals = z.object({ balance: money, overdue: money, credit: money });

export const balanceView = z
  .object({
    clientId: id,
    clinicName: z.string(),
    archived: z.boolean(),
    ...balanceTotals.shape,
    creditLimit: money.nullable(),
    overLimit: z.boolean(),
    unpaidInvoices: z.int(),
    earliestDueDate: day.nullable(),
  })
  .meta({ id: 'ClientBalance' });

export const movementView = z
  .object({
    id,
    kind: z.enum(['invoice', ...settlementKinds]),
    date: day,
    amount: money.meta({ description: 'Negative when it lowers what the client owes.' }),
    runningTotal: money.meta({ description: 'What the client owed after it, less their credit.' }),
    number: z.int().nullable(),
    description: z.string().nullable(),
    method: z.enum(waysToPay).nullable(),
    reference: z.string().nullable(),
  })
  .meta({ id: 'Movement' });
